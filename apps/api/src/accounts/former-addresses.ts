import { emailCodes, formerAddresses, users, type Transaction } from "@sustento/db";
import { and, eq, gt } from "drizzle-orm";
import { after, DAY_MS } from "../lib/durations";
import { takeOverUsage, usageToLeave } from "../quota/left-usage";
import type { Foundation } from "../services";
import { hashAddress } from "./addresses";
import type { User } from "./users";

/** How long the hashes that stop repeated invites outlive an account. */
export const REMEMBERED_MS = 365 * DAY_MS;

/** Notes the user's address as left behind, with this month's usage on it and on their earlier ones. */
export async function leaveAddress(
  tx: Transaction,
  { settings, clock }: Foundation,
  user: User,
): Promise<void> {
  const addressHash = hashAddress(settings, user.email);
  const usage = await usageToLeave(tx, user.id);
  const note = { ...usage, userId: user.id, expiresAt: after(clock.now(), REMEMBERED_MS) };
  await tx.update(formerAddresses).set(usage).where(eq(formerAddresses.userId, user.id));
  await tx
    .insert(formerAddresses)
    .values({ addressHash, ...note })
    .onConflictDoUpdate({ target: formerAddresses.addressHash, set: note });
  await tx.delete(emailCodes).where(eq(emailCodes.addressHash, addressHash));
}

/** Gives a user who takes an address whatever an earlier account left on it. */
export async function inheritAddress(
  tx: Transaction,
  { settings, clock }: Foundation,
  user: User,
): Promise<User> {
  const addressHash = hashAddress(settings, user.email);
  // Until now, codes went to whichever spelling was typed, which may be someone else's mailbox.
  await tx.delete(emailCodes).where(eq(emailCodes.addressHash, addressHash));

  const [former] = await tx
    .select()
    .from(formerAddresses)
    .where(
      and(eq(formerAddresses.addressHash, addressHash), gt(formerAddresses.expiresAt, clock.now())),
    );
  if (!former || former.userId === user.id) return user;

  await takeOverUsage(tx, user.id, former);
  await tx.update(users).set({ cameBack: true }).where(eq(users.id, user.id));
  return { ...user, cameBack: true };
}
