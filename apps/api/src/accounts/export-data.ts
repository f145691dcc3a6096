import {
  answerLinks,
  answerReports,
  charges,
  consents,
  devices,
  emailCodes,
  entitlements,
  formerAddresses,
  platformIdentities,
  queries,
  quotaPeriods,
  referrals,
  sessions,
  thesisCollections,
  type Executor,
} from "@sustento/db";
import { and, eq, inArray } from "drizzle-orm";
import { spend } from "../lib/rate-limit";
import { loadQueries } from "../queries/load";
import type { Runtime } from "../services";
import { readCollection, WHOLE_PAPER } from "../thesis/collection-rows";
import { readAccount } from "./read-account";
import { readUser } from "./users";

const EXPORTS = { name: "export", points: 6, seconds: 3600 };
const QUERIES_PER_READ = 100;

/** Tables whose rows are given just as they are stored. */
const PLAIN_TABLES = {
  consents,
  devices,
  formerAddresses,
  monthlyUsage: quotaPeriods,
  charges,
  purchases: entitlements,
  reports: answerReports,
};

// Abstracts are their publishers' text, not the user's, and would make the file several times larger.
async function exportQueries(db: Executor, userId: string): Promise<object[]> {
  const owned = await db
    .select({ id: queries.id })
    .from(queries)
    .where(eq(queries.userId, userId))
    .orderBy(queries.revision);
  const exported = [];
  for (let start = 0; start < owned.length; start += QUERIES_PER_READ) {
    const ids = owned.slice(start, start + QUERIES_PER_READ).map(({ id }) => id);
    for (const whole of await loadQueries(db, inArray(queries.id, ids))) {
      const { sentences, sourceIds, sources, ...query } = whole;
      const cited = sources.map(({ number, title, journal, year, pmid, doi, url }) => ({
        number,
        title,
        journal,
        year,
        pmid,
        doi,
        url,
      }));
      exported.push({ ...query, sources: cited });
    }
  }
  return exported;
}

async function exportCollections(db: Executor, userId: string): Promise<object[]> {
  const live = and(eq(thesisCollections.userId, userId), eq(thesisCollections.deleted, false));
  const exported = [];
  for (const collection of await db.select().from(thesisCollections).where(live)) {
    const { references, ...outline } = await readCollection(db, collection, WHOLE_PAPER);
    const papers = references.map(({ paper }) => ({ ...paper, abstract: undefined }));
    exported.push({ ...outline, createdAt: collection.createdAt, references: papers });
  }
  return exported;
}

/** All that we hold about a user, less our own secrets and what identifies anyone else. */
export async function exportData(
  runtime: Runtime,
  userId: string,
): Promise<{ exportedAt: string }> {
  const { db, clock } = runtime;
  await spend(runtime, EXPORTS, userId);
  const data: Record<string, unknown> = {
    account: { ...(await readUser(db, userId)), ...(await readAccount(runtime, userId)) },
    queries: await exportQueries(db, userId),
    sharedLinks: await db
      .select({
        id: answerLinks.id,
        queryId: answerLinks.queryId,
        createdAt: answerLinks.createdAt,
      })
      .from(answerLinks)
      .innerJoin(queries, eq(queries.id, answerLinks.queryId))
      .where(eq(queries.userId, userId)),
    collections: await exportCollections(db, userId),
    invitesReceived: await db
      .select({ status: referrals.status, createdAt: referrals.createdAt })
      .from(referrals)
      .where(eq(referrals.inviteeId, userId)),
    pendingAddresses: await db
      .select({ email: emailCodes.recipient })
      .from(emailCodes)
      .where(eq(emailCodes.userId, userId)),
    signIns: await db
      .select({ expiresAt: sessions.expiresAt })
      .from(sessions)
      .where(eq(sessions.userId, userId)),
    platformIdentities: await db
      .select({ provider: platformIdentities.provider, subject: platformIdentities.subject })
      .from(platformIdentities)
      .where(eq(platformIdentities.userId, userId)),
  };
  for (const [name, table] of Object.entries(PLAIN_TABLES)) {
    data[name] = await db.select().from(table).where(eq(table.userId, userId));
  }
  return { exportedAt: clock.now().toISOString(), ...data };
}
