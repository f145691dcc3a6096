import { retractionRound } from "@sustento/db";
import { eq } from "drizzle-orm";
import { LiteratureError } from "../literature/literature-error";
import type { Services } from "../services";
import { checkBatch, keysAfter } from "./check-batch";

const MAX_BATCHES_PER_RUN = 50;
const MAX_RUN_MS = 20_000;

/** A round that has not finished goes on from where it is. */
export async function startRound(services: Services): Promise<void> {
  await services.db.insert(retractionRound).values({ checkedUpTo: "" }).onConflictDoNothing();
  await continueRound(services);
}

/** False once there is nothing more for this run: the round ended, or another run got ahead. */
async function checkNextBatch(services: Services): Promise<boolean> {
  const { db } = services;
  const [round] = await db.select().from(retractionRound);
  if (!round) return false;
  const unmoved = eq(retractionRound.checkedUpTo, round.checkedUpTo);
  const keys = await keysAfter(db, round.checkedUpTo);
  const checkedUpTo = keys.at(-1);
  if (checkedUpTo === undefined) {
    await db.delete(retractionRound).where(unmoved);
    services.logger.info("retraction round finished");
    return false;
  }
  await checkBatch(services, keys);
  const moved = await db.update(retractionRound).set({ checkedUpTo }).where(unmoved).returning();
  return moved.length > 0;
}

/** The cursor moves only past checked papers, so the next run takes up a batch that failed. */
export async function continueRound(services: Services): Promise<void> {
  const deadline = services.clock.now().getTime() + MAX_RUN_MS;
  try {
    for (let batch = 0; batch < MAX_BATCHES_PER_RUN; batch++) {
      if (!(await checkNextBatch(services)) || services.clock.now().getTime() > deadline) return;
    }
  } catch (err) {
    const gaveWayToQuestions = err instanceof LiteratureError && err.code === "busy";
    if (!gaveWayToQuestions) services.logger.warn({ err }, "retraction check failed");
  }
}
