import type { Origin } from "@sustento/shared";
import type { Pace } from "../pace";
import { parseEuropePmcQuery, parsePubMedQuery, QueryError } from "./boolean-query";
import type { Catalogue } from "./catalogue";
import { europePmcResult } from "./europe-pmc-json";
import { interpretEuropePmcTerm, interpretPubMedTerm } from "./fields";
import { pubMedXml } from "./pubmed-xml";

export type Params = Partial<Record<string, string>>;

interface LiteratureEndpoint {
  name: "esearch" | "efetch" | "search";
  origin: Origin;
  paths: string[];
  delay: keyof Pace;
  reply(catalogue: Catalogue, params: Params): Response;
  /** A failure as this endpoint words it, inside HTTP 200. */
  error(message: string): Response;
}

function xml(body: string): Response {
  return new Response(body, { headers: { "Content-Type": "text/xml; charset=UTF-8" } });
}

const esearch: LiteratureEndpoint = {
  name: "esearch",
  origin: "pubmed",
  paths: ["/pubmed/esearch.fcgi"],
  delay: "esearchMs",
  reply(catalogue, { term = "", retmax = "20", sort }) {
    const hits = catalogue
      .search(parsePubMedQuery(term), interpretPubMedTerm)
      .filter((record) => record.source === "MED");
    if (sort !== "relevance") hits.sort((a, b) => (b.year ?? 0) - (a.year ?? 0));
    const idlist = hits.slice(0, Number(retmax)).map((record) => record.id);
    return Response.json({
      header: { type: "esearch", version: "0.3" },
      esearchresult: {
        count: String(hits.length),
        retmax: String(idlist.length),
        retstart: "0",
        idlist,
        querytranslation: term,
      },
    });
  },
  error: (message) => Response.json({ esearchresult: { ERROR: message } }),
};

const efetch: LiteratureEndpoint = {
  name: "efetch",
  origin: "pubmed",
  paths: ["/pubmed/efetch.fcgi"],
  delay: "efetchMs",
  reply(catalogue, { id }) {
    if (!id) throw new QueryError("ID list is empty");
    const records = id.split(",").flatMap((pmid) => catalogue.get(pmid) ?? []);
    return xml(pubMedXml(records.filter((record) => record.source === "MED")));
  },
  error: (message) => xml(`<eFetchResult><ERROR>${message}</ERROR></eFetchResult>`),
};

const search: LiteratureEndpoint = {
  name: "search",
  origin: "europepmc",
  paths: ["/europepmc/search", "/europepmc/searchPOST"],
  delay: "europePmcMs",
  reply(catalogue, { query = "", pageSize = "25", resultType }) {
    if (resultType !== "core") throw new QueryError("The stand-in only serves resultType=core");
    const hits = catalogue
      .search(parseEuropePmcQuery(query), interpretEuropePmcTerm)
      .filter((record) => record.inEuropePmc);
    const result = hits.slice(0, Number(pageSize)).map(europePmcResult);
    return Response.json({ version: "6.9", hitCount: hits.length, resultList: { result } });
  },
  error: (errMsg) => Response.json({ errCode: 500, errMsg }),
};

export const ENDPOINTS = [esearch, efetch, search];
