import { platformIdentities, users, type Transaction } from "@sustento/db";
import type { IdentityProvider } from "@sustento/shared";
import { and, eq, inArray, sql } from "drizzle-orm";
import type { Foundation } from "../../services";
import { canonicalAddress } from "../addresses";
import type { User } from "../users";
import { seal, unseal } from "./seal";

const TICKET_LASTS_SECONDS = 30 * 60;

export interface PlatformLink {
  provider: IdentityProvider;
  subject: string;
  sealedGrant?: string;
}

export async function lockLinkedUser(
  tx: Transaction,
  { provider, subject }: PlatformLink,
): Promise<User | undefined> {
  const owner = tx
    .select({ id: platformIdentities.userId })
    .from(platformIdentities)
    .where(and(eq(platformIdentities.provider, provider), eq(platformIdentities.subject, subject)));
  const [user] = await tx.select().from(users).where(inArray(users.id, owner)).for("no key update");
  return user;
}

/** An identity that already has an account stays with it; only its grant is renewed. */
export async function saveLink(tx: Transaction, userId: string, link: PlatformLink): Promise<void> {
  await tx
    .insert(platformIdentities)
    .values({ ...link, userId })
    .onConflictDoUpdate({
      target: [platformIdentities.provider, platformIdentities.subject],
      set: { sealedGrant: link.sealedGrant ?? sql`${platformIdentities.sealedGrant}` },
    });
}

/** Carries a verified identity on the phone while its owner proves the address with our code. */
export function issueLinkTicket(
  foundation: Foundation,
  link: PlatformLink,
  email: string,
): Promise<string> {
  const exp = Math.floor(foundation.clock.now().getTime() / 1000) + TICKET_LASTS_SECONDS;
  return seal(foundation, "link-ticket", { link, address: canonicalAddress(email), exp });
}

/** A stale ticket, or one for another address, links nothing and blocks no sign-in. */
export async function redeemLinkTicket(
  tx: Transaction,
  foundation: Foundation,
  user: User,
  sealed: string,
): Promise<void> {
  const ticket = await unseal<{ link: PlatformLink; address: string }>(
    foundation,
    "link-ticket",
    sealed,
  ).catch(() => undefined);
  if (ticket?.address === user.canonicalEmail) await saveLink(tx, user.id, ticket.link);
}
