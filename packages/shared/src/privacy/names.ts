import {
  isListed,
  looksMedical,
  MEDICAL_SHAPE,
  NAMES,
  NATIVE_SHAPE,
  ORDINARY,
  SURNAME_SHAPE,
} from "./word-kinds";
import type { Span } from "./span";

const TITLE =
  /\b(?:sra?|srta|dra?|lic|don|dona|se llama|me llamo|de nombre|(?:mi|su) nombre es|apellid[oa]s?|nombres? ?:|iniciales)[ .:]{0,3}$/;
const PERSON =
  /\b(?:paciente|pa?cte|pte|px|pac|usuari[oa]|senor(?:a|ita)?|(?:el|la) doctora?|nin[oa]|bebe|menor|lactante|rn|gestante|puerpera|varon|mujer|joven|hij(?:it)?[oa]|(?<!de )mama|papa|madre|padre|espos[oa]|abuel(?:it)?[oa]|herman[oa]|ti[oa]|prim[oa]|sobrin[oa]|niet[oa]|suegr[oa]|amig[oa]|vecin[oa]|soy|caso(?: de)?|(?:bebe|rn|hij[oa]) de|atendi a|hable con)(?: llamad[oa])?[ .:,("“]{1,3}(?:[a-z]\. ?){0,2}$/;
const CASE_DETAIL =
  /^(?: [a-z]\.)?[ ,()]{0,3}(?:(?:de |tiene )?\d{1,3} ?(?:anos|a\b|meses)|(?:con )?(?:dni|hc|cama)\b)/;
const EPONYM_BEFORE =
  /\b(?:(?:sindrome|sd|enfermedad|mal|signo|escala|criterios?|maniobra|prueba|test|score|puntaje|indice|clasificacion|tecnica|metodo|formula|regla|triada|fractura|linfoma|sarcoma|tumor|virus|estudio|ensayo|hospital|clinica|universidad|instituto)(?: de)?|san|santa|villa|hierba|yerba|rio) $/;
const EPONYM_AFTER =
  /^ (?:et al|y col|score|modificad|positiv|negativ|(?:i{1,3}|iv)[abc]?\b|\d\d?(?: con| y|\+))/;
const JOINT = /^(?:[ -]| {2}| (?:de|del|de la|de los|[a-z]\.) )$/;
const COURTESY = /\b(?:sra?|srta|don|dona|senor(?:a|ita)?)[ .]{1,2}$/;
const DOES = /^ (?:tiene|usa|toma|recibe|presenta|refiere|acude|sufre|padece)\b/;
const OPENS_A_LINE = /(?:^|[\n.:] ?)$/;
/** What follows the surnames in `APELLIDO APELLIDO, NOMBRE`. */
const GIVEN_NAMES =
  /^, ?[a-z]{3,20}(?: [a-z]{3,20})??(?=[ ,]{1,2}(?:dni|hc|cama|(?:de )?\d{1,3} ?a(?:nos)?)\b)/;
const CONTEXT = 32;
const LONGEST_NAME = 5;

interface Word extends Span {
  isName: boolean;
  isNameOrWord: boolean;
  isCapitalised: boolean;
}

/** Runs of neighbouring words, any of which could be part of a name. */
function candidateRuns(text: string, folded: string): Word[][] {
  const runs: Word[][] = [];
  let previousEnd = 0;
  for (const { 0: word, index: start } of folded.matchAll(/[a-z0-9]+/g)) {
    const end = start + word.length;
    const isCapitalised = /^[A-ZÀ-Þ][a-zß-ÿ]+$/.test(text.slice(start, end));
    const isTerm = !isCapitalised && looksMedical(word);
    if (ORDINARY.has(word) || isTerm || word.length < 3 || /\d/.test(word)) continue;
    if (runs.length === 0 || !JOINT.test(folded.slice(previousEnd, start))) runs.push([]);
    const isName = NAMES.has(word) || SURNAME_SHAPE.test(word);
    const isNameOrWord = isName || isListed(word) || NATIVE_SHAPE.test(word);
    runs.at(-1)?.push({ start, end, isName, isNameOrWord, isCapitalised });
    previousEnd = end;
  }
  return runs;
}

function spanOf(words: Word[]): Span {
  return { start: words[0]?.start ?? 0, end: words.at(-1)?.end ?? 0 };
}

function surroundings(words: Word[], folded: string): { before: string; after: string } {
  const { start, end } = spanOf(words);
  return {
    before: folded.slice(Math.max(0, start - CONTEXT), start),
    after: folded.slice(end, end + CONTEXT),
  };
}

/** "paciente yurico pumacayo, 45 años": its place makes it a name, however it is written. */
function sitsWhereANameGoes(run: Word[], folded: string): boolean {
  const { before, after } = surroundings(run, folded);
  if (run.length > LONGEST_NAME) return false;
  if (/llam[oa]|nombre|apellid/.test(TITLE.exec(before)?.[0] ?? "")) return true;
  const isIntroduced = TITLE.test(before) || PERSON.test(before);
  const [first] = run;
  const isNative = NATIVE_SHAPE.test(folded.slice(run.at(-1)?.start, run.at(-1)?.end));
  if (COURTESY.test(before) && DOES.test(after)) return true;
  if (run.length > 1 && isNative && (isIntroduced || DOES.test(after))) return true;
  if (!first || !CASE_DETAIL.test(after) || EPONYM_BEFORE.test(before)) return false;
  const isKnown = run.some((word) => word.isNameOrWord);
  const opensANote = run.length > 1 && isKnown && OPENS_A_LINE.test(before);
  return first.isName || opensANote || (isIntroduced && (run.length > 1 || isKnown));
}

function readsAsAName(words: Word[], folded: string): boolean {
  const { before, after } = surroundings(words, folded);
  const known = words.filter((word) => word.isNameOrWord);
  const isFullName = known.length > 1 && known.some((word) => word.isName);
  if (EPONYM_AFTER.test(after) || (EPONYM_BEFORE.test(before) && !isFullName)) return false;
  if (known.some((word) => word.isName) || TITLE.test(before)) return true;
  if (!words.every((word) => word.isCapitalised)) return known.length > 1 && PERSON.test(before);

  const { start, end } = spanOf(words);
  if (known.length === 0 && MEDICAL_SHAPE.test(folded.slice(start, end))) return false;
  return (
    PERSON.test(before) ||
    known.length > 1 ||
    (known.length + words.length > 1 && CASE_DETAIL.test(after))
  );
}

/** The stretches of a run that are capitalised or known as names. */
function namelikeParts(run: Word[]): Word[][] {
  const parts: Word[][] = [[]];
  for (const word of run) {
    if (word.isCapitalised || word.isNameOrWord) parts.at(-1)?.push(word);
    else parts.push([]);
  }
  return parts.filter((part) => part.length > 0);
}

function withGivenNames({ start, end }: Span, folded: string): Span {
  const [given = ""] = GIVEN_NAMES.exec(folded.slice(end, end + 2 * CONTEXT)) ?? [];
  const isName = !given.split(/[, ]+/).some((word) => ORDINARY.has(word) || looksMedical(word));
  return { start, end: isName ? end + given.length : end };
}

/** People's names, told from eponyms by common Peruvian names and by how case notes are written. */
export function findNames(text: string, folded: string): Span[] {
  return candidateRuns(text, folded)
    .flatMap((run) =>
      sitsWhereANameGoes(run, folded)
        ? [run]
        : namelikeParts(run).filter((part) => readsAsAName(part, folded)),
    )
    .map((words) => withGivenNames(spanOf(words), folded));
}
