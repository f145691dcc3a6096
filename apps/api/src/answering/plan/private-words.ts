import { foldText, maskIdentifiers } from "@sustento/shared";
import { isStopWord } from "../glossary/entries";
import { readTerms } from "../glossary/read-terms";
import { wordsOf } from "../glossary/stems";

const EPONYM_BEFORE =
  /\b(?:sindrome|signo|escala|criterios|maniobra|test|score|puntaje|indice|clasificacion|tecnica|metodo|formula|balon|estudio|ensayo|vacuna)(?: de)? $/;
const THING_BEFORE = new RegExp(
  `\\b(?:${[
    "el|del|al|un|con|sin|por|sobre|contra|o|que|vs|versus|mejor|farmaco|sirve|funciona|usar?|tomar?|recibe|agregar|iniciar|dar",
    "(?:frente|cambiar|pasar|rotar|alergia|resistencia|respuesta|superior|inferior) a",
    "(?:dosis|uso|eficacia|efectividad|seguridad|utilidad|evidencia|mecanismo|accion|indicaciones|efectos?|adversos|secundarios|sabe|hay|acerca) de",
  ].join("|")}) $`,
);
const PERSON_BEFORE =
  /(?:\b(?:paciente|pcte|pte|px|sra?|don|dona|senora?|nin[oa]|bebe|gestante|enfermer[oa]|intern[oa]|colega|(?:mi|su) \w+)|•)[ .,:]{1,3}(?:\w\. ?){0,2}$/;
const PERSON_AFTER =
  /^(?: \w\.)?[ ,(]{1,3}(?:•|(?:de )?\d{1,3} ?(?:anos|a\b|meses)|dni|tiene(?! (?:efect|eviden|interac|riesgo|benef|eficac|cura|tratam|m[ae]))|(?:presenta|refiere|acude|llega|ingresa|toma|sufre|padece|esta con|se \w+o)\b)/;
const OPENS_A_SENTENCE = /(?:^|[.?!¿¡]) ?$/;
const OPENS_A_CLAUSE = /(?:^|[.?!¿¡,;:(-]|\b(?:a|para|de)) ?$/;
const ENDS_A_CLAUSE = /^(?: ?(?:$|[.?!¿,;:()-])| (?:con|dx|que|si|por)\b)/;
const SPECIES = /^\S+ \p{Ll}+(?:is|us|um|ae|ii|[ae]ns)$/u;
/** Longer than a name, or ending as only drugs and microbes do. */
const COINED =
  /^\w{13,}$|\w{5}(?:[dgmz]ine|ide|[dnrs]one|ate|ole|ant|stat|cept|ium|pron|siran|rsen|bacter|coccus)$/i;
/** What English puts after an eponym. */
const EPONYM_HEAD =
  /^(?:syndrome|disease|disorder|sign|triad|phenomenon|reaction|anomaly|malformation|repair|procedure|operation|technique|method|maneuver|incision|suture|position|score|scale|criteria|classification|index|test|formula|equation|rule|protocol|regimen|trial|fracture|cyst|tumor|ulcer|lesion|palsy|ataxia|contracture|gangrene|angina|diverticulum|balloon|catheter|virus|\w+(?:itis|pathy|trophy|oma|tomy|plasty|plication))$/;
const CONTEXT = 30;

/** "either" is what writing alone cannot tell: "en Budd Chiari" reads like "en Nilda Orveda". */
type Bearer = "person" | "thing" | "either";

function bearerOf(run: string, before: string, after: string): Bearer {
  if (EPONYM_BEFORE.test(before)) return "thing";
  if (PERSON_AFTER.test(after) || PERSON_BEFORE.test(before)) return "person";
  if (SPECIES.test(run) || COINED.test(run)) return "thing";
  const words = run.split(" ");
  const capitalised = words.filter((word) => /^\p{Lu}(?:\p{Ll}|\p{Lu}{4})/u.test(word)).length;
  if (capitalised > 1) return "either";
  if (THING_BEFORE.test(before)) return "thing";
  if (words.length > 1 && OPENS_A_CLAUSE.test(before) && ENDS_A_CLAUSE.test(after)) return "either";
  const isOpening = OPENS_A_SENTENCE.test(before) && !after.startsWith(",");
  return !isOpening && /(?:^| )\p{Lu}\p{Ll}+(?: |$)/u.test(run) ? "either" : "thing";
}

/** The words that these English terms use as eponyms: "budd" and "chiari" in "Budd-Chiari syndrome". */
function eponymsIn(terms: string[]): Set<string> {
  const named = terms.map(wordsOf).filter((words) => EPONYM_HEAD.test(words.at(-1) ?? ""));
  return new Set(named.flat());
}

/**
 * Words that no search may carry: the masked ones, and unknown ones that stand where a name would.
 * This can afford to be stricter than the mask, since the model has still read them. Where an eponym
 * could stand as well, the word passes only if the model's own wording, in `translated`, makes it one.
 */
export function privateWords(question: string, translated: string[]): string[] {
  const masked = maskIdentifiers(question);
  const shown = new Set(wordsOf(masked));
  const words = wordsOf(question).filter((word) => !shown.has(word) && !isStopWord(word));

  const { unknownWords } = readTerms(masked);
  if (unknownWords.length === 0) return words;
  const eponyms = eponymsIn(translated);
  const unknown = `(?<![\\p{L}\\p{N}])(?:${unknownWords.join("|")})(?![\\p{L}\\p{N}])`;
  const runs = new RegExp(`${unknown}(?:[ -]${unknown})*`, "gu");
  for (const { 0: run, index } of masked.matchAll(runs)) {
    const end = index + run.length;
    // The bars keep the spaces at either edge from being trimmed.
    const before = foldText(`${masked.slice(Math.max(0, index - CONTEXT), index)}|`).slice(0, -1);
    const after = foldText(`|${masked.slice(end, end + CONTEXT)}`).slice(1);
    const bearer = bearerOf(run, before, after);
    const isEponym = wordsOf(run).some((word) => eponyms.has(word));
    if (bearer === "person" || (bearer === "either" && !isEponym)) words.push(...wordsOf(run));
  }
  return words;
}
