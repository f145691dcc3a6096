import { platformIdentities, type Transaction } from "@sustento/db";
import { IDENTITY_PROVIDERS, type IdentityProvider } from "@sustento/shared";
import { eq } from "drizzle-orm";
import { z } from "zod";
import { enqueue, type Job } from "../../jobs/job";
import type { Services } from "../../services";
import { seal, unseal } from "./seal";

// With the queue's back-off, about four days.
const REVOKE_ATTEMPTS = 25;

const payloadSchema = z.object({ provider: z.enum(IDENTITY_PROVIDERS), sealedGrant: z.string() });

/** A failure here blocks no sign-in: the next one brings another authorization code. */
export async function obtainSealedGrant(
  services: Services,
  provider: IdentityProvider,
  authorizationCode: string | undefined,
): Promise<string | undefined> {
  const grants = services.identities[provider]?.grants;
  if (!grants || !authorizationCode) return undefined;
  try {
    return await seal(services, "grant", { grant: await grants.redeem(authorizationCode) });
  } catch (err) {
    services.logger.warn({ err, provider }, "authorization code not redeemed");
    return undefined;
  }
}

export const revokeGrantJob: Job = {
  name: "revoke-grant",
  async run(services, payload) {
    const { provider, sealedGrant } = payloadSchema.parse(payload);
    const grants = services.identities[provider]?.grants;
    if (!grants) throw new Error(`Sign-in with ${provider} is not configured`);
    const { grant } = await unseal<{ grant: string }>(services, "grant", sealedGrant);
    await grants.revoke(grant);
  },
};

export async function queueRevocations(tx: Transaction, userId: string): Promise<void> {
  const linked = await tx
    .select()
    .from(platformIdentities)
    .where(eq(platformIdentities.userId, userId));
  for (const { provider, sealedGrant } of linked) {
    if (sealedGrant)
      await enqueue(tx, revokeGrantJob.name, { provider, sealedGrant }, REVOKE_ATTEMPTS);
  }
}
