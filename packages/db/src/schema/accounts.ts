import { IDENTITY_PROVIDERS } from "@sustento/shared";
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
import { instant } from "./columns";

/** Whatever belongs to a user cascades from this row, so that deleting it erases them. */
export const users = pgTable("users", {
  id: uuid().primaryKey().defaultRandom(),
  /** Always a proven address. */
  email: text().notNull(),
  canonicalEmail: text().notNull().unique(),
  student: boolean().notNull(),
  referralCode: text().notNull().unique(),
  /** Stays true when the answer is deleted. */
  everAnswered: boolean().notNull().default(false),
  /** One of this account's addresses belonged to another, so inviting it earns nothing. */
  cameBack: boolean().notNull().default(false),
  /** Counts changes to what phones keep a copy of. */
  revision: integer().notNull().default(0),
  createdAt: instant().notNull().defaultNow(),
});

/** The column of a row that is erased with its user. */
export const owned = {
  userId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: "cascade" }),
};

export const sessions = pgTable(
  "sessions",
  { tokenHash: text().primaryKey(), ...owned, expiresAt: instant().notNull() },
  (table) => [index().on(table.userId), index().on(table.expiresAt)],
);

/** When the user first accepted each version of the terms and the privacy policy. */
export const consents = pgTable(
  "consents",
  { ...owned, version: text().notNull(), acceptedAt: instant().notNull().defaultNow() },
  (table) => [primaryKey({ columns: [table.userId, table.version] })],
);

export const devices = pgTable("devices", { ...owned, deviceHash: text().notNull() }, (table) => [
  primaryKey({ columns: [table.userId, table.deviceHash] }),
  index().on(table.deviceHash),
]);

export const platformIdentities = pgTable(
  "platform_identities",
  {
    provider: text({ enum: IDENTITY_PROVIDERS }).notNull(),
    subject: text().notNull(),
    ...owned,
    /** Apple's refresh token, encrypted. It is kept only to be revoked. */
    sealedGrant: text(),
    createdAt: instant().notNull().defaultNow(),
  },
  (table) => [primaryKey({ columns: [table.provider, table.subject] }), index().on(table.userId)],
);

export const signInNonces = pgTable("sign_in_nonces", {
  nonce: text().primaryKey(),
  expiresAt: instant().notNull(),
});

export const emailCodes = pgTable(
  "email_codes",
  {
    id: uuid().primaryKey(),
    addressHash: text().notNull(),
    /** The very mailbox that the code proves. */
    recipient: text().notNull(),
    purpose: text({ enum: ["sign_in", "change_email", "delete_account"] }).notNull(),
    /** For a change of address: the only account that can use the code. */
    userId: uuid().references(() => users.id, { onDelete: "cascade" }),
    codeHash: text().notNull(),
    misses: integer().notNull().default(0),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.addressHash), index().on(table.userId)],
);

/** A day of mails and wrong guesses per address, for their limits. */
export const codeEvents = pgTable(
  "code_events",
  {
    id: uuid().primaryKey().defaultRandom(),
    addressHash: text().notNull(),
    kind: text({ enum: ["sent", "missed"] }).notNull(),
    at: instant().notNull(),
  },
  (table) => [index().on(table.addressHash)],
);

/** What outlives an address's account, so that starting afresh gains nothing. */
export const formerAddresses = pgTable(
  "former_addresses",
  {
    addressHash: text().primaryKey(),
    /** The account that moved to another address, while it exists. */
    userId: uuid().references(() => users.id, { onDelete: "set null" }),
    /** The month in which `used` queries were spent; cleared when it ends. */
    periodStart: date(),
    used: integer().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);
