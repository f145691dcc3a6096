import type { Foundation } from "../../services";
import type { LiteratureRecord } from "../literature-source";
import { requestText, withOneRetry } from "../request";
import { joinFetches } from "./joined-fetch";
import { readHits, readPubMedRecords, type Hits } from "./read-replies";
import type { TakeTurn } from "./turns";

export interface Eutils {
  esearch(term: string, most: number, signal: AbortSignal): Promise<Hits>;
  /** In the order of `pmids`. */
  efetch(pmids: string[], signal: AbortSignal): Promise<LiteratureRecord[]>;
}

/** NCBI's two calls. Every try, a retry too, waits for its turn. */
export function createEutils(
  { settings, clock }: Pick<Foundation, "settings" | "clock">,
  takeTurn: TakeTurn,
): Eutils {
  function post(call: string, fields: object, signal: AbortSignal): Promise<string> {
    const body = new URLSearchParams({
      db: "pubmed",
      tool: "sustento",
      email: settings.CONTACT_EMAIL,
      ...(settings.NCBI_API_KEY && { api_key: settings.NCBI_API_KEY }),
      ...fields,
    });
    return requestText(`${settings.PUBMED_URL}/${call}.fcgi`, { method: "POST", body, signal });
  }

  return {
    esearch: (term, most, signal) =>
      withOneRetry(signal, async () => {
        await takeTurn("search", signal);
        const fields = { term, retmode: "json", retmax: String(most), sort: "relevance" };
        const hits = readHits(await post("esearch", fields, signal));
        return { ...hits, pmids: hits.pmids.slice(0, most) };
      }),
    efetch: joinFetches((seal, signal) =>
      withOneRetry(signal, async () => {
        await takeTurn("fetch", signal);
        const fields = { id: seal().join(","), retmode: "xml" };
        return readPubMedRecords(await post("efetch", fields, signal), clock.now());
      }),
    ),
  };
}
