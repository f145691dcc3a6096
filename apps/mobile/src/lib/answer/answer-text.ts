import {
  citesRetracted,
  maskIdentifiers,
  referenceRecord,
  referenceText,
  shownQuestion,
  citedNumbers,
  type Query,
} from "@sustento/shared";
import { i18n } from "@/i18n";

/** The answer as it is pasted elsewhere, with all that a reader needs to check it. */
export function copiedAnswer(query: Query): string {
  const t = i18n.getFixedT(null, ["answer", "evidence"]);
  const cited = citedNumbers(query);
  const references = query.sources
    .filter(({ number }) => cited.includes(number))
    .map((source) => `[${source.number}] ${referenceText(referenceRecord(source), "vancouver")}`);
  return [
    maskIdentifiers(shownQuestion(query)),
    ...(citesRetracted(query) ? [t("evidence:retractedSince")] : []),
    query.sentences.map((sentence) => sentence.text).join(" "),
    [t("copy.references"), ...references].join("\n"),
    t("evidence:disclaimer"),
  ].join("\n\n");
}
