import type { Source } from "@sustento/shared";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ActionButton, FieldProblem, ListLoading, Sheet } from "@/components/ui";
import { useCollections } from "@/hooks/useCollections";
import { useAddPapers, usePaperChoice } from "@/hooks/usePaperChoice";
import { editErrorText } from "@/lib/thesis-errors";
import { CollectionNameField, useNameForm } from "./CollectionNameField";
import { CollectionPicker } from "./CollectionPicker";
import { PaperChecklist } from "./PaperChecklist";

interface Props {
  open: boolean;
  onClose: () => void;
  sources: Source[];
  /** The numbers of the sources that start ticked. */
  ticked: number[];
}

/** Starts afresh at each opening, and reads no collection before the first. */
export function AddToThesisSheet(props: Props): ReactElement | null {
  const [seen, setSeen] = useState({ open: false, openings: 0 });
  if (props.open !== seen.open)
    setSeen({ open: props.open, openings: seen.openings + Number(props.open) });
  return seen.openings > 0 ? <Opening key={seen.openings} {...props} /> : null;
}

function Opening({ open, onClose, sources, ticked }: Props): ReactElement {
  const { t } = useTranslation("thesis");
  const { state, collections } = useCollections();
  const [pickedId = collections[0]?.id, setPickedId] = useState<string | null>();
  const picked = collections.find(({ id }) => id === pickedId);
  const { options, chosen } = usePaperChoice(sources, picked, ({ number }) =>
    ticked.includes(number),
  );
  const { control, handleSubmit, formState } = useNameForm();
  const adding = useAddPapers(onClose);
  // The field may have scrolled out of sight by the time the button is pressed.
  const reminder = formState.errors.name && !picked ? t("add.checkName") : undefined;

  function add(): void {
    if (picked) adding.mutate({ to: picked, papers: chosen });
    else void handleSubmit((to) => adding.mutate({ to, papers: chosen }))();
  }

  const action = (
    <>
      <FieldProblem text={adding.error ? editErrorText(adding.error) : reminder} />
      <ActionButton
        size="large"
        label={t("add.action")}
        disabled={state === "loading" || chosen.length === 0}
        busy={adding.isPending || adding.isSuccess}
        onPress={add}
      />
    </>
  );

  return (
    <Sheet open={open} onClose={onClose} title={t("add.title")} pinned={action}>
      {state === "loading" ? (
        <ListLoading rowHeight={88} />
      ) : (
        <View>
          <CollectionPicker
            collections={collections}
            pickedId={picked?.id ?? null}
            onPick={setPickedId}
            nameField={<CollectionNameField control={control} />}
          />
          <PaperChecklist options={options} />
        </View>
      )}
    </Sheet>
  );
}
