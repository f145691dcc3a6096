import {
  QUERY_STATUSES,
  REPORT_REASONS,
  type Failure,
  type Filters,
  type Origin,
  type Paper,
  type Sentence,
} from "@sustento/shared";
import { sql } from "drizzle-orm";
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  unique,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { owned } from "./accounts";
import { instant } from "./columns";
import { watchKey } from "./literature";

export const queries = pgTable(
  "queries",
  {
    id: uuid().primaryKey(),
    ...owned,
    question: text().notNull(),
    restatement: text(),
    /** No foreign key: a follow-up stays as it is when the earlier query is deleted. */
    followUpOf: uuid(),
    /** A follow-up's context, kept only while it runs. */
    earlierQuestion: text(),
    filters: jsonb().$type<Filters>().notNull().default({}),
    thesisMode: boolean().notNull().default(false),
    status: text({ enum: QUERY_STATUSES }).notNull().default("searching"),
    failure: text().$type<Failure>(),
    searchTerms: jsonb().$type<string[][]>().notNull().default([]),
    unavailableOrigins: jsonb().$type<Origin[]>().notNull().default([]),
    sentences: jsonb().$type<Sentence[]>().notNull().default([]),
    droppedSentences: integer().notNull().default(0),
    /** How many sentences had been streamed when the draft failed. */
    withdrawnSentences: integer().notNull().default(0),
    revision: integer().notNull(),
    createdAt: instant().notNull().defaultNow(),
    /** Null while it waits in the queue. */
    startedAt: instant(),
    heartbeatAt: instant().notNull().defaultNow(),
  },
  (table) => [
    uniqueIndex("one_running_query_per_user")
      .on(table.userId)
      .where(sql`status in ('searching', 'drafting')`),
    index().on(table.userId, table.revision),
  ],
);

export const sources = pgTable(
  "sources",
  {
    id: uuid().primaryKey().defaultRandom(),
    queryId: uuid()
      .notNull()
      .references(() => queries.id, { onDelete: "cascade" }),
    number: integer().notNull(),
    paper: jsonb().$type<Paper>().notNull(),
    watchKey: watchKey(),
  },
  (table) => [
    unique("one_source_per_number").on(table.queryId, table.number),
    index().on(table.watchKey),
  ],
);

/** Tells the user's other phones what to forget. */
export const deletedQueries = pgTable(
  "deleted_queries",
  {
    id: uuid().primaryKey(),
    ...owned,
    revision: integer().notNull(),
  },
  (table) => [index().on(table.userId, table.revision)],
);

export const answerReports = pgTable(
  "answer_reports",
  {
    id: uuid().primaryKey().defaultRandom(),
    ...owned,
    queryId: uuid().notNull(),
    reason: text({ enum: REPORT_REASONS }).notNull(),
    comment: text().notNull(),
    /** A copy kept until it is mailed, since people delete an answer right after reporting it. */
    unmailedAnswer: text(),
    createdAt: instant().notNull().defaultNow(),
  },
  (table) => [index().on(table.userId)],
);
