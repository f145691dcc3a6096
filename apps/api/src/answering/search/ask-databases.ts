import type { Origin } from "@sustento/shared";
import { LiteratureError } from "../../literature/literature-error";
import type {
  LiteratureRecord,
  LiteratureSearch,
  LiteratureSource,
} from "../../literature/literature-source";
import type { Services } from "../../services";

export interface Searcher extends Pick<Services, "settings" | "logger"> {
  literature: Record<Origin, Pick<LiteratureSource, "search">>;
}

interface Round extends LiteratureSearch {
  origins: readonly Origin[];
  /** Earlier rounds found enough to answer from, so no reply is worth a long wait. */
  dispensable: boolean;
}

/** Searches the databases at once. One that fails, or lags behind the other, has no entry. */
export async function askDatabases(
  { settings, logger, literature }: Searcher,
  { origins, dispensable, ...search }: Round,
  signal: AbortSignal,
): Promise<Map<Origin, LiteratureRecord[]>> {
  const replies = new Map<Origin, LiteratureRecord[]>();
  const impatience = new AbortController();
  const untilLeft = AbortSignal.any([signal, impatience.signal]);
  let isLate = false;
  const leaveLaggard = (): void => {
    if (isLate && (dispensable || replies.size > 0)) impatience.abort();
  };
  const timer = setTimeout(() => {
    isLate = true;
    leaveLaggard();
  }, settings.LITERATURE_PATIENCE_MS);

  await Promise.all(
    origins.map(async (origin) => {
      try {
        replies.set(origin, await literature[origin].search(search, untilLeft));
        leaveLaggard();
      } catch (err) {
        // Our own limiter's refusals are counted in the metrics, and would flood the log at the peak.
        const isBusy = err instanceof LiteratureError && err.code === "busy";
        if (!signal.aborted && !isBusy)
          logger.warn({ err, origin }, "A literature database gave no reply");
      }
    }),
  );
  clearTimeout(timer);
  signal.throwIfAborted();
  return replies;
}
