import ambiguous from "./data/ambiguous.json";
import stopWords from "./data/stop-words.json";
import { remembered } from "./remembered";
import { wordsOf } from "./stems";
import { SUBJECTS, type Meaning } from "./subjects";

const STOP_WORDS = new Set(stopWords.flatMap(wordsOf));
const LINKS = new Set(["de", "del", "el", "la", "los", "las", "en", "al", "por", "muy", "fuerte"]);
const SENSES = new Map<string, Record<string, string>>(Object.entries(ambiguous));
const SHORTEST_MISTYPED = 10;

export const isStopWord = (word: string): boolean => STOP_WORDS.has(word);

/** Skipped inside a phrase, so that "dolor en el pecho" is "dolor de pecho". */
export const isLink = (word: string): boolean => LINKS.has(word);

// Short words keep their gender and spelling: "parto" is not "parte", nor "vaso" "bazo".
function loosen(word: string): string {
  const singular = word.replace(/(?<=...[lnrdj]|gen)es$|(?<=..[aeob])s$/, "");
  if (singular.length < 6) return singular.replace(/^(agud|alt|baj|sec|gras|ose|larg)a$/, "$1o");
  return singular
    .replace(/z|s?c(?=[ei])/g, "s")
    .replace(/v/g, "b")
    .replace(/g(?=[ei])/g, "j")
    .replace(/n(?=[bp])/g, "m")
    .replace(/(?<!c)h/g, "")
    .replace(/(.)\1/g, "$1")
    .replace(/[aeo]$/, "");
}

const loosened = remembered(loosen);

// Only a dropped letter is forgiven: one changed letter can be another drug (clonidina, clonixina).
function withALetterDropped([word = "", ...others]: string[]): string[] {
  if (others.length > 0 || word.length < SHORTEST_MISTYPED) return [];
  return Array.from(word.slice(3), (_, at) => word.slice(0, at + 2) + word.slice(at + 3));
}

const exact = new Map<string, Meaning>();
const loose = new Map<string, Meaning>();
const mistyped = new Map<string, Meaning>();
const inEnglish = new Map<string, Meaning>();

function remember(index: Map<string, Meaning>, key: string, meaning: Meaning): void {
  if (!index.has(key)) index.set(key, meaning);
}

const inSingular = (words: string): string => words.replace(/(?<=\w{4})s$/, "");
const englishKey = (term: string): string => inSingular(wordsOf(term).join(" "));

for (const [entries, standing] of SUBJECTS) {
  for (const [spanish, english] of Object.entries(entries)) {
    const meaning = { english: english.split("|").filter(Boolean), ...standing };
    for (const form of spanish.split("|")) {
      const words = wordsOf(form).filter((word) => !isLink(word));
      remember(exact, words.join(" "), meaning);
      remember(loose, words.map(loosen).join(" "), meaning);
      for (const typo of withALetterDropped(words)) remember(mistyped, typo, meaning);
    }
    for (const [place, key] of meaning.english.map(englishKey).entries()) {
      // A word belongs to the entry that it names, before any that lists it as a synonym.
      const isTaken = englishKey(inEnglish.get(key)?.english[0] ?? "") === key;
      if (place === 0 ? !isTaken : !inEnglish.has(key)) inEnglish.set(key, meaning);
    }
  }
}

/** The sense with the most cues in the text; the first when there is none. */
function senseIn(context: string[], senses: Record<string, string>): Meaning {
  const cuesFound = (cues: string): number =>
    cues.split("|").filter((cue) => context.some((word) => word.startsWith(cue))).length;
  const [sense] = Object.entries(senses).reduce((best, next) =>
    cuesFound(next[1]) > cuesFound(best[1]) ? next : best,
  );
  const english = sense.split("|");
  return { weight: 0.9, ...english.map(lookUpEnglish).find(Boolean), english };
}

export function lookUpEnglish(term: string): Meaning | undefined {
  return inEnglish.get(englishKey(term));
}

/** What a run of folded words means, in a text that holds the words of `context`. */
export function lookUp(words: string[], context: string[]): Meaning | undefined {
  const key = words.join(" ");
  const senses = SENSES.get(key);
  if (senses) return senseIn(context, senses);
  return (
    exact.get(key) ??
    loose.get(words.map(loosened).join(" ")) ??
    inEnglish.get(inSingular(key)) ??
    mistyped.get(key)
  );
}
