import { sql } from "drizzle-orm";
import { index, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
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
    createdAt: instant().notNull().defaultNow(),
    qualifiedAt: instant(),
  },
  (table) => [
    index().on(table.inviterId, table.status),
    uniqueIndex("no_mutual_invites")
      .on(sql`least(inviter_id, invitee_id)`, sql`greatest(inviter_id, invitee_id)`)
      .where(sql`invitee_id is not null`),
  ],
);

/** The phones of invitees who deleted their accounts: each phone is invited once. */
export const formerInviteeDevices = pgTable("former_invitee_devices", {
  deviceHash: text().primaryKey(),
  expiresAt: instant().notNull(),
});
