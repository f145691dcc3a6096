import { users } from "@sustento/db";
import { eq } from "drizzle-orm";
import { t } from "../i18n";
import { ApiError } from "../lib/api-error";
import { spend } from "../lib/rate-limit";
import { composeLetter } from "../mail/letter";
import { reviewInvite } from "../referrals/qualify";
import type { Services } from "../services";
import { canonicalAddress, maskAddress } from "./addresses";
import { redeemCode } from "./codes/redeem-code";
import { sendCode } from "./codes/send-code";
import { inheritAddress, leaveAddress } from "./former-addresses";
import { addressColumns, findUserByAddress, lockAddressAndUser, readUser } from "./users";

const CHANGE_CODES = { name: "change-email", points: 10, seconds: 3600 };

interface Move {
  userId: string;
  email: string;
  clientAddress: string;
}

/** That the address is taken is said only to whoever proves it. */
export async function sendChangeCode(services: Services, move: Move): ReturnType<typeof sendCode> {
  const user = await readUser(services.db, move.userId);
  if (canonicalAddress(move.email) === user.canonicalEmail)
    throw new ApiError(409, "email_unchanged", t("accounts:errors.email_unchanged"));
  await spend(services, CHANGE_CODES, user.id);
  return sendCode(services, { ...move, purpose: "change_email" });
}

// The old mailbox may be gone, which is often why people move.
async function tellOldAddress(services: Services, to: string, newEmail: string): Promise<void> {
  const letter = await composeLetter(services.settings, {
    to,
    subject: t("accounts:mail.changed.subject"),
    heading: t("accounts:mail.changed.heading"),
    lead: t("accounts:mail.changed.lead", { email: maskAddress(newEmail) }),
    notes: [t("accounts:mail.changed.note")],
  });
  await services.mailer
    .send(letter)
    .catch((err: unknown) => services.logger.warn({ err }, "old address not told of the change"));
}

export async function changeEmail(
  services: Services,
  move: Move & { code: string },
): Promise<void> {
  const guess = { ...move, purpose: "change_email" } as const;
  const oldEmail = await redeemCode(services, guess, async (tx, email) => {
    if (await findUserByAddress(tx, email))
      throw new ApiError(409, "email_taken", t("accounts:errors.email_taken"));
    const user = await lockAddressAndUser(tx, services.settings, move.userId);
    await leaveAddress(tx, services, user);
    const address = addressColumns(email);
    await tx.update(users).set(address).where(eq(users.id, user.id));
    await inheritAddress(tx, services, { ...user, ...address });
    await reviewInvite(tx, user.id);
    return user.email;
  });
  await tellOldAddress(services, oldEmail, move.email);
}
