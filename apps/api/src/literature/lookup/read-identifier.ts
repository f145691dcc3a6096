import { unescape } from "node:querystring";
import { toPaperId, type PaperId } from "../paper-id";

const LINK = /https?:\/\/|www\.|[a-z]\.(?:org|gov|com|net|pe)\//i;
// Library proxies rewrite a host's dots as hyphens.
const PMID_LINK =
  /(?:pubmed[.-]ncbi[.-]nlm[.-]nih[.-]gov[^/]{0,99}|pubmed\.gov|nih[.-]gov[^/]{0,99}(?:\/m)?\/pubmed|europepmc\.org\/(?:article|abstract)\/med)\/(?:\?term=)?(\d+)(?![\w +]|\.\d)/i;
const PMCID = /(?<![a-z\d])PMC\/?(\d+)/i;
const DOI = /(?<!\d)10\.\d{4,9}\/[!#-~]+/;
const NATURE_ARTICLE = /nature\.com\/articles\//i;
const PAGE_ENDING =
  /(?:[/.](?:full|abstract|e?pdf|fulltext|full-text|html|meta|short|long|summary)){0,3}\/?$/i;
const BRACKETS = new Map([
  [")", "("],
  ["]", "["],
  [">", "<"],
  ["}", "{"],
]);

export function isLink(word: string): boolean {
  return LINK.test(word);
}

/** A DOI may hold brackets, so it ends only at one that it did not open. */
function withoutSurroundings(doi: string): string {
  const opened: string[] = [];
  let end = 0;
  for (const character of doi) {
    if ("([<{".includes(character)) opened.push(character);
    else if (BRACKETS.has(character) && opened.pop() !== BRACKETS.get(character)) break;
    end++;
  }
  while (end > 0 && ".;:!?'*".includes(doi.charAt(end - 1))) end--;
  return doi.slice(0, end);
}

/** Publishers add a view, a version or a number of their own after the DOI. */
function withoutPageParts(doi: string, link: string): string {
  const bare = withoutSurroundings(doi.split(/[?&]|(?<!;2-)#/, 1).join(""))
    .replace(PAGE_ENDING, "")
    .replace(/(?<=^10\.(?:1101|64898)\/[\d.]{1,30})v\d+$/, "");
  return /academic\.oup\.com/i.test(link) ? bare.replace(/\/\d{5,9}$/, "") : bare;
}

/** The identifier in a link, a DOI or a PMCID. Links are only read, never opened. */
export function readIdentifier(word: string): PaperId | null {
  const decoded = unescape(word).replace(/[‐‑–]/g, "-").replace(NATURE_ARTICLE, "/10.1038/");
  const pmid = PMID_LINK.exec(decoded)?.[1];
  if (pmid) return toPaperId("pmid", pmid);
  const doi = DOI.exec(decoded)?.[0];
  if (doi) {
    return toPaperId("doi", isLink(word) ? withoutPageParts(doi, word) : withoutSurroundings(doi));
  }
  const pmcNumber = PMCID.exec(decoded)?.[1];
  return pmcNumber ? toPaperId("pmcid", `PMC${pmcNumber}`) : null;
}
