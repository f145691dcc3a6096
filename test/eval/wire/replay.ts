import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";
import { createEuropePmc } from "@sustento/api/literature/europepmc/source";
import { createPubMed } from "@sustento/api/literature/pubmed/source";
import { testSettings } from "../../../apps/api/test/support/settings";

function bareRecords(pmids: string[]) {
  const records = pmids.map(
    (pmid) =>
      `<PubmedArticle><MedlineCitation><PMID>${pmid}</PMID></MedlineCitation></PubmedArticle>`,
  );
  return `<PubmedArticleSet>${records.join("")}</PubmedArticleSet>`;
}

interface Replay {
  file: string;
  body: string;
  pmids?: string[];
  concepts?: string[][];
}

/** What the real adapter makes of a body served with HTTP 200: its records, or null if it fails. */
export async function replay({ file, body, pmids = [], concepts = [["anything"]] }: Replay) {
  const isFetch = file.includes("efetch");
  const server = createServer(async (request, response) => {
    const asked = new URLSearchParams(await text(request)).get("id");
    response.end(asked && !isFetch ? bareRecords(asked.split(",")) : body);
  }).listen(0, "127.0.0.1");
  await once(server, "listening");

  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const settings = testSettings({ PUBMED_URL: url, EUROPEPMC_URL: url });
  const foundation = { settings, clock: { now: () => new Date() } };
  const source = file.startsWith("pubmed")
    ? createPubMed(foundation, async () => {})
    : createEuropePmc(foundation);
  const signal = AbortSignal.timeout(20_000);
  const ids = (pmids.length > 0 ? pmids : ["1"]).map((value) => ({ kind: "pmid" as const, value }));
  const call = isFetch
    ? source.find(ids, signal)
    : source.search({ concepts, filters: {} }, signal);
  return call.catch(() => null).finally(() => server.close());
}
