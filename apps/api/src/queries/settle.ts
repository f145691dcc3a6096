import { queries } from "@sustento/db";
import type { Failure } from "@sustento/shared";
import { sql } from "drizzle-orm";
import type { Findings } from "../answering/find-sources";
import { nextRevision } from "../history/revisions";
import { wake } from "../lib/wakeups";
import { settleCharge, type ChargeOutcome } from "../quota/charges";
import { noteAnsweredQuery } from "../referrals/qualify";
import type { Runtime } from "../services";
import type { QueryRow } from "./load";
import { progressTopic, stillRunning } from "./running";

export type SearchNotes = Pick<Findings, "searchTerms" | "restatement" | "unavailableOrigins">;

export type Ending =
  | { status: "answered" | "no_sources"; droppedSentences: number }
  | ({ status: "no_sources" } & SearchNotes)
  | { status: "failed"; failure: Failure };

// A broken draft is withdrawn whole: the missing part may have been the caveat.
const WITHDRAWN = {
  sentences: [],
  withdrawnSentences: sql`jsonb_array_length(${queries.sentences})`,
};

function chargeOutcome(query: Pick<QueryRow, "status" | "unavailableOrigins">): ChargeOutcome {
  if (query.status === "answered") return "charged";
  return query.status === "failed" || query.unavailableOrigins.length > 0 ? "our_failure" : "empty";
}

/** Ends a running query and charges or refunds it. Of several attempts, only the first counts. */
export async function settleQuery(
  { db, metrics, logger }: Runtime,
  { id, userId }: Pick<QueryRow, "id" | "userId">,
  ending: Ending,
): Promise<void> {
  const settled = await db.transaction(async (tx) => {
    const revision = await nextRevision(tx, userId);
    if (revision === null) return false;
    const [query] = await tx
      .update(queries)
      .set({
        ...ending,
        ...(ending.status === "failed" && WITHDRAWN),
        earlierQuestion: null,
        revision,
      })
      .where(stillRunning(id))
      .returning({
        status: queries.status,
        unavailableOrigins: queries.unavailableOrigins,
        woken: wake(progressTopic(id)),
      });
    if (!query) return false;
    await settleCharge(tx, id, chargeOutcome(query));
    if (query.status === "answered") await noteAnsweredQuery(tx, userId);
    return true;
  });
  if (!settled) return;
  const outcome = ending.status === "failed" ? ending.failure : ending.status;
  metrics.outcomes.inc({ outcome });
  logger.info({ queryId: id, outcome }, "query ended");
}
