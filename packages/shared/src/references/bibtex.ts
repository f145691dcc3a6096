import type { Author } from "../contracts/paper";
import { foldText } from "../text";
import { dottedInitials, generation } from "./apa-names";
import { managerFields, type ManagerFields } from "./manager-fields";
import { oneLine, type ReferenceRecord } from "./record";

const TYPES = { article: "article", preprint: "article", chapter: "incollection", book: "book" };
const KEY_LENGTH = 24;

const COMMANDS: Record<string, string> = {
  "\\": "textbackslash{}",
  "~": "textasciitilde{}",
  "^": "textasciicircum{}",
  "<": "textless{}",
  ">": "textgreater{}",
};

// BibTeX counts even escaped braces, so a lone one would swallow the rest of the file. Fewer
// readers know these names, which is why pairs keep the plain escape.
const LONE_BRACES = { "{": "textbraceleft{}", "}": "textbraceright{}" };

function latex(text: string): string {
  const hasLoneBrace = /[{}]/.test(text.replace(/\{[^{}]*\}/g, ""));
  const commands: typeof COMMANDS = hasLoneBrace ? { ...COMMANDS, ...LONE_BRACES } : COMMANDS;
  return (
    text
      .replace(/[{}\\~^<>&%$#_]/g, (sign) => `\\${commands[sign] ?? sign}`)
      // TeX would join these pairs into a dash or a quotation mark.
      .replace(/([-'`])(?=\1)/g, "$1{}")
  );
}

/** Addresses are read as they stand, so only what would end the field is changed. */
function verbatim(address: string): string {
  return address.replace(/[{}\\]/g, encodeURIComponent);
}

/** Braces keep a name in one piece and a title's capitals as they are. */
function kept(text: string): string {
  return text && `{${latex(text)}}`;
}

function bibtexName(author: Author): string {
  if ("group" in author) return kept(oneLine(author.group));
  const family = oneLine(author.family);
  const initials = dottedInitials(author.initials);
  if (!initials) return kept(family);
  const surname = /,|\band\b/i.test(family) ? kept(family) : latex(family);
  return [surname, latex(generation(author.suffix)), initials].filter(Boolean).join(", ");
}

/** `arvelo2020` */
function keyStem({ authors: [first], title, year }: ManagerFields): string {
  const lead = first ? ("group" in first ? first.group : first.family) : title;
  const letters = foldText(lead).replace(/[^a-z]/g, "");
  return (letters.slice(0, KEY_LENGTH) || "ref") + year;
}

function bibtexEntry(fields: ManagerFields, key: string): string {
  const values = {
    author: fields.authors.map(bibtexName).filter(Boolean).join(" and "),
    editor: fields.editors.map(bibtexName).filter(Boolean).join(" and "),
    title: kept(fields.title),
    [fields.kind === "chapter" ? "booktitle" : "journal"]:
      fields.kind === "chapter" ? kept(fields.holder) : latex(fields.holder),
    shortjournal: latex(fields.abbreviation),
    year: fields.year,
    volume: latex(fields.volume),
    number: latex(fields.issue),
    pages: latex(fields.pages).replace(/-/g, "--"),
    publisher: kept(fields.publisher),
    address: latex(fields.place),
    doi: verbatim(fields.doi),
    pmid: latex(fields.pmid),
    url: verbatim(fields.url),
    note: fields.note,
  };
  const lines = Object.entries(values).flatMap(([name, value]) =>
    value ? `  ${name} = {${value}},` : [],
  );
  return [`@${TYPES[fields.kind]}{${key},`, ...lines, "}", ""].join("\n");
}

export function bibtexFile(records: readonly ReferenceRecord[]): string {
  const uses = new Map<string, number>();
  const entries = records.map(managerFields).map((fields) => {
    const stem = keyStem(fields);
    const use = (uses.get(stem) ?? 0) + 1;
    uses.set(stem, use);
    return bibtexEntry(fields, use > 1 ? `${stem}-${use}` : stem);
  });
  return entries.join("\n");
}
