import type { Origin } from "@sustento/shared";
import { Hono } from "hono";
import { Faults } from "../faults/faults";
import { replyUnder, type NodeEnv } from "../faults/faulty-reply";
import { Gate, type Hold } from "../faults/gate";
import { SAMPLE_RECORDS } from "../library/index";
import { serveOnLoopback } from "../loopback";
import { pause, type Pace } from "../pace";
import { QueryError } from "./boolean-query";
import { Catalogue } from "./catalogue";
import { ENDPOINTS, type Params } from "./endpoints";
import type { StoredRecord } from "./record";

const NOTHING = new Catalogue([]);

export interface LiteratureOptions {
  /** The sample library, unless given. */
  records?: StoredRecord[];
  faults?: Faults;
  pace?: Pace;
  /** As NCBI does, answers 429 past this many requests in one second. */
  pubmedPerSecond?: number;
}

export interface LiteratureServer {
  pubmedUrl: string;
  europePmcUrl: string;
  requests: { origin: Origin; endpoint: string; params: Params; throttled: boolean }[];
  /** Keeps both databases from answering until released. */
  hold(): Hold;
  /** False when no record has that PMID. */
  retract(pmid: string): boolean;
  /** Releases the hold, forgets the requests and undoes retractions. */
  reset(): void;
  stop(): Promise<void>;
}

function createThrottle(perSecond: number): () => boolean {
  let admitted: number[] = [];
  return () => {
    const now = performance.now();
    admitted = admitted.filter((time) => now - time < 1000);
    const full = admitted.length >= perSecond;
    if (!full) admitted.push(now);
    return full;
  };
}

export async function startLiteratureServer({
  records = SAMPLE_RECORDS,
  faults = new Faults(),
  pace = {},
  pubmedPerSecond = Infinity,
}: LiteratureOptions = {}): Promise<LiteratureServer> {
  const catalogue = new Catalogue(records.map((record) => ({ ...record })));
  const requests: LiteratureServer["requests"] = [];
  const undoSteps: (() => void)[] = [];
  const isOverLimit = createThrottle(pubmedPerSecond);
  const gate = new Gate();
  const app = new Hono<NodeEnv>();

  for (const { name, origin, paths, delay, reply, error } of ENDPOINTS) {
    app.on(["GET", "POST"], paths, async (context) => {
      const form = new URLSearchParams(await context.req.text());
      const params = { ...context.req.query(), ...Object.fromEntries(form) };
      const throttled = origin === "pubmed" && isOverLimit();
      requests.push({ origin, endpoint: name, params, throttled });
      await gate.pass();
      const fault = throttled ? "http_429" : faults.next(origin);
      return replyUnder(fault, context, {
        sound: () =>
          pause(pace[delay]).then(() => reply(fault === "no_hits" ? NOTHING : catalogue, params)),
        errorIn200: () => error("Search backend failed"),
      }).catch((problem: unknown) => {
        if (problem instanceof QueryError) return error(problem.message);
        throw problem;
      });
    });
  }

  const { url, stop } = await serveOnLoopback(app);
  return {
    pubmedUrl: `${url}/pubmed`,
    europePmcUrl: `${url}/europepmc`,
    requests,
    hold: () => gate.close(),
    retract(pmid) {
      const record = catalogue.get(pmid);
      if (!record) return false;
      const { notice } = record;
      undoSteps.unshift(() => (record.notice = notice));
      record.notice = "retraction";
      return true;
    },
    reset() {
      gate.open();
      requests.length = 0;
      for (const undo of undoSteps.splice(0)) undo();
    },
    stop,
  };
}
