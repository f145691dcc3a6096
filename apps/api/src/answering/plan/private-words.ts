import { foldText, maskIdentifiers } from "@sustento/shared";
import { isStopWord } from "../glossary/entries";
import { readTerms } from "../glossary/read-terms";
import { wordsOf } from "../glossary/stems";

const THING_BEFORE = new RegExp(
  `\\b(?:${[
    "el|del|al|un|vs|versus|vacuna|farmaco|estudio|ensayo|escala|test|sirve|usar?|tomar?|recibe|agregar",
    "(?:el|la|del|una?)(?: \\w{4,}){1,2}",
    "(?:sindrome|enfermedad|signo|escala|criterios|maniobra|prueba|test|score|puntaje|indice|clasificacion|tecnica|metodo|formula|regla|fractura|quiste|tumor|linfoma|sarcoma|ulcera|balon|cirugia|dosis|uso|eficacia|seguridad|efectos?|adversos|secundarios) de",
  ].join("|")}) $`,
);
const PERSON_BEFORE =
  /(?:\b(?:paciente|pcte|pte|px|sra?|senora?|nin[oa]|bebe|gestante|(?:mi|su) \w+|a|para)|•)[ .,:]{1,3}$/;
const PERSON_AFTER =
  /^[ ,(]{1,3}(?:•|(?:de )?\d{1,3} ?(?:anos|a\b|meses)|dni|tiene(?! (?:efect|eviden|interac|riesgo|benef|eficac|m[ae]))|(?:presenta|refiere|acude|llega|ingresa|toma|sufre|padece|esta con)\b)/;
const OPENS_A_SENTENCE = /(?:^|[.?!¿¡]) ?$/;
const CONTEXT = 30;

function mayBeAName(run: string, before: string, after: string): boolean {
  if (PERSON_AFTER.test(after)) return true;
  const capitalised = run.split(" ").filter((word) => /^\p{Lu}\p{Ll}/u.test(word)).length;
  if (PERSON_BEFORE.test(before)) return capitalised > 0 || !/\b(?:a|para) $/.test(before);
  if (THING_BEFORE.test(before)) return false;
  return capitalised > (OPENS_A_SENTENCE.test(before) && !after.startsWith(",") ? 1 : 0);
}

/**
 * Words that no search may carry: the masked ones, and unknown ones that stand where a name would.
 * This can afford to be stricter than the mask, since the model has still read them.
 */
export function privateWords(question: string): string[] {
  const masked = maskIdentifiers(question);
  const shown = new Set(wordsOf(masked));
  const words = wordsOf(question).filter((word) => !shown.has(word) && !isStopWord(word));

  const { unknownWords } = readTerms(masked);
  if (unknownWords.length === 0) return words;
  const unknown = `(?<![\\p{L}\\p{N}])(?:${unknownWords.join("|")})(?![\\p{L}\\p{N}])`;
  const runs = new RegExp(`${unknown}(?:[ -]${unknown})*`, "gu");
  for (const { 0: run, index } of masked.matchAll(runs)) {
    const end = index + run.length;
    // The bars keep the spaces at either edge from being trimmed.
    const before = foldText(`${masked.slice(Math.max(0, index - CONTEXT), index)}|`).slice(0, -1);
    const after = foldText(`|${masked.slice(end, end + CONTEXT)}`).slice(1);
    if (mayBeAName(run, before, after)) words.push(...wordsOf(run));
  }
  return words;
}
