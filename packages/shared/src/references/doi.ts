import { oneLine, type Field, type ReferenceRecord } from "./record";

const RESOLVER = /^(https?:\/\/)?((dx|www)\.)?doi\.org\//i;

/** The DOI alone, also when it was stored as a link or with its label. */
export function bareDoi(field: Field): string {
  const doi = oneLine(field).replace(/^doi: ?/i, "");
  if (!RESOLVER.test(doi)) return doi;
  return doi.replace(RESOLVER, "").replace(/%[2-7][\da-f]/gi, decodeURIComponent);
}

export function doiLink(field: Field): string {
  const doi = bareDoi(field).replace(/[ "#%<>?[\\\]^`{|}]/g, encodeURIComponent);
  return doi && `https://doi.org/${doi}`;
}

/** Where to read a work that has no volume and pages to find it by. */
export function onlineAddress(record: ReferenceRecord): string {
  return doiLink(record.doi) || oneLine(record.url);
}
