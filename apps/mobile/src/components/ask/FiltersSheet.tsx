import { studyTypeSchema, type Filters, type StudyType } from "@sustento/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ActionButton, ChoiceChip, Sheet } from "@/components/ui";
import { useAskOption } from "@/hooks/useDrafts";
import { filterLabels } from "@/lib/answer/evidence";
import { space } from "@/theme";
import { ChoiceSet } from "./ChoiceSet";

interface Props {
  open: boolean;
  onClose: () => void;
}

export function FiltersSheet({ open, onClose }: Props): ReactElement {
  const { t } = useTranslation(["ask", "evidence"]);
  const [filters, setFilters] = useAskOption("filters");

  /** Choosing it replaces the filter's other value; choosing it again lifts the filter. */
  function chip<Name extends keyof Filters>(name: Name, value: Filters[Name]): ReactElement {
    const chosen = filters[name] === value;
    return (
      <ChoiceChip
        label={filterLabels({ [name]: value }).join()}
        chosen={chosen}
        onPress={() => setFilters({ ...filters, [name]: chosen ? undefined : value })}
      />
    );
  }

  const hasType = (type: StudyType): boolean => filters.studyTypes?.includes(type) ?? false;

  function toggleType(toggled: StudyType): void {
    const types = studyTypeSchema.options.filter((type) => hasType(type) !== (type === toggled));
    setFilters({ ...filters, studyTypes: types.length > 0 ? types : undefined });
  }

  return (
    <Sheet
      open={open}
      onClose={onClose}
      title={t("filters.title")}
      subtitle={t("filters.subtitle")}
    >
      <ChoiceSet label={t("filters.years")}>
        {chip("lastYears", 5)}
        {chip("lastYears", 10)}
      </ChoiceSet>
      <ChoiceSet label={t("filters.region")}>
        {chip("region", "peru")}
        {chip("region", "latin_america")}
      </ChoiceSet>
      <ChoiceSet label={t("filters.studyTypes")}>
        {studyTypeSchema.options.map((type) => (
          <ChoiceChip
            key={type}
            label={t(`evidence:studyTypes.${type}`)}
            chosen={hasType(type)}
            onPress={() => toggleType(type)}
          />
        ))}
      </ChoiceSet>
      <ChoiceSet label={t("filters.access")}>{chip("openAccess", true)}</ChoiceSet>
      <View style={styles.actions}>
        <ActionButton
          look="tinted"
          label={t("filters.clear")}
          disabled={filterLabels(filters).length === 0}
          onPress={() => setFilters({})}
          style={styles.clear}
        />
        <ActionButton label={t("filters.done")} onPress={onClose} style={styles.done} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", gap: space.sm },
  clear: { flexShrink: 1 },
  done: { flexGrow: 1 },
});
