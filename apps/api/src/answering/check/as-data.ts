import { maskIdentifiers, type Paper } from "@sustento/shared";

const MAX_TITLE_LENGTH = 300;

/** Outside text on one line, where it can pose as no source, marker or turn of the chat. */
export function asData(text: string): string {
  return text
    .replace(/<\|[^<>]{0,40}\|>|<\/?[a-z_]{1,20}>|\[\/?INST\]/gi, " ")
    .replace(/\[(\d[\d ,–-]{0,20})\]/g, "($1)")
    .replace(/\s+/g, " ")
    .trim();
}

export function titleAsData(title: string): string {
  return asData(title.slice(0, MAX_TITLE_LENGTH));
}

/** What a record says of its paper, which the abstract may not. */
export function factsOf(paper: Paper): string {
  return [
    paper.studyType?.replace("_", " "),
    paper.animalStudy && "animal study",
    paper.preprint && "preprint",
    paper.expressionOfConcern && "under an expression of concern",
    paper.year,
  ]
    .filter(Boolean)
    .join(", ");
}

export function questionAsData(question: string): string {
  return asData(maskIdentifiers(question));
}
