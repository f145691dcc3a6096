import { users, type Executor, type Transaction } from "@sustento/db";
import { isStudentAddress } from "@sustento/shared";
import { eq, type SQL } from "drizzle-orm";
import { unauthorized } from "../lib/api-error";
import type { Settings } from "../settings";
import { canonicalAddress, hashAddress, lockAddress } from "./addresses";

export type User = typeof users.$inferSelect;

/** All that a user's row derives from their address. */
export function addressColumns(email: string): Pick<User, "email" | "canonicalEmail" | "student"> {
  return { email, canonicalEmail: canonicalAddress(email), student: isStudentAddress(email) };
}

export async function readUser(db: Executor, userId: string): Promise<User> {
  const [user] = await db.select().from(users).where(eq(users.id, userId));
  if (!user) throw unauthorized();
  return user;
}

export async function lockUser(tx: Transaction, userId: string): Promise<User> {
  const [user] = await tx.select().from(users).where(eq(users.id, userId)).for("no key update");
  if (!user) throw unauthorized();
  return user;
}

/** For giving an address up. It takes the two locks in the order that a sign-in does. */
export async function lockAddressAndUser(
  tx: Transaction,
  settings: Settings,
  userId: string,
): Promise<User> {
  await lockAddress(tx, hashAddress(settings, (await readUser(tx, userId)).email));
  return lockUser(tx, userId);
}

function holds(email: string): SQL {
  return eq(users.canonicalEmail, canonicalAddress(email));
}

/** Locks the row that it finds. */
export async function findUserByAddress(tx: Transaction, email: string): Promise<User | undefined> {
  const [user] = await tx.select().from(users).where(holds(email)).for("no key update");
  return user;
}

/** The address as its account proved it, if it has one. */
export async function provenSpelling(db: Executor, email: string): Promise<string | undefined> {
  const [user] = await db.select({ email: users.email }).from(users).where(holds(email));
  return user?.email;
}
