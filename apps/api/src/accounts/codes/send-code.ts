import { randomInt, randomUUID } from "node:crypto";
import { codeEvents, emailCodes } from "@sustento/db";
import { EMAIL_CODE } from "@sustento/shared";
import { eq } from "drizzle-orm";
import { after, MINUTE_MS } from "../../lib/durations";
import { askToWait, spend } from "../../lib/rate-limit";
import type { Services } from "../../services";
import { hashAddress, lockAddress } from "../addresses";
import { spendFromNetwork } from "../network-limit";
import { lockUser, provenSpelling } from "../users";
import { codeMail } from "./code-mail";
import { hashCode, type CodeRequest } from "./code-request";
import { secondsUntilAllowed } from "./limits";

/** Does the same work, and replies the same, whether or not the address has an account. */
export async function sendCode(
  services: Services,
  { email, purpose, clientAddress, userId }: CodeRequest,
): Promise<{ resendAfterSeconds: number }> {
  const { db, settings, clock, mailer } = services;
  await spendFromNetwork(services, "send-code", clientAddress);

  const id = randomUUID();
  const code = String(randomInt(10 ** EMAIL_CODE.length)).padStart(EMAIL_CODE.length, "0");
  const addressHash = hashAddress(settings, email);

  const recipient = await db.transaction(async (tx) => {
    await lockAddress(tx, addressHash);
    if (userId) await lockUser(tx, userId);
    const now = clock.now();
    const wait = await secondsUntilAllowed(tx, addressHash, "sent", now);
    if (wait > 0) throw askToWait("too_many_codes", wait);
    // Where `ana+x@` is another person's mailbox, they must not receive Ana's code.
    const recipient = (await provenSpelling(tx, email)) ?? email;
    await tx.insert(codeEvents).values({ id, addressHash, kind: "sent", at: now });
    await tx.insert(emailCodes).values({
      id,
      addressHash,
      recipient,
      purpose,
      userId,
      codeHash: hashCode(settings, id, code),
      expiresAt: after(now, EMAIL_CODE.lastsMinutes * MINUTE_MS),
    });
    return recipient;
  });

  try {
    await spend(services, { name: "all-codes", points: settings.CODES_HOURLY, seconds: 3600 }, "");
    await mailer.send(await codeMail(settings, { recipient, purpose, code }));
  } catch (error) {
    // A mail that never left must not use up the address's turns.
    await db.delete(emailCodes).where(eq(emailCodes.id, id));
    await db.delete(codeEvents).where(eq(codeEvents.id, id));
    throw error;
  }
  return { resendAfterSeconds: EMAIL_CODE.resendAfterSeconds };
}
