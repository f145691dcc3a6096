import ambiguous from "./data/ambiguous.json";
import anatomy from "./data/anatomy.json";
import biology from "./data/biology.json";
import conditions from "./data/conditions.json";
import drugs from "./data/drugs.json";
import examinations from "./data/examinations.json";
import foods from "./data/foods.json";
import infections from "./data/infections.json";
import outcomes from "./data/outcomes.json";
import peru from "./data/peru.json";
import populations from "./data/populations.json";
import procedures from "./data/procedures.json";
import qualifiers from "./data/qualifiers.json";
import stopWords from "./data/stop-words.json";
import studyWords from "./data/study-words.json";
import symptoms from "./data/symptoms.json";
import { wordsOf } from "./stems";

export interface Meaning {
  english: string[];
  /** How much the term says about what a paper must be about, from 0 to 1. */
  weight: number;
}

/** Each file maps `spanish|variants` to `english|synonyms`. */
const SUBJECTS: [Record<string, string>, number][] = [
  [drugs, 1],
  [peru, 0.9],
  [infections, 0.9],
  [conditions, 0.9],
  [procedures, 0.9],
  [examinations, 0.8],
  [symptoms, 0.7],
  [biology, 0.6],
  [foods, 0.55],
  [populations, 0.5],
  [outcomes, 0.5],
  [anatomy, 0.45],
  [qualifiers, 0.3],
  [studyWords, 0.1],
];

const STOP_WORDS = new Set(stopWords.flatMap(wordsOf));
const LINKS = new Set(["de", "del", "el", "la", "los", "las", "en", "al", "por"]);

export const isStopWord = (word: string): boolean => STOP_WORDS.has(word);

/** Skipped inside a phrase, so that "dolor en el pecho" is "dolor de pecho". */
export const isLink = (word: string): boolean => LINKS.has(word);

// Short words keep their gender and spelling: "parto" is not "parte", nor "vaso" "bazo".
function loosen(word: string): string {
  const singular = word.replace(/(?<=..[lnrdj])es$|(?<=..[aeo])s$/, "");
  if (singular.length < 6) return singular;
  return singular
    .replace(/z|s?c(?=[ei])/g, "s")
    .replace(/v/g, "b")
    .replace(/g(?=[ei])/g, "j")
    .replace(/n(?=[bp])/g, "m")
    .replace(/(?<!c)h/g, "")
    .replace(/(.)\1/g, "$1")
    .replace(/[aeo]$/, "");
}

const exact = new Map<string, Meaning>();
const loose = new Map<string, Meaning>();
const inEnglish = new Map<string, Meaning>();

function remember(index: Map<string, Meaning>, words: string[], meaning: Meaning): void {
  const key = words.join(" ");
  if (!index.has(key)) index.set(key, meaning);
}

for (const [entries, weight] of SUBJECTS) {
  for (const [spanish, english] of Object.entries(entries)) {
    const meaning = { english: english.split("|").filter(Boolean), weight };
    for (const form of spanish.split("|")) {
      const words = wordsOf(form).filter((word) => !isLink(word));
      remember(exact, words, meaning);
      remember(loose, words.map(loosen), meaning);
    }
    for (const form of meaning.english) remember(inEnglish, wordsOf(form), meaning);
  }
}

const SENSES = new Map<string, Record<string, string>>(Object.entries(ambiguous));

/** The sense with the most cues in the text; the first when there is none. */
function senseIn(context: string[], senses: Record<string, string>): Meaning {
  const cuesFound = (cues: string): number =>
    cues.split("|").filter((cue) => context.some((word) => word.startsWith(cue))).length;
  const [english] = Object.entries(senses).reduce((best, sense) =>
    cuesFound(sense[1]) > cuesFound(best[1]) ? sense : best,
  );
  return { english: english.split("|"), weight: 0.9 };
}

/** What a run of folded words means, in a text that holds the words of `context`. */
export function lookUp(words: string[], context: string[]): Meaning | undefined {
  const key = words.join(" ");
  const senses = SENSES.get(key);
  if (senses) return senseIn(context, senses);
  return exact.get(key) ?? loose.get(words.map(loosen).join(" ")) ?? inEnglish.get(key);
}

export function lookUpEnglish(term: string): Meaning | undefined {
  return inEnglish.get(wordsOf(term).join(" "));
}
