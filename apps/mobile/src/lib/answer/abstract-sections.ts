import type { Passage } from "./evidence";

const LABEL = /^[A-Z][A-Z ,&/()-]{2,60}:(?= )/;

interface AbstractRun {
  text: string;
  label: boolean;
  supporting: boolean;
}

/** Each section of an abstract, cut wherever its label or a supporting passage starts or ends. */
export function abstractSections(abstract: string, passages: Passage[]): AbstractRun[][] {
  const edges = passages.flatMap(({ start, end }) => [start, end]);
  return [...abstract.matchAll(/[^\n]+/g)].map(({ 0: line, index: lineStart }) => {
    const lineEnd = lineStart + line.length;
    const labelEnd = lineStart + (LABEL.exec(line)?.[0].length ?? 0);
    const cuts = [...new Set([lineStart, labelEnd, ...edges])]
      .filter((cut) => cut >= lineStart && cut < lineEnd)
      .sort((a, b) => a - b);
    return cuts.map((cut, index) => ({
      text: abstract.slice(cut, cuts[index + 1] ?? lineEnd),
      label: cut < labelEnd,
      supporting: passages.some(({ start, end }) => start <= cut && cut < end),
    }));
  });
}
