import { queries } from "@sustento/db";
import { isRunning, type Query } from "@sustento/shared";
import { notFound } from "../lib/api-error";
import type { Runtime } from "../services";
import { releaseAbandonedQuery } from "./abandoned";
import { loadQueries, ownQuery } from "./load";

export async function readQuery(runtime: Runtime, userId: string, queryId: string): Promise<Query> {
  const [query] = await loadQueries(runtime.db, ownQuery(userId, queryId));
  if (!query) throw notFound();
  const released = isRunning(query.status) && (await releaseAbandonedQuery(runtime, userId));
  return released ? readQuery(runtime, userId, queryId) : query;
}

export async function requireOwnQuery(
  { db }: Runtime,
  userId: string,
  queryId: string,
): Promise<void> {
  if ((await db.$count(queries, ownQuery(userId, queryId))) === 0) throw notFound();
}
