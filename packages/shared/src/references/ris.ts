import type { Author } from "../contracts/paper";
import { familyFirst } from "./apa-names";
import { managerFields } from "./manager-fields";
import { oneLine, type ReferenceRecord } from "./record";

const TYPES = { article: "JOUR", preprint: "JOUR", chapter: "CHAP", book: "BOOK" };

/** RIS cannot escape a comma, and readers would take what follows one for a given name. */
function risName(author: Author): string {
  return "group" in author ? oneLine(author.group.replace(/,/g, " ")) : familyFirst(author);
}

function risEntry(record: ReferenceRecord): string {
  const fields = managerFields(record);
  const [, start = fields.pages, end = ""] = /^(\w+)-([\w.]+)$/.exec(fields.pages) ?? [];
  const tags = {
    TY: TYPES[fields.kind],
    AU: fields.authors.map(risName),
    // Managers read a whole book's A2 as the editor of its series.
    [fields.kind === "book" ? "A3" : "A2"]: fields.editors.map(risName),
    TI: fields.title,
    T2: fields.holder,
    J2: fields.abbreviation,
    PY: fields.year,
    VL: fields.volume,
    IS: fields.issue,
    SP: start,
    EP: end,
    PB: fields.publisher,
    CY: fields.place,
    DO: fields.doi,
    AN: fields.pmid,
    UR: fields.url,
    N1: fields.note,
  };
  const lines = Object.entries(tags).flatMap(([tag, values]) =>
    [values].flat().flatMap((value) => (value ? `${tag}  - ${value}` : [])),
  );
  return [...lines, "ER  - ", ""].join("\r\n");
}

export function risFile(records: readonly ReferenceRecord[]): string {
  return records.map(risEntry).join("\r\n");
}
