import { paperTags, type Paper } from "@sustento/shared";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ToneTag } from "@/components/ui";

/** Only the tags that speak against citing a paper. */
export function PaperWarnings({ paper }: { paper: Paper }): ReactElement | null {
  const { t } = useTranslation("evidence");
  const warnings = paperTags(paper).filter(({ tone }) => tone === "bad" || tone === "caution");
  if (warnings.length === 0) return null;
  return (
    <View style={styles.tags}>
      {warnings.map(({ key, tone }) => (
        <ToneTag
          key={key}
          tone={tone}
          icon={tone === "bad" ? TriangleAlert : undefined}
          label={t(key)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ tags: { flexDirection: "row", flexWrap: "wrap", gap: 6 } });
