import { parseXml } from "@rgrove/parse-xml";
import { z } from "zod";
import { LiteratureError } from "../literature-error";
import type { LiteratureRecord } from "../literature-source";
import { readEach } from "../records/read-each";
import { readJson } from "../request";
import { readArticle, readBook } from "./read-record";

export interface Hits {
  pmids: string[];
  /** Words that PubMed does not know, and searched without. */
  unknown: string[];
  /** Stop words, which it also left out. */
  ignored: string[];
}

const phrases = z.array(z.string()).optional();
const hitsSchema = z.object({
  error: z.never().optional(),
  esearchresult: z.object({
    ERROR: z.never().optional(),
    idlist: z.array(z.string().regex(/^\d+$/)),
    errorlist: z.object({ phrasesnotfound: phrases }).optional(),
    warninglist: z.object({ phrasesignored: phrases }).optional(),
  }),
});

export function readHits(body: string): Hits {
  const { idlist, errorlist, warninglist } = readJson(body, hitsSchema).esearchresult;
  return {
    pmids: idlist,
    unknown: errorlist?.phrasesnotfound ?? [],
    ignored: warninglist?.phrasesignored ?? [],
  };
}

const RECORD_START = /<(?=Pubmed(?:Book)?Article[\s>])/;
const RECORD_END = /(<\/Pubmed(?:Book)?Article>)/;
const SET_END = /(?:<\/PubmedArticleSet>|<PubmedArticleSet ?\/>)$/;

/** The references are most of a record's bytes, and we read nothing in them. */
function withoutReferences(xml: string): string {
  const closing = "</ReferenceList>";
  const start = xml.indexOf("<ReferenceList>");
  const end = xml.lastIndexOf(closing);
  return start >= 0 && end > start ? xml.slice(0, start) + xml.slice(end + closing.length) : xml;
}

/** Each record is parsed apart, so that bad XML in one costs only that one. */
export function readPubMedRecords(body: string, now: Date): LiteratureRecord[] {
  if (!SET_END.test(body.trimEnd()) || body.includes("<ERROR>")) {
    throw new LiteratureError("bad_reply");
  }
  return readEach(body.split(RECORD_START).slice(1), (piece) => {
    const xml = `<${withoutReferences(piece).split(RECORD_END, 2).join("")}`;
    const { root } = parseXml(xml, { ignoreUndefinedEntities: true });
    if (!root) throw new LiteratureError("bad_reply");
    return root.name === "PubmedArticle" ? readArticle(root, now) : readBook(root);
  });
}
