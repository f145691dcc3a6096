import { createScratchDatabase } from "@sustento/db/testing";
import { startDevStack, type DevStackOptions } from "@sustento/dev-server/stack";
import { signInOverHttp } from "./api-client";

/** The whole backend on a database of its own, which `stop` drops. */
export async function startTestStack(options: Partial<DevStackOptions> = {}) {
  const database = await createScratchDatabase();
  const stack = await startDevStack({
    ...options,
    environment: {
      DATABASE_URL: database.url,
      HOST: "127.0.0.1",
      LOG_LEVEL: "error",
      ...options.environment,
    },
  });
  const { db } = stack.services;
  const sql = async (text: string, values?: unknown[]) =>
    (await db.$client.query(text, values)).rows;
  return {
    ...stack,
    db,
    sql,
    /** Signs in through the API alone. */
    newUser: signInOverHttp.bind(null, stack),
    async reset() {
      stack.reset();
      // Every test calls from one address.
      await sql("delete from rate_limits");
    },
    async stop() {
      await stack.stop();
      await database.drop();
    },
  };
}

export type TestStack = Awaited<ReturnType<typeof startTestStack>>;
