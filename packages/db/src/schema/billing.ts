import {
  boolean,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { users } from "./accounts";
import { instant } from "./columns";

/**
 * A store subscription. It gives Pro while it is active and has not expired. It outlives its
 * owner, so that a refund is still known when someone restores it.
 */
export const entitlements = pgTable(
  "entitlements",
  {
    store: text().notNull(),
    /** Apple's original transaction id, or Google's purchase token. */
    purchaseId: text().notNull(),
    userId: uuid().references(() => users.id, { onDelete: "set null" }),
    productId: text().notNull(),
    active: boolean().notNull(),
    /** The end of the paid or grace period, plus a margin while a renewal may still be reported. */
    expiresAt: instant().notNull(),
    /** Made by a store's tester or reviewer, with no money. */
    sandbox: boolean().notNull().default(false),
    /** Another purchase took its place, so it can never be active again. */
    replaced: boolean().notNull().default(false),
    /** These two order the store's statements: first by billing period, then by when each was made. */
    periodStartedAt: instant(),
    statedAt: instant(),
    nextCheckAt: instant(),
    /** The month in which a deleted owner spent `leftUsed` queries; cleared when it ends. */
    leftPeriodStart: date(),
    leftUsed: integer().notNull().default(0),
  },
  (table) => [
    primaryKey({ columns: [table.store, table.purchaseId] }),
    index().on(table.userId),
    index().on(table.nextCheckAt),
  ],
);
