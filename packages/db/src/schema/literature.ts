import { sql, type HasGenerated } from "drizzle-orm";
import { boolean, integer, pgTable, text, type PgTextBuilderInitial } from "drizzle-orm/pg-core";
import { instant } from "./columns";

/** When a provider's latest requests start, newest first, shared by every process. */
export const providerTurns = pgTable("provider_turns", {
  provider: text().primaryKey(),
  starts: instant().array().notNull(),
});

/** Holds one row while a round of the retraction watch is under way. */
export const retractionRound = pgTable("retraction_round", {
  underWay: boolean().primaryKey().default(true),
  checkedUpTo: text().notNull(),
  /** Of the batch that comes next. */
  failures: integer().notNull().default(0),
});

type WatchKey = HasGenerated<PgTextBuilderInitial<"", [string, ...string[]]>, { type: "always" }>;

/** For a table with a `paper`: the identifier by which the retraction watch finds every copy. */
export function watchKey(): WatchKey {
  return text().generatedAlwaysAs(
    sql`left(coalesce('pmid:' || (paper->>'pmid'), 'pmcid:' || (paper->>'pmcid'), 'doi:' || lower(paper->>'doi')), 300)`,
  );
}
