import { citedNumbers, isRunning, type Query } from "@sustento/shared";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Flag from "lucide-react-native/icons/flag";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ShareAnswerSheet } from "@/components/sharing/ShareAnswerSheet";
import { AddToThesisSheet } from "@/components/thesis/AddToThesisSheet";
import { LinkButton, Notice } from "@/components/ui";
import { useAskOption } from "@/hooks/useDrafts";
import { useProgressFeedback } from "@/hooks/useProgressFeedback";
import { useQueryStream } from "@/hooks/useQueryStream";
import { passagesOf } from "@/lib/answer/evidence";
import { GUTTER, space } from "@/theme";
import { AnswerView } from "./AnswerView";
import { FollowUps } from "./FollowUps";
import { FollowUpSheet } from "./FollowUpSheet";
import { PaperSheet } from "./PaperSheet";
import { ReportSheet } from "./ReportSheet";
import { SearchNotes } from "./SearchNotes";
import { Unanswered } from "./Unanswered";
import { useAnswerDock } from "./useAnswerDock";

type SheetName = "source" | "share" | "thesis" | "followUp" | "report";

/** An answer with all that its owner can do. */
export function OwnAnswer({ query }: { query: Query }): ReactElement {
  const { t } = useTranslation("answer");
  const [sheet, setSheet] = useState<SheetName | null>(null);
  const [sourceNumber, setSourceNumber] = useState(1);
  const [ticked, setTicked] = useState<number[]>([]);
  const thesisMode = useAskOption("thesisMode")[0] || query.thesisMode;
  const source = query.sources.find(({ number }) => number === sourceNumber);
  const running = isRunning(query.status);
  const answered = query.status === "answered";

  function control(name: SheetName): { open: boolean; onClose: () => void } {
    return { open: sheet === name, onClose: () => setSheet(null) };
  }

  function showAbstract(number: number): void {
    setSourceNumber(number);
    setSheet("source");
  }

  function addToThesis(...numbers: number[]): void {
    setTicked(numbers);
    setSheet("thesis");
  }

  const stream = useQueryStream(running ? query.id : undefined);
  const dock = useAnswerDock(query, {
    stream,
    onShare: () => setSheet("share"),
    onThesis: thesisMode ? () => addToThesis(...citedNumbers(query)) : undefined,
  });
  useProgressFeedback(query);

  return (
    <>
      {stream.lost && (
        <Notice
          role="alert"
          tone="caution"
          icon={CloudOff}
          text={t("progress.lost")}
          style={styles.lost}
        />
      )}
      <AnswerView
        answer={query}
        kind={query.followUpOf ? "followUp" : "own"}
        dock={dock}
        sourceActions={{ showAbstract, addToThesis: thesisMode ? addToThesis : undefined }}
        outcome={<Unanswered query={query} />}
      >
        <FollowUps query={query} onAsk={() => setSheet("followUp")} />
        {!running && <SearchNotes answer={query} />}
        {answered && (
          <LinkButton
            tone="neutral"
            icon={Flag}
            label={t("report.title")}
            onPress={() => setSheet("report")}
            style={styles.report}
          />
        )}
      </AnswerView>
      {source && (
        <>
          <PaperSheet
            {...control("source")}
            paper={source}
            passages={passagesOf(query.sentences, source.number)}
            onAddToThesis={thesisMode ? () => addToThesis(source.number) : undefined}
          />
          <AddToThesisSheet {...control("thesis")} sources={query.sources} ticked={ticked} />
        </>
      )}
      {answered && (
        <>
          <ShareAnswerSheet {...control("share")} query={query} />
          <FollowUpSheet {...control("followUp")} query={query} />
          <ReportSheet {...control("report")} queryId={query.id} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  lost: { marginHorizontal: GUTTER, marginBottom: space.sm },
  report: { alignSelf: "flex-start", gap: space.sm },
});
