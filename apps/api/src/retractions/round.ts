import { retractionRound } from "@sustento/db";
import { eq } from "drizzle-orm";
import { LiteratureError } from "../literature/literature-error";
import type { Services } from "../services";
import { checkBatch, keysAfter } from "./check-batch";

const MAX_BATCHES_PER_RUN = 50;
const MAX_RUN_MS = 20_000;
/** Then it waits for the next round, or one record that a database chokes on would end the watch. */
const TRIES_PER_BATCH = 5;

/** A round that has not finished goes on from where it is. */
export async function startRound(services: Services): Promise<void> {
  await services.db.insert(retractionRound).values({ checkedUpTo: "" }).onConflictDoNothing();
  await continueRound(services);
}

/** False once this run should stop: the round ended, the batch must wait, or another run got ahead. */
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
  try {
    await checkBatch(services, keys);
  } catch (err) {
    const gaveWayToQuestions = err instanceof LiteratureError && err.code === "busy";
    if (gaveWayToQuestions) return false;
    const failures = round.failures + 1;
    services.logger.warn({ err, failures }, "retraction check failed");
    if (failures < TRIES_PER_BATCH) {
      await db.update(retractionRound).set({ failures }).where(unmoved);
      return false;
    }
  }
  const moved = await db
    .update(retractionRound)
    .set({ checkedUpTo, failures: 0 })
    .where(unmoved)
    .returning();
  return moved.length > 0;
}

export async function continueRound(services: Services): Promise<void> {
  const deadline = services.clock.now().getTime() + MAX_RUN_MS;
  for (let batch = 0; batch < MAX_BATCHES_PER_RUN; batch++) {
    if (!(await checkNextBatch(services)) || services.clock.now().getTime() > deadline) return;
  }
}
