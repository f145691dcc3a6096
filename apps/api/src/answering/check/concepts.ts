import { foldText } from "@sustento/shared";
import { readTerms } from "../glossary/read-terms";
import { stemsOf, wordsOf } from "../glossary/stems";
import { readFigures } from "./figures/read-figures";
import { unitAt } from "./figures/units";
import resultWords from "./result-words.json";
import { anyOf } from "./word-list";

/** Something that a Spanish sentence speaks of. */
export interface Concept {
  spanish: string;
  english: string[];
  /** The stems of each way to say it. */
  wordings: string[][];
  /** The glossary's: 1 for a drug, down to 0.1 for an everyday word. */
  weight: number;
  /** A word that reports a result, such as "redujo", and not what the result is about. */
  isReport: boolean;
  isDrug: boolean;
}

/** The stems of international drug names, for those that the glossary lacks. */
const DRUG_NAME = new RegExp(
  `.{3}${anyOf(`mab nib coxib pril sartan olol[oa]? [^ei]vir xaban gatran triptan setron lukast afil
    penem azepam azolam oxicam statina gliptina gliflozina glutida glitazona parina rubicina platino
    oxacin[oa] profeno dipin[oa] oxetina tidina caina micina cilina ciclina azol dronato
    mestano [sz]osina glinida peridol peridona tiazida semida terol tropio sonida metasona fungina
    mectina vudina citabina taxel lutamida xifeno fibrato grel grelor teplasa curonio fentanilo
    prost cept parib ciclib zomib racetam gepant bactam apina azepina zolamida`)}$`,
);
/** Before a figure, IC is a confidence interval and DM a mean difference, not diseases. */
const STATISTIC = /\b(?:R?IC|a?[ROH]Ra?|DME?|DE|NNT)(?=(?:[ :=]| del? )+[−-]?\d|9)/g;
const UNKNOWN_WEIGHT = 0.4;
const REPORT_WEIGHT = 0.15;
const INFLECTION = /(?<=....)(?:aron|ieron|ad[oa]s?|io|[oae][sn]?)$/;
const rootOf = (word: string): string => foldText(word).replace(INFLECTION, "");
const REPORTS = new Map(
  Object.entries(resultWords).flatMap(([spanish, english]) =>
    spanish.split("|").map((word) => [rootOf(word), english.split("|")] as const),
  ),
);

/** Figures are matched by their value, and the verbs that the glossary lacks seldom are cognates. */
function isWorthMatching(word: string): boolean {
  const folded = foldText(word);
  const isFigure = readFigures(folded, "es")[0]?.role === "quantity" || unitAt(folded) !== null;
  return !isFigure && !/(ó|aron|ieron|aban?|ían|mente)$/.test(word);
}

function concept(spanish: string, english: string[], weight: number, isReport = false): Concept {
  const wordings = [...english, spanish].map(stemsOf);
  const isDrug = weight === 1 || DRUG_NAME.test(foldText(spanish));
  return { spanish, english, wordings, weight, isReport, isDrug };
}

export function conceptsOf(sentence: string): Concept[] {
  const { terms, unknownWords } = readTerms(sentence.replace(STATISTIC, ""));
  const subjects = [
    ...terms.map(({ spanish, english, weight }) =>
      concept(spanish, [...english, ...(REPORTS.get(rootOf(spanish)) ?? [])], weight),
    ),
    ...[...new Set(unknownWords)]
      .filter(isWorthMatching)
      .map((word) => concept(word, [], UNKNOWN_WEIGHT)),
  ].filter(({ spanish, weight }) => weight > UNKNOWN_WEIGHT || !REPORTS.has(rootOf(spanish)));
  const taken = subjects.flatMap(({ spanish }) => wordsOf(spanish));
  const reports = [...new Set(wordsOf(sentence))].flatMap((word) => {
    const english = REPORTS.get(rootOf(word));
    return english && !taken.includes(word) ? concept(word, english, REPORT_WEIGHT, true) : [];
  });
  return [...subjects, ...reports];
}

/** Equal but for a short ending, which still tells prednisone from prednisolone. */
export function isSameStem(a: string, b: string): boolean {
  if (a[0] !== b[0]) return false;
  const shared = Math.max(5, a.length - 2, b.length - 2);
  return a === b || (a.length >= shared && b.startsWith(a.slice(0, shared)));
}

export function hasStem(stems: string[], wanted: string): boolean {
  return stems.some((stem) => isSameStem(wanted, stem));
}

/** How much of a concept's closest wording is among `stems`, from 0 to 1. */
export function presence({ wordings }: Concept, stems: string[]): number {
  const shares = wordings.map(
    (wording) => wording.filter((stem) => hasStem(stems, stem)).length / (wording.length || 1),
  );
  return Math.max(...shares);
}

/** How much of what `concepts` say is among `stems`, from 0 to 1. */
export function coverage(concepts: Concept[], stems: string[]): number {
  const total = concepts.reduce((sum, { weight }) => sum + weight, 0);
  const found = concepts.reduce((sum, each) => sum + each.weight * presence(each, stems), 0);
  return total > 0 ? found / total : 0;
}
