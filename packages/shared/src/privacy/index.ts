import { findDetails } from "./details";
import { findNamesInForms } from "./forms";
import { findNames } from "./names";
import { foldInPlace } from "./span";

const MASK = "•••";

/**
 * Hides names, document, record, bed and phone numbers, e-mails, addresses and birth dates.
 * Ages, doses, laboratory values, years, eponyms and labelled PMIDs stay.
 */
export function maskIdentifiers(typed: string): string {
  const text = typed.normalize("NFC");
  const folded = foldInPlace(text);
  const spans = [
    ...findDetails(folded),
    ...findNames(text, folded),
    ...findNamesInForms(text, folded),
  ];
  let masked = "";
  let shownUpTo = 0;
  for (const { start, end } of spans.sort((a, b) => a.start - b.start)) {
    if (start >= shownUpTo) masked += text.slice(shownUpTo, start) + MASK;
    shownUpTo = Math.max(shownUpTo, end);
  }
  return masked + text.slice(shownUpTo);
}
