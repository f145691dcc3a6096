import { oneLine, type Field, type ReferenceRecord } from "./record";

/** One page or range of a list such as `12-9, 31; discussion 32-3`. */
const STRETCH = /[^ ,;]+/g;
const RANGE = /^([a-z]*)(\d+)([a-z]*)-(?:\1)?(\d+)(\3)?(\.e\d+(?:-e?\d+)?)?$/i;
const ELECTRONIC_LOCATOR = /^(?!(s|[ivx]+)\d)(e[a-z]*\d+|[a-z]{2,}\d{3,}|[a-z]\d{4,})$/i;
const PUBLISHER_ITEM_ID = /^S\d{4}-?\d{3}[\dX]\(?\d\d\)?\d{5}-?[\dX]$/;

interface Range {
  prefix: string;
  first: string;
  /** In full, however it was stored. */
  last: string;
  suffix: string;
}

function rewriteRanges(pages: Field, write: (range: Range) => string): string {
  return oneLine(pages)
    .replace(/ ?[-\u2010-\u2015]+ ?/g, "-")
    .replace(STRETCH, (stretch) => {
      const [, prefix = "", first, suffix = "", end, , onlinePages = ""] =
        RANGE.exec(stretch) ?? [];
      if (!first || !end) return stretch;
      const last = first.slice(0, Math.max(0, first.length - end.length)) + end;
      if (Number(last) < Number(first)) return stretch;
      if (last === first) return prefix + first + suffix + onlinePages;
      return write({ prefix, first, last, suffix }) + onlinePages;
    });
}

function inFull({ prefix, first, last, suffix }: Range): string {
  return `${prefix}${first}${suffix}-${prefix}${last}${suffix}`;
}

/** `S93-9` becomes `S93-S99`. */
export function fullPages(pages: Field): string {
  return rewriteRanges(pages, inFull);
}

/** `1204-1209` becomes `1204-9`; `381S-389S` stays, as in MEDLINE. */
export function shortPages(pages: Field): string {
  return rewriteRanges(pages, (range) => {
    const { prefix, first, last, suffix } = range;
    if (suffix) return inFull(range);
    const shared =
      first.length === last.length ? [...last].findIndex((digit, at) => digit !== first[at]) : 0;
    return `${prefix}${first}-${last.slice(shared)}`;
  });
}

/** `e0000032` or `CD001234`, but not a supplement's page such as `S93` or `ii12`. */
export function isElectronicLocator(pages: string): boolean {
  return ELECTRONIC_LOCATOR.test(pages);
}

/** Ahead of print, PubMed puts the publisher's own id here, which locates nothing for a reader. */
export function articleNumber(record: ReferenceRecord): string {
  return oneLine(record.articleNumber).replace(PUBLISHER_ITEM_ID, "");
}
