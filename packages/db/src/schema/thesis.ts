import { CITATION_STYLES, SERVER_REFUSALS, type Paper } from "@sustento/shared";
import { sql } from "drizzle-orm";
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { owned } from "./accounts";
import { instant } from "./columns";
import { watchKey } from "./literature";

export const thesisCollections = pgTable(
  "thesis_collections",
  {
    id: uuid().primaryKey(),
    ...owned,
    name: text().notNull(),
    style: text({ enum: CITATION_STYLES }).notNull(),
    /** The manual order. Kept here, a move writes one row instead of hundreds. */
    referenceIds: uuid().array().notNull().default([]),
    /** An emptied row stays, to tell other phones and to absorb their late edits. */
    deleted: boolean().notNull().default(false),
    revision: integer().notNull(),
    createdAt: instant().notNull().defaultNow(),
  },
  (table) => [index().on(table.userId, table.revision)],
);

export const thesisReferences = pgTable(
  "thesis_references",
  {
    id: uuid().notNull(),
    collectionId: uuid()
      .notNull()
      .references(() => thesisCollections.id, { onDelete: "cascade" }),
    /** Its own copy, so that it outlives the query it came from. */
    paper: jsonb().$type<Paper>().notNull(),
    watchKey: watchKey(),
    bytes: integer().generatedAlwaysAs(sql`octet_length(paper::text)`),
    revision: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.collectionId, table.id] }),
    index().on(table.collectionId, table.revision),
    index().on(table.watchKey),
  ],
);

/** Every operation already decided, so that one sent again changes nothing and gets the same reply. */
export const thesisOperations = pgTable(
  "thesis_operations",
  {
    ...owned,
    collectionId: uuid().notNull(),
    id: uuid().notNull(),
    refusal: text({ enum: SERVER_REFUSALS }),
  },
  (table) => [primaryKey({ columns: [table.userId, table.collectionId, table.id] })],
);
