import { boolean, index, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { users } from "./accounts";
import { instant } from "./columns";

/** A store subscription. It gives Pro while it is active and has not expired. */
export const entitlements = pgTable(
  "entitlements",
  {
    store: text().notNull(),
    purchaseId: text().notNull(),
    userId: uuid().references(() => users.id, { onDelete: "set null" }),
    productId: text().notNull(),
    active: boolean().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.store, table.purchaseId] }), index().on(table.userId)],
);
