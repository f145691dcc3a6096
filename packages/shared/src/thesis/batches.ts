import { paperSchema, type Paper } from "../contracts/paper";
import { THESIS_LIMITS, type ThesisReference } from "../contracts/thesis";

const { charactersPerOperation, referencesPerOperation } = THESIS_LIMITS;
const KEPT_OF_A_HUGE_RECORD = { authors: 500, abstract: 20_000 };

/** With its comma, or its share of the list's brackets. */
function sizeOf(reference: ThesisReference): number {
  return JSON.stringify(reference).length + 2;
}

/** Both styles print it as they would the whole record: neither reads past the 20th but for the last. */
function abridged(paper: Paper): Paper {
  const { authors, abstract } = KEPT_OF_A_HUGE_RECORD;
  const last = paper.authorList.length - 1;
  return {
    ...paper,
    authorList: paper.authorList.filter((_author, index) => index < authors - 1 || index === last),
    abstract: paper.abstract && Array.from(paper.abstract).slice(0, abstract).join(""),
  };
}

/** Gives each paper a reference of its own, in groups that one `add` operation can carry. */
export function referenceBatches(
  papers: readonly Paper[],
  newId: () => string,
): ThesisReference[][] {
  const batches: { references: ThesisReference[]; size: number }[] = [];
  for (const given of papers) {
    // Parsing leaves behind what a source says of its query.
    const whole = { id: newId(), paper: paperSchema.parse(given) };
    const fits = sizeOf(whole) <= charactersPerOperation;
    const reference = fits ? whole : { ...whole, paper: abridged(whole.paper) };
    const size = sizeOf(reference);
    const open = batches.at(-1);
    if (
      open &&
      open.references.length < referencesPerOperation &&
      open.size + size <= charactersPerOperation
    ) {
      open.references.push(reference);
      open.size += size;
    } else batches.push({ references: [reference], size });
  }
  return batches.map(({ references }) => references);
}
