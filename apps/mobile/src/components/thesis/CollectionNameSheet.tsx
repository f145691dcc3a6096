import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { Platform } from "react-native";
import { ActionButton, FieldProblem, Sheet } from "@/components/ui";
import { editErrorText } from "@/lib/thesis-errors";
import { CollectionNameField, useNameForm } from "./CollectionNameField";

interface FormProps {
  name?: string;
  action: string;
  onSave: (name: string) => Promise<void>;
  onClose: () => void;
}

interface Props extends FormProps {
  open: boolean;
  title: string;
}

/** Creates or renames. */
export function CollectionNameSheet({ open, title, ...form }: Props): ReactElement {
  return (
    <Sheet open={open} onClose={form.onClose} title={title}>
      <NameForm {...form} />
    </Sheet>
  );
}

// A closed sheet drops its content, so the form starts afresh each time.
function NameForm({ name, action, onSave, onClose }: FormProps): ReactElement {
  const { control, handleSubmit } = useNameForm(name);
  const saving = useMutation({ mutationFn: onSave, onSuccess: onClose });
  // Still busy while the sheet slides away, or a second tap would create a second collection.
  const busy = saving.isPending || saving.isSuccess;
  const save = handleSubmit((values) => busy || saving.mutate(values.name));
  return (
    <>
      <CollectionNameField
        control={control}
        autoFocus={Platform.OS !== "web"}
        onSubmitEditing={() => void save()}
      />
      <FieldProblem text={saving.error ? editErrorText(saving.error) : undefined} />
      <ActionButton size="large" label={action} busy={busy} onPress={() => void save()} />
    </>
  );
}
