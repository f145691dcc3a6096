/** Fictional replies in the shapes that the two databases send. */

export function pubMedArticle(pmid: string, { article = "", citation = "", data = "" } = {}) {
  return `<PubmedArticle><MedlineCitation><PMID Version="1">${pmid}</PMID>
    <Article>${article}</Article>${citation}</MedlineCitation>
    <PubmedData>${data}</PubmedData></PubmedArticle>`;
}

export function linkedTo(refType: string) {
  return `<CommentsCorrectionsList><CommentsCorrections RefType="${refType}">
    <PMID>99999999</PMID></CommentsCorrections></CommentsCorrectionsList>`;
}

export function articleSet(...records: string[]) {
  return `<?xml version="1.0" ?>\n<PubmedArticleSet>${records.join("\n")}</PubmedArticleSet>\n`;
}

export function hitList(idlist: string[], extras = {}) {
  return JSON.stringify({ esearchresult: { count: String(idlist.length), idlist, ...extras } });
}

export function europePmcReply(...results: object[]) {
  const result = results.map((fields, at) => ({ id: String(at + 1), source: "MED", ...fields }));
  return JSON.stringify({ version: "6.9", hitCount: result.length, resultList: { result } });
}
