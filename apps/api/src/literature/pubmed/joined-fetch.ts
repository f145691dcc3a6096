import type { LiteratureRecord } from "../literature-source";

const MAX_JOINED_IDS = 200;

/** Calls `seal` for the PMIDs at the last moment, when its request is about to leave. */
type FetchBatch = (seal: () => string[], signal: AbortSignal) => Promise<LiteratureRecord[]>;
type FetchRecords = (pmids: string[], signal: AbortSignal) => Promise<LiteratureRecord[]>;

interface Batch {
  pmids: Set<string>;
  callers: number;
  controller: AbortController;
  records: Promise<LiteratureRecord[]>;
}

/**
 * Callers that arrive while a fetch waits for its turn travel with it. The longer the queue, the
 * more share one request; with no queue, nobody waits for company.
 */
export function joinFetches(fetchBatch: FetchBatch): FetchRecords {
  let boarding: Batch | undefined;

  function close(batch: Batch): void {
    if (boarding === batch) boarding = undefined;
  }

  function open(): Batch {
    const controller = new AbortController();
    const seal = (): string[] => {
      close(batch);
      return [...batch.pmids];
    };
    const records = Promise.resolve()
      .then(() => fetchBatch(seal, controller.signal))
      .finally(() => close(batch));
    const batch: Batch = { pmids: new Set(), callers: 0, controller, records };
    return batch;
  }

  /** A caller that aborts leaves alone; the request ends only when the last one has left. */
  function ride(batch: Batch, signal: AbortSignal): Promise<LiteratureRecord[]> {
    batch.callers++;
    return new Promise((resolve, reject) => {
      const leave = (): void => {
        reject(signal.reason as Error);
        if (--batch.callers > 0) return;
        close(batch);
        batch.controller.abort();
      };
      signal.addEventListener("abort", leave, { once: true });
      batch.records.finally(() => signal.removeEventListener("abort", leave)).then(resolve, reject);
    });
  }

  return async (pmids, signal) => {
    signal.throwIfAborted();
    if (pmids.length === 0) return [];
    if (!boarding || boarding.pmids.size + pmids.length > MAX_JOINED_IDS) boarding = open();
    for (const pmid of pmids) boarding.pmids.add(pmid);
    const records = await ride(boarding, signal);
    const byPmid = new Map(records.map((record) => [record.paper.pmid, record]));
    return [...new Set(pmids)].flatMap((pmid) => byPmid.get(pmid) ?? []);
  };
}
