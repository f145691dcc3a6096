import {
  filterKeys,
  type Citation,
  type Filters,
  type Query,
  type Sentence,
  type SharedAnswer,
} from "@sustento/shared";
import { i18n } from "@/i18n";

/** A shared answer's sources come without their abstracts. */
export type ShownSource = SharedAnswer["sources"][number] & { abstract?: string | null };

/** What the user's own query and a shared answer have in common. */
export interface ShownAnswer extends SharedAnswer, Pick<Query, "status" | "restatement"> {
  sources: ShownSource[];
}

export type Passage = NonNullable<Citation["passage"]>;

export function passagesOf(sentences: Sentence[], sourceNumber: number): Passage[] {
  return sentences
    .flatMap((sentence) => sentence.citations)
    .flatMap(({ number, passage }) => (number === sourceNumber && passage ? passage : []));
}

export function filterLabels(filters: Filters): string[] {
  return filterKeys(filters).map((key) => i18n.t(key, { ns: "evidence" }));
}
