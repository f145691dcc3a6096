import {
  cleanText,
  foldText,
  maskIdentifiers,
  QUESTION_LENGTH,
  questionSchema,
} from "@sustento/shared";
import { readTerms, type Term } from "../glossary/read-terms";
import { heaviestFirst, isTopic, narrowsSearch } from "./concept";

const MOST_CARRIED = 4;
const SWAPS = /^\W*y (?:en|para|el|la|los|las)\b(?!.*\b(?:riesgo|interac|junto|combina))/;
const ENGLISH = /\b(?:the|does|what|is|of|for|with)\b/i;

const subjectsOf = (text: string): Term[] => readTerms(text).terms.filter(narrowsSearch);

const isAmong = (terms: Term[], { english }: Term): boolean =>
  terms.some((term) => term.english[0] === english[0]);

/**
 * A follow-up with the earlier question's medical terms before it: "Metformina, DM2: ¿y en
 * gestantes?". Nothing else is carried over, since sharing it must not expose the earlier query.
 */
export function restateInCode(question: string, earlierQuestion: string): string {
  const own = subjectsOf(question);
  // "¿Y el naproxeno?" changes the drug; "¿es mejor que el naproxeno?" needs both.
  const swapped = SWAPS.test(foldText(question)) ? own.flatMap(({ role }) => role ?? []) : [];
  const carried = subjectsOf(earlierQuestion).filter(
    (term) => !isAmong(own, term) && !swapped.some((role) => role === term.role),
  );
  const lead = heaviestFirst(carried)
    .slice(0, MOST_CARRIED)
    .map((term) => term.spanish)
    .join(", ");
  const text = lead ? `${lead.charAt(0).toUpperCase()}${lead.slice(1)}: ${question}` : question;
  return Array.from(text).slice(0, QUESTION_LENGTH.max).join("");
}

/** The model's restatement, if it keeps what was asked and names a topic as ours does. */
export function acceptRestatement(proposed: string, question: string, ours: string): string {
  const text = maskIdentifiers(cleanText(proposed));
  const terms = subjectsOf(text);
  const isSound =
    questionSchema.safeParse(text).success &&
    !ENGLISH.test(text) &&
    subjectsOf(question).every((term) => isAmong(terms, term)) &&
    (terms.some(isTopic) || !subjectsOf(ours).some(isTopic));
  return isSound ? text : ours;
}
