import { cleanText } from "@sustento/shared";
import { paperIdKey, toPaperId, type PaperId } from "../paper-id";
import { isLink, readIdentifier } from "./read-identifier";

interface Pasted {
  /** In the order pasted. */
  ids: PaperId[];
  /** A citation counts once, though it may give a DOI, a PMID and a PMCID. */
  references: number;
  unreadable: string[];
}

const PLACE_IN_LIST = /^(?:\d{1,3} |(?:\d{1,3}[.)-]{1,2}|[-•*])(?=\d{5,9}\.?$))/;
const LABELLED_PMIDS =
  /\b(?:pmids?|pubmed(?: ?id)?) ?[:=#.-]? ?(\d+(?![\d/]|\.\d)(?:[,; ]{1,3}(?!(?:19|20)\d\d\b)\d{3,9}(?![\w(:-]))*)/gi;
// A semicolon belongs to a DOI unless another identifier follows it.
const SEPARATOR = /[\s,|]+|;(?=\s|$|10\.\d{4}|\d{5}|doi|http|pm)/i;
const NUMBER = /^[[("']?(pmid:)?(\d+)[\])"']?\.?$/;
const LIST_FURNITURE =
  /^(?:[^\p{L}\p{N}]*|[[(]?\d{1,3}[.)\]-]{1,2}|y|e|and|(?:doi|pmid|pmcid|url)s?:?)$/iu;
/** Unlabelled, a shorter number is far more likely a year, a page or a place in the list. */
const MIN_BARE_DIGITS = 5;
const MAX_SHOWN_LENGTH = 200;

function wordsOf(line: string): string[] {
  return line
    .replace(PLACE_IN_LIST, "")
    .replace(LABELLED_PMIDS, (_all, numbers: string) => numbers.replace(/\d+/g, " pmid:$& "))
    .replace(/\b(?:pmcid ?:? ?|pmc )(?=\d)/gi, "PMC")
    .split(SEPARATOR)
    .filter((word) => !LIST_FURNITURE.test(word));
}

function readWord(word: string, isList: boolean): PaperId | null {
  const [, label, digits] = NUMBER.exec(word) ?? [];
  if (!digits) return readIdentifier(word);
  return label || (isList && digits.length >= MIN_BARE_DIGITS) ? toPaperId("pmid", digits) : null;
}

/** Bare numbers are PMIDs only on a line without prose: in a citation they are years and pages. */
function readLine(line: string): Omit<Pasted, "references"> & { isList: boolean } {
  const words = wordsOf(line);
  const isList = words.every((word) => NUMBER.test(word) || isLink(word) || readIdentifier(word));
  const ids = words.flatMap((word) => readWord(word, isList) ?? []);
  if (ids.length === 0) return { ids, isList, unreadable: words.length > 0 ? [line] : [] };
  return { ids, isList, unreadable: isList ? words.filter((word) => !readWord(word, true)) : [] };
}

function mostOfOneKind(ids: PaperId[]): number {
  const counts = { pmid: 0, pmcid: 0, doi: 0 };
  for (const { kind } of ids) counts[kind]++;
  return Math.max(...Object.values(counts));
}

export function readPasted(text: string): Pasted {
  const lines = cleanText(text)
    .split("\n")
    .map((line) => readLine(line.replace(/\s+/g, " ").trim()));
  const seen = new Set<string>();
  const isNew = (id: PaperId): boolean => seen.size < seen.add(paperIdKey(id)).size;
  const fresh = lines.map((line) => ({ ...line, ids: line.ids.filter(isNew) }));
  const unreadable = lines
    .flatMap((line) => line.unreadable)
    .map((piece) => Array.from(piece).slice(0, MAX_SHOWN_LENGTH).join(""));
  return {
    ids: fresh.flatMap(({ ids }) => ids),
    references: fresh.reduce(
      (sum, { ids, isList }) => sum + (isList ? ids.length : mostOfOneKind(ids)),
      0,
    ),
    unreadable: [...new Set(unreadable)],
  };
}
