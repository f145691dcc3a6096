import {
  QUERY_STATUSES,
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
import { users } from "./accounts";
import { instant } from "./columns";

export const queries = pgTable(
  "queries",
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    question: text().notNull(),
    restatement: text(),
    followUpOf: uuid(),
    filters: jsonb().$type<Filters>().notNull().default({}),
    thesisMode: boolean().notNull().default(false),
    status: text({ enum: QUERY_STATUSES }).notNull().default("searching"),
    failure: text().$type<Failure>(),
    searchTerms: jsonb().$type<string[][]>().notNull().default([]),
    unavailableOrigins: jsonb().$type<Origin[]>().notNull().default([]),
    sentences: jsonb().$type<Sentence[]>().notNull().default([]),
    droppedSentences: integer().notNull().default(0),
    revision: integer().notNull(),
    createdAt: instant().notNull().defaultNow(),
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
  },
  (table) => [unique("one_source_per_number").on(table.queryId, table.number)],
);
