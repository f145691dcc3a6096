import { consents, devices, users, type Transaction } from "@sustento/db";
import { isStudentAddress, type Admission, type Arrival } from "@sustento/shared";
import { eq } from "drizzle-orm";
import { keyedHash } from "../lib/keyed-hash";
import { acceptInvite } from "../referrals/accept-invite";
import { newReferralCode } from "../referrals/referral-codes";
import type { Foundation } from "../services";
import { CONSENT_VERSION } from "./consent";
import { inheritAddress } from "./former-addresses";
import { openSignIn } from "./sessions";
import { addressColumns, type User } from "./users";

/** For a proven address that has no account. Hold the address's lock. */
export async function register(
  tx: Transaction,
  foundation: Foundation,
  email: string,
): Promise<User> {
  const [user] = await tx
    .insert(users)
    .values({ ...addressColumns(email), referralCode: newReferralCode() })
    .onConflictDoNothing({ target: users.referralCode })
    .returning();
  return user ? inheritAddress(tx, foundation, user) : register(tx, foundation, email);
}

/** How every sign-in ends, once we know who it is. */
export async function admit(
  tx: Transaction,
  { settings, clock }: Foundation,
  user: User,
  { deviceId, referralCode }: Arrival,
): Promise<Admission> {
  const userId = user.id;
  await tx
    .update(users)
    .set({ student: isStudentAddress(user.email) })
    .where(eq(users.id, userId));
  await tx.insert(consents).values({ userId, version: CONSENT_VERSION }).onConflictDoNothing();
  await tx
    .insert(devices)
    .values({ userId, deviceHash: keyedHash(settings, "device", deviceId) })
    .onConflictDoNothing();
  const invite = referralCode?.trim() ? await acceptInvite(tx, user, referralCode) : null;
  return { token: await openSignIn({ db: tx, clock }, userId), userId, invite };
}
