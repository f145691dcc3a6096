import type { Author, Paper } from "./contracts/paper";
import { foldText } from "./text";

const PLACEHOLDER_TITLE = /^(|not available|no title( available)?|untitled|in process citation)$/;

/** Two records are one paper when they share a key: the PMID, the DOI or the normalised title. */
export function paperKeys(paper: Pick<Paper, "pmid" | "doi" | "title">): string[] {
  const title = foldText(paper.title)
    .replace(/[^\p{L}\p{N}]+/gu, " ")
    .trim();
  return [
    ...(paper.pmid ? [`pmid:${paper.pmid}`] : []),
    ...(paper.doi ? [`doi:${paper.doi.toLowerCase()}`] : []),
    ...(PLACEHOLDER_TITLE.test(title) ? [] : [`title:${title}`]),
  ];
}

/** As PubMed lists a name: `Lamb JC 4th`. */
export function authorName(author: Author): string {
  if ("group" in author) return author.group;
  return [author.family, author.initials, author.suffix].filter(Boolean).join(" ");
}
