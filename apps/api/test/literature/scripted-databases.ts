import { once } from "node:events";
import { createServer, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";
import { afterAll, beforeEach } from "vitest";
import { articleSet, europePmcReply, hitList, pubMedArticle } from "./replies";

type Fields = Record<string, string>;
type Call = "esearch" | "efetch" | "search";
/** Returns the body, or nothing to leave the response to the test. */
type Script = (fields: Fields, response: ServerResponse) => string | void;

const USUAL: Record<Call, Script> = {
  esearch: () => hitList(["1"]),
  efetch: ({ id }) =>
    articleSet(
      ...id
        .split(",")
        .sort()
        .map((pmid) => pubMedArticle(pmid)),
    ),
  search: () => europePmcReply(),
};

/** Both databases on one loopback port, replying as each test scripts them. */
export async function startScriptedDatabases() {
  const script = { ...USUAL };
  const asked: Record<Call, Fields[]> = { esearch: [], efetch: [], search: [] };
  const server = createServer(async (request, response) => {
    const { pathname, search } = new URL(request.url!, "http://127.0.0.1");
    const call = pathname.slice(1).replace(".fcgi", "") as Call;
    const fields = Object.fromEntries(new URLSearchParams(search || (await text(request))));
    asked[call].push(fields);
    const body = script[call](fields, response);
    if (body !== undefined) response.end(body);
  }).listen(0, "127.0.0.1");
  await once(server, "listening");

  beforeEach(() => {
    Object.assign(script, USUAL);
    Object.assign(asked, { esearch: [], efetch: [], search: [] });
  });
  afterAll(() => server.close().closeAllConnections());

  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const environment = { PUBMED_URL: url, EUROPEPMC_URL: url, NCBI_REQUESTS_PER_SECOND: "300" };
  return { script, asked, environment };
}
