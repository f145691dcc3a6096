import { devices, formerInviteeDevices, referrals, type Transaction } from "@sustento/db";
import { and, eq, isNotNull, lte, ne, or } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";

const othersDevices = alias(devices, "others_devices");
const othersReferrals = alias(referrals, "others_referrals");

/** Whether the invitee has signed in on a phone of their inviter's, or of an earlier invitee's. */
export async function sharesDevice(tx: Transaction, inviteeId: string): Promise<boolean> {
  const shared = await tx
    .select({ deviceHash: devices.deviceHash })
    .from(referrals)
    .innerJoin(devices, eq(devices.userId, referrals.inviteeId))
    .leftJoin(
      othersDevices,
      and(eq(othersDevices.deviceHash, devices.deviceHash), ne(othersDevices.userId, inviteeId)),
    )
    .leftJoin(othersReferrals, eq(othersReferrals.inviteeId, othersDevices.userId))
    .leftJoin(formerInviteeDevices, eq(formerInviteeDevices.deviceHash, devices.deviceHash))
    .where(
      and(
        eq(referrals.inviteeId, inviteeId),
        or(
          eq(othersDevices.userId, referrals.inviterId),
          lte(othersReferrals.createdAt, referrals.createdAt),
          isNotNull(formerInviteeDevices.deviceHash),
        ),
      ),
    )
    .limit(1);
  return shared.length > 0;
}
