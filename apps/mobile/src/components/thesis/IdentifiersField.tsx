import type { ReactElement } from "react";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { LabeledField } from "@/components/ui";
import { validationText } from "@/lib/error-text";

interface Props {
  control: Control<{ text: string }>;
  onEdit: () => void;
}

/** Reads its own value: a prop reaches a sheet one render late, which loses typed letters. */
export function IdentifiersField({ control, onEdit }: Props): ReactElement {
  const { t } = useTranslation("thesis");
  const { field, fieldState } = useController({ control, name: "text" });
  return (
    <LabeledField
      multiline
      autoCapitalize="none"
      autoCorrect={false}
      label={t("lookup.label")}
      placeholder={t("lookup.placeholder")}
      value={field.value}
      onChangeText={(text) => {
        field.onChange(text);
        onEdit();
      }}
      problem={validationText(fieldState.error?.message)}
    />
  );
}
