import { CITATION_STYLES, type Paper } from "@sustento/shared";
import { index, integer, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { users } from "./accounts";
import { instant } from "./columns";

export const thesisCollections = pgTable(
  "thesis_collections",
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    name: text().notNull(),
    style: text({ enum: CITATION_STYLES }).notNull(),
    revision: integer().notNull(),
    createdAt: instant().notNull().defaultNow(),
  },
  (table) => [index().on(table.userId, table.revision)],
);

export const thesisReferences = pgTable(
  "thesis_references",
  {
    id: uuid().primaryKey(),
    collectionId: uuid()
      .notNull()
      .references(() => thesisCollections.id, { onDelete: "cascade" }),
    position: integer().notNull(),
    /** Its own copy, so that it outlives the query it came from. */
    paper: jsonb().$type<Paper>().notNull(),
  },
  (table) => [index().on(table.collectionId)],
);
