import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { LabeledField, PressArea } from "@/components/ui";
import { useColors } from "@/theme";

interface Props {
  value: string;
  onChange: (value: string) => void;
}

export function HistoryFilter({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation("history");
  const colors = useColors();
  return (
    <LabeledField
      labelHidden
      label={t("filter.label")}
      placeholder={t("filter.label")}
      icon={Search}
      value={value}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== "" && (
          <PressArea
            aria-label={t("filter.empty")}
            onPress={() => onChange("")}
            style={styles.clear}
          >
            <X size={18} color={colors.faint} />
          </PressArea>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ clear: { alignItems: "center", justifyContent: "center" } });
