import { foldText, type Paper } from "@sustento/shared";
import { stemsOf } from "../glossary/stems";
import { acronymsOf, spellOut } from "./acronyms";
import { readFigures, type Figure } from "./figures/read-figures";
import { unitName, type AbstractFacts } from "./figures/same-figure";
import { measureAt } from "./figures/units";
import { splitPassages, type Passage } from "./passages";

export interface ReadText {
  text: string;
  stems: string[];
  figures: Figure[];
}

export type ReadPassage = Passage & ReadText;

/** A paper, taken apart once for all the claims that cite it. */
export interface ReadSource extends AbstractFacts {
  number: number;
  year: number | null;
  title: ReadText;
  passages: ReadPassage[];
  /** The title and the abstract. */
  text: string;
  stems: string[];
  acronyms: Map<string, string>;
}

function unitsNamedIn(text: string): string[] {
  const folded = foldText(text);
  const starts = [...folded.matchAll(/(?<![a-z'’/])[a-zμµ]|%/g)];
  return [
    ...new Set(starts.map(({ index }) => unitName(measureAt(folded.slice(index, index + 30))))),
  ];
}

export function readSource(paper: Paper, number: number): ReadSource {
  const text = `${paper.title}\n${paper.abstract ?? ""}`;
  const acronyms = acronymsOf(text);
  const read = (words: string): ReadText => ({
    text: words,
    stems: stemsOf(spellOut(words, acronyms)),
    figures: readFigures(words, "en"),
  });
  const title = read(paper.title);
  const passages = splitPassages(paper.abstract ?? "").map((each) => ({
    ...each,
    ...read(each.text),
  }));
  const parts = [title, ...passages];
  return {
    number,
    year: paper.year,
    title,
    passages,
    text,
    acronyms,
    stems: [...new Set(parts.flatMap(({ stems }) => stems))],
    units: unitsNamedIn(text),
    timesADay: parts.flatMap(({ figures }) => figures.flatMap(({ timesADay }) => timesADay ?? [])),
  };
}
