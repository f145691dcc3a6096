import { devices, formerInviteeDevices, referrals, type Transaction } from "@sustento/db";
import { and, eq, ne } from "drizzle-orm";

/** Before an invitee is deleted: the inviter keeps a bonus already earned, and we the phones' hashes. */
export async function forgetInvitee(
  tx: Transaction,
  userId: string,
  expiresAt: Date,
): Promise<void> {
  const phones = await tx
    .select({ deviceHash: devices.deviceHash })
    .from(devices)
    .innerJoin(referrals, eq(referrals.inviteeId, devices.userId))
    .where(eq(devices.userId, userId));
  if (phones.length > 0)
    await tx
      .insert(formerInviteeDevices)
      .values(phones.map((phone) => ({ ...phone, expiresAt })))
      .onConflictDoUpdate({ target: formerInviteeDevices.deviceHash, set: { expiresAt } });
  await tx
    .delete(referrals)
    .where(and(eq(referrals.inviteeId, userId), ne(referrals.status, "qualified")));
}
