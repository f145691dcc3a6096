import { listedAuthors } from "./apa-names";
import { recordKind, type ReferenceRecord } from "./record";

const LEADING_ARTICLE = /^\[?(a|an|the) /i;
const ALPHABET = "abcdefghijklmnopqrstuvwxyz";

/** APA alphabetises letter by letter, whatever the spaces and punctuation. */
function letters(text: string): string {
  return text.replace(/[^\p{L}\p{M}\p{N}]+/gu, "");
}

function filingKeys(record: ReferenceRecord): { lead: string; byline: string; title: string } {
  const editedBook = record.authors.length === 0 && recordKind(record) === "book";
  const creators = editedBook ? (record.book?.editors ?? []) : record.authors;
  const title = letters(record.title.replace(LEADING_ARTICLE, ""));
  // A space sorts before any letter, so Brown precedes Browning, and one author precedes two.
  const names = listedAuthors(creators).map((author) =>
    "group" in author
      ? letters(author.group.replace(LEADING_ARTICLE, ""))
      : `${letters(author.family)} ${letters(author.initials)}`,
  );
  const byline = names.join(" ").toLowerCase();
  return { lead: byline || title, byline, title };
}

/** a, b, … z, aa, ab, … */
function nthLetter(index: number): string {
  const before = Math.floor(index / ALPHABET.length);
  return (before > 0 ? nthLetter(before - 1) : "") + ALPHABET.charAt(index % ALPHABET.length);
}

/** By authors, year and title, lettering the works that share their authors and year. */
export function inApaOrder<Item extends ReferenceRecord>(
  records: readonly Item[],
): { record: Item; yearLetter: string }[] {
  // The thesis is in Spanish, where Ñ follows N.
  const collator = new Intl.Collator("es", { sensitivity: "base" });
  const sorted = records
    .map((record) => ({ record, year: record.year ?? 0, yearLetter: "", ...filingKeys(record) }))
    .sort(
      (a, b) =>
        collator.compare(a.lead, b.lead) || a.year - b.year || collator.compare(a.title, b.title),
    );

  const alike = new Map<string, typeof sorted>();
  for (const entry of sorted.filter(({ byline, year }) => byline && year)) {
    const key = `${entry.year} ${entry.byline}`;
    const group = alike.get(key) ?? [];
    group.push(entry);
    alike.set(key, group);
  }
  for (const group of alike.values()) {
    if (group.length > 1) group.forEach((entry, index) => (entry.yearLetter = nthLetter(index)));
  }
  return sorted.map(({ record, yearLetter }) => ({ record, yearLetter }));
}
