import { foldText, type Paper } from "@sustento/shared";
import { stemsOf } from "../glossary/stems";
import { acronymsOf, spellOut } from "./acronyms";
import { factsOf } from "./as-data";
import { readFigures, type Figure } from "./figures/read-figures";
import { unitName, type Implied } from "./figures/same-figure";
import { measuresIn } from "./figures/units";
import { MAX_ABSTRACT_LENGTH, splitPassages, type Passage } from "./passages";

export interface ReadText extends Implied {
  text: string;
  stems: string[];
  figures: Figure[];
}

export type ReadPassage = Passage & ReadText;

/** A paper, taken apart once for all the claims that cite it. */
export interface ReadSource {
  number: number;
  year: number | null;
  facts: string;
  title: ReadText;
  passages: ReadPassage[];
  /** The title and the abstract. */
  text: string;
  stems: string[];
  acronyms: Map<string, string>;
  /** Reads a part of one of its passages. */
  read(words: string): ReadText;
}

function unitsNamedIn(text: string): string[] {
  const folded = foldText(text).replace(/\b(age[ds]?|older|younger)\b/, "years");
  return [...new Set(measuresIn(folded).map(unitName))];
}

export function readSource(paper: Paper, number: number): ReadSource {
  const text = `${paper.title}\n${paper.abstract ?? ""}`.slice(0, MAX_ABSTRACT_LENGTH);
  const acronyms = acronymsOf(text);
  const units = unitsNamedIn(text).filter((name) => !/time|percent/.test(name));
  const timesADay = readFigures(text, "en").flatMap((figure) => figure.timesADay ?? []);
  // Each claim reads the same clauses again.
  const known = new Map<string, ReadText>();
  function read(words: string): ReadText {
    const reading = known.get(words) ?? {
      text: words,
      stems: stemsOf(spellOut(words, acronyms)),
      figures: readFigures(words, "en"),
      units: [...units, ...unitsNamedIn(words)],
      timesADay,
    };
    known.set(words, reading);
    return reading;
  }
  const title = read(paper.title);
  const passages = splitPassages(paper.abstract ?? "").map((each) => ({
    ...each,
    ...read(each.text),
  }));
  const parts = [title, ...passages];
  return {
    number,
    year: paper.year,
    facts: factsOf(paper),
    title,
    passages,
    text,
    acronyms,
    stems: [...new Set(parts.flatMap(({ stems }) => stems))],
    read,
  };
}
