import { boolean, index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "./columns";

/** Whatever belongs to a user cascades from this row, so that deleting it erases them. */
export const users = pgTable("users", {
  id: uuid().primaryKey().defaultRandom(),
  /** Always a proven address. */
  email: text().notNull(),
  canonicalEmail: text().notNull().unique(),
  student: boolean().notNull(),
  referralCode: text().notNull().unique(),
  /** Counts changes to what phones keep a copy of. */
  revision: integer().notNull().default(0),
  createdAt: instant().notNull().defaultNow(),
});

export const sessions = pgTable(
  "sessions",
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.expiresAt)],
);
