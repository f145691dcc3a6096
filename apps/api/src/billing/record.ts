import { entitlements, users, type Transaction } from "@sustento/db";
import { and, eq, type SQL } from "drizzle-orm";
import { z } from "zod";
import { inheritPurchase } from "./former-owner";
import { givesPro, isOutdated, standingOf, type Entitlement } from "./standing";
import type { Statement } from "./store-verifier";

const KEY = [entitlements.store, entitlements.purchaseId];
const RETIRED = { active: false, replaced: true, nextCheckAt: null };

export function isPurchase(store: string, purchaseId: string): SQL | undefined {
  return and(eq(entitlements.store, store), eq(entitlements.purchaseId, purchaseId));
}

/** The id, if that account exists. Its row is then locked until the transaction ends. */
async function holdUser(tx: Transaction, id?: string | null): Promise<string | undefined> {
  const { data } = z.guid().safeParse(id);
  if (!data) return undefined;
  const [user] = await tx
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, data))
    .for("no key update");
  return user?.id;
}

interface Arrival {
  store: string;
  statement: Statement;
  now: Date;
  /** The user whose app sent the receipt. */
  reporterId?: string;
}

/** Merges a store's statement into what we hold, and settles who owns the purchase. */
export async function recordStatement(
  tx: Transaction,
  { store, statement, now, reporterId }: Arrival,
): Promise<Entitlement> {
  const { purchaseId, replaces } = statement;
  const [former] = replaces
    ? await tx.select().from(entitlements).where(isPurchase(store, replaces))
    : [];
  const buyer = await holdUser(tx, statement.buyerId);
  const heir = buyer ?? (await holdUser(tx, former?.userId)) ?? (await holdUser(tx, reporterId));

  const standing = standingOf(statement, now);
  const row = isPurchase(store, purchaseId);
  await tx
    .insert(entitlements)
    .values({ store, purchaseId, ...standing })
    .onConflictDoNothing();
  const [held] = await tx.select().from(entitlements).where(row).for("update");
  if (!held) throw new Error("An entitlement is never deleted");

  const stands = !held.replaced && !isOutdated(standing, held);
  // Apple reuses the id when a lapsed subscription is bought again, perhaps from another account.
  const userId = (stands ? buyer : undefined) ?? held.userId ?? heir ?? null;
  const changes = { ...(stands && standing), userId };
  await tx.update(entitlements).set(changes).where(row);
  const recorded = { ...held, ...changes };
  if (userId && !held.userId && givesPro(recorded, now)) await inheritPurchase(tx, userId, held);

  if (replaces && standing.active) {
    await tx
      .insert(entitlements)
      .values({ store, purchaseId: replaces, ...standing, ...RETIRED })
      .onConflictDoUpdate({ target: KEY, set: RETIRED });
  }
  return recorded;
}
