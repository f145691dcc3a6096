export type Section = "background" | "methods" | "results" | "conclusions" | "notes" | "unlabelled";

/** One whole sentence of an abstract: `text` is `abstract.slice(start, end)`. */
export interface Passage {
  text: string;
  start: number;
  end: number;
  section: Section;
}

// Well past any real abstract. They bound the work that one odd record can cause.
const MAX_PASSAGE_LENGTH = 1500;
export const MAX_ABSTRACT_LENGTH = 20_000;

const SECTIONS: [RegExp, Section][] = [
  [/REGIST|FUNDING|SUPPLEMENTARY|COPYRIGHT|KEY ?WORDS|DISCLOSURE|INTEREST|SPONSOR/, "notes"],
  [/CONCLUSI|INTERPRETATION|IMPLICATION|RECOMMENDATION|DISCUSSION|ANSWER/, "conclusions"],
  [/RESULT|FINDING|SYNTHESIS|OBSERVATIONS/, "results"],
  [
    /METHOD|DESIGN|SETTING|PARTICIPANT|PATIENT|SUBJECT|POPULATION|INTERVENTION|MEASURE|OUTCOME|DATA|SEARCH|SELECTION|CRITERIA/,
    "methods",
  ],
  [
    /BACKGROUND|INTRODUCTION|CONTEXT|IMPORTANCE|RATIONALE|OBJECTIVE|AIM|PURPOSE|GOAL|HYPOTHES|QUESTION/,
    "background",
  ],
];
const LABEL = /^(?:\p{Lu}[\p{Lu} ,&/'’()-]{2,60}|\p{Lu}\p{Ll}+(?: \p{L}+){0,3}): /u;
const AIM =
  /^To \w+ |\b(aims?|purposes?|objectives?|goals?)\b.{0,40}\b(is|was|were) to\b|\b(aimed|sought|designed|undertaken) to\b|\bwhether\b|\bhypothes[ie]/;
const DESIGN =
  /\b(randomi[sz]ed|randomly|enrolled|recruited|searched|(was|were) (measured|assessed|evaluated|defined)|(outcomes?|end ?points?) (was|were|included))\b/;
const BREAK = /\n\s*|(?<=[.?!]["”')\]]?)\s+(?=[\p{Lu}\d(["“]|\p{Ll}{1,2}-?\p{Lu}|\p{sc=Greek})/gu;
const ABBREVIATION =
  /\b(?:vs?|[Vv]s|e\.g|i\.e|cf|ca|approx|Drs?|St|[Nn]o|Fig|Inc|Ltd|Co|U\.S|U\.K|S\.[DE]|C\.I)\.$/;
const ABBREVIATION_BEFORE_FIGURE = /(?:\bal|\betc|\bresp|\bspp|\bm(?:ax|in)|\.\p{L})\.\s+[\d([]$/u;

/** The signs of a sentence that gives a result in figures. */
export const EFFECT = /\d ?%|\b(CI|RR|OR|HR|MD|SMD)\b|\b[pP] ?[<=>]/;

function sentenceSpans(abstract: string): [start: number, end: number][] {
  const spans: [number, number][] = [];
  let start = abstract.length - abstract.trimStart().length;
  for (const { index, 0: gap } of abstract.matchAll(BREAK)) {
    const before = abstract.slice(Math.max(0, index - 10), index);
    const around = before + gap + abstract.charAt(index + gap.length);
    const goesOn = ABBREVIATION.test(before) || ABBREVIATION_BEFORE_FIGURE.test(around);
    if (goesOn && !gap.includes("\n")) continue;
    spans.push([start, index]);
    start = index + gap.length;
  }
  spans.push([start, abstract.trimEnd().length]);
  return spans;
}

function labelledPassages(abstract: string): Passage[] {
  let section: Section = "unlabelled";
  return sentenceSpans(abstract).flatMap(([from, end]) => {
    const label = LABEL.exec(abstract.slice(from, end))?.[0] ?? "";
    const named = SECTIONS.find(([pattern]) => pattern.test(label.toUpperCase()))?.[1];
    // Inside a line, unknown capitals before a colon are rather an acronym.
    const opensLine = from === 0 || abstract[from - 1] === "\n";
    const isLabel = /\p{Ll}/u.test(label)
      ? named && !/ (was|were|included|showed)/.test(label)
      : label && (named || opensLine);
    if (isLabel) section = named ?? "unlabelled";
    const start = isLabel ? from + label.length : from;
    return start < end ? [{ text: abstract.slice(start, end), start, end, section }] : [];
  });
}

/** An abstract without labels still opens with its background and closes with its conclusion. */
function sectionOf(passage: Passage, index: number, count: number): Section {
  if (passage.section !== "unlabelled") return passage.section;
  if (/©|^Copyright|^.{0,120}\b(NCT|ISRCTN)\d{8}\W*$/.test(passage.text)) return "notes";
  if (index === count - 1) return "conclusions";
  if (AIM.test(passage.text) && index < count / 3) return "background";
  if (EFFECT.test(passage.text) && index > 0) return "results";
  if (DESIGN.test(passage.text) && index < count * 0.6) return "methods";
  if (index === count - 2 && count > 4) return "conclusions";
  return index < count / 5 ? "background" : "unlabelled";
}

export function splitPassages(abstract: string): Passage[] {
  return labelledPassages(abstract)
    .filter(({ text, end }) => text.length <= MAX_PASSAGE_LENGTH && end <= MAX_ABSTRACT_LENGTH)
    .map((passage, index, all) => ({
      ...passage,
      section: sectionOf(passage, index, all.length),
    }));
}
