import { zodResolver } from "@hookform/resolvers/zod";
import { lookupEndpoints, type Collection } from "@sustento/shared";
import Search from "lucide-react-native/icons/search";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { ActionButton, FieldProblem, Notice, Sheet } from "@/components/ui";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useOnline } from "@/hooks/useOnline";
import { useAddPapers, usePaperChoice } from "@/hooks/usePaperChoice";
import { usePaperLookup } from "@/hooks/usePaperLookup";
import { editErrorText } from "@/lib/thesis-errors";
import { IdentifiersField } from "./IdentifiersField";
import { PaperChecklist } from "./PaperChecklist";

const MISSES = ["notFound", "unreadable"] as const;
const resolver = zodResolver(lookupEndpoints.find.input);

interface Props {
  open: boolean;
  onClose: () => void;
  collection: Collection;
}

/** Adds by PMID, DOI or link. What was pasted stays until it is added, even if the sheet is closed. */
export function LookupSheet({ open, onClose, collection }: Props): ReactElement {
  const { t } = useTranslation(["thesis", "common"]);
  const online = useOnline();
  const lookup = usePaperLookup();
  const found = lookup.data;
  const { options, chosen } = usePaperChoice(found?.papers ?? [], collection, () => true);
  const { control, handleSubmit, reset } = useForm({ resolver, defaultValues: { text: "" } });
  const adding = useAddPapers(() => {
    onClose();
    reset();
    lookup.reset();
  });
  const search = handleSubmit((input) => {
    Keyboard.dismiss();
    adding.reset();
    lookup.mutate(input);
  });
  const error = lookup.error ?? adding.error;
  const tally = options.length > 0 ? t("lookup.found", { count: options.length }) : undefined;
  useAnnouncement(tally);

  const action = (
    <>
      <FieldProblem text={error ? editErrorText(error) : undefined} />
      {options.length > 0 ? (
        <ActionButton
          size="large"
          label={t("add.action")}
          disabled={chosen.length === 0}
          busy={adding.isPending}
          onPress={() => adding.mutate({ to: collection, papers: chosen })}
        />
      ) : (
        <ActionButton
          size="large"
          icon={online ? Search : undefined}
          label={t(online ? "lookup.search" : "common:offline")}
          disabled={!online}
          busy={lookup.isPending}
          onPress={() => void search()}
        />
      )}
    </>
  );

  return (
    <Sheet
      open={open}
      onClose={onClose}
      title={t("lookup.title")}
      subtitle={tally ?? t("lookup.subtitle")}
      pinned={action}
    >
      <IdentifiersField control={control} onEdit={lookup.reset} />
      {MISSES.filter((kind) => found?.[kind].length).map((kind) => (
        <Notice
          key={kind}
          role="alert"
          tone="caution"
          icon={SearchX}
          text={t(`lookup.${kind}`, { list: found?.[kind].join("\n") })}
        />
      ))}
      {options.length > 0 && <PaperChecklist options={options} />}
    </Sheet>
  );
}
