export interface AbstractSection {
  label: string;
  text: string;
}

const EMPTY_LABELS = new Set(["", "ABSTRACT", "UNLABELLED", "UNASSIGNED"]);

function sectionLine({ label, text }: AbstractSection): string {
  const heading = label.toUpperCase().replace(/ ?[:.]$/, "");
  return EMPTY_LABELS.has(heading) ? text : `${heading}: ${text}`;
}

export function joinSections(sections: AbstractSection[]): string | null {
  const lines = sections.filter(({ text }) => text).map(sectionLine);
  return lines.join("\n") || null;
}
