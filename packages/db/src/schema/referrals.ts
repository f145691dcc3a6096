import { index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { users } from "./accounts";
import { instant } from "./columns";

export const referrals = pgTable(
  "referrals",
  {
    id: uuid().primaryKey().defaultRandom(),
    inviterId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    /** The inviter keeps the bonus when the invitee leaves. */
    inviteeId: uuid()
      .unique()
      .references(() => users.id, { onDelete: "set null" }),
    status: text({ enum: ["pending", "qualified", "rejected"] }).notNull(),
    qualifiedAt: instant(),
  },
  (table) => [index().on(table.inviterId, table.status)],
);
