import { users, type Executor } from "@sustento/db";
import { REFERRAL_CODE_LENGTH, referralCodeSchema } from "@sustento/shared";
import { eq } from "drizzle-orm";
import { customAlphabet } from "nanoid";

/** Codes get read aloud and copied by hand, so none holds 0, O, 1, I or L. */
export const newReferralCode = customAlphabet(
  "23456789ABCDEFGHJKMNPQRSTUVWXYZ",
  REFERRAL_CODE_LENGTH,
);

/** The owner of a code, however it was typed. They cannot be deleted until the transaction ends. */
export async function findInviterId(db: Executor, typedCode: string): Promise<string | undefined> {
  const { data: code } = referralCodeSchema.safeParse(typedCode);
  if (!code) return undefined;
  const [inviter] = await db
    .select({ id: users.id })
    .from(users)
    .where(eq(users.referralCode, code))
    .for("key share");
  return inviter?.id;
}
