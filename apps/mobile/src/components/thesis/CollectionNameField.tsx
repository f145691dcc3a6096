import { zodResolver } from "@hookform/resolvers/zod";
import { collectionNameSchema } from "@sustento/shared";
import type { ReactElement } from "react";
import { useController, useForm, type Control, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { TextInputProps } from "react-native";
import { z } from "zod";
import { LabeledField } from "@/components/ui";
import { validationText } from "@/lib/error-text";

interface Named {
  name: string;
}

const resolver = zodResolver(z.object({ name: collectionNameSchema }));

export function useNameForm(name = ""): UseFormReturn<Named> {
  return useForm({ resolver, defaultValues: { name } });
}

export function CollectionNameField({
  control,
  ...input
}: TextInputProps & { control: Control<Named> }): ReactElement {
  const { t } = useTranslation("thesis");
  const { field, fieldState } = useController({ control, name: "name" });
  return (
    <LabeledField
      {...input}
      label={t("name.label")}
      placeholder={t("name.placeholder")}
      enterKeyHint="done"
      value={field.value}
      onChangeText={field.onChange}
      problem={validationText(fieldState.error?.message)}
    />
  );
}
