import lists from "./name-words.json";

const setOf = (lines: string[]): Set<string> => new Set(lines.join(" ").split(" "));
export const NAMES = setOf(lists.names);
/** Rosa, Dolores, Flores: names only where the writing says so. */
const NAMES_AND_WORDS = setOf(lists.namesAndWords);
export const ORDINARY = setOf(lists.ordinary);

export const SURNAME_SHAPE = /^(?:cc|quisp|choque|jh)[a-z]{3}|[a-z]{3}(?:[gq]u|nd|[lnrv])ez$/;
/** Quechua, Aymara and Amazonian spellings, which plants and places share with people. */
export const NATIVE_SHAPE =
  /^(?:hu[ai]|ll?anq|puma|chuqui|tt|cch)[a-z]{2}|llc[ao]|ncc[ao]|[^i]hua$|huan?ca$/;
export const MEDICAL_SHAPE =
  /..(?:(?:a|(?<![ae])i)d[oa]s?|[^r]ic[oa]s?|[at]ric[oa]s?|ntes?|ndo|os[oa]|iv[oa]|ari[oa]|dora?|[cs]ion|itis|osis|emia|patia|pata|oma|dad|mente|madurez)$/;

export const isListed = (word: string): boolean => NAMES.has(word) || NAMES_AND_WORDS.has(word);
export const looksMedical = (word: string): boolean => !isListed(word) && MEDICAL_SHAPE.test(word);
