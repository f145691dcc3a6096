import type { Author, Paper } from "../contracts/paper";
import { cleanText } from "../text";

/** `undefined`, `null` and `""` all mean that the record lacks the field. */
export type Field = string | null | undefined;

/** What a reference is written from. */
export interface ReferenceRecord {
  authors: readonly Author[];
  title: string;
  journal?: Field;
  journalAbbreviation?: Field;
  year?: number | null;
  volume?: Field;
  issue?: Field;
  pages?: Field;
  articleNumber?: Field;
  doi?: Field;
  pmid?: Field;
  url?: Field;
  book?: Paper["book"];
  preprint?: boolean;
  retracted?: boolean;
}

export function referenceRecord(paper: Paper): ReferenceRecord {
  return { ...paper, authors: paper.authorList };
}

export type RecordKind = "article" | "preprint" | "chapter" | "book";

export function recordKind({ book, title, preprint }: ReferenceRecord): RecordKind {
  if (!book) return preprint ? "preprint" : "article";
  const ownTitle = withoutFullStop(oneLine(title));
  return ownTitle && ownTitle !== withoutFullStop(oneLine(book.title)) ? "chapter" : "book";
}

/** A field as it is printed; empty when missing. */
export function oneLine(field: Field): string {
  return field ? cleanText(field).replace(/[ \t\n\u2028\u2029]+/g, " ") : "";
}

/** The catalogue's `[Internet]` is no part of a book's name. */
export function bookTitle({ book }: ReferenceRecord): string {
  return withoutFullStop(oneLine(book?.title)).replace(/ \[Internet\]$/, "");
}

/** Drops the stop that databases close a title with, but not that of `spp.`, `U.S.` or `...`. */
export function withoutFullStop(title: string): string {
  return /(\.|\.[A-Za-z]|\b(spp?|nov|al|etc|Inc))\.$/.test(title)
    ? title
    : title.replace(/\.$/, "");
}
