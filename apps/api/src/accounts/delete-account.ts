import { users, type Transaction } from "@sustento/db";
import { eq } from "drizzle-orm";
import { leavePurchases } from "../billing/former-owner";
import { after } from "../lib/durations";
import { cancelRunningQuery } from "../queries/remove";
import { forgetInvitee } from "../referrals/forget-invitee";
import type { Foundation, Services } from "../services";
import { redeemCode } from "./codes/redeem-code";
import { sendCode } from "./codes/send-code";
import { leaveAddress, REMEMBERED_MS } from "./former-addresses";
import { queueRevocations } from "./platform/grants";
import { findUserByAddress, lockAddressAndUser } from "./users";

async function erase(tx: Transaction, foundation: Foundation, userId: string): Promise<void> {
  const user = await lockAddressAndUser(tx, foundation.settings, userId);
  await cancelRunningQuery(tx, userId);
  await leaveAddress(tx, foundation, user);
  await leavePurchases(tx, userId);
  await forgetInvitee(tx, userId, after(foundation.clock.now(), REMEMBERED_MS));
  await queueRevocations(tx, userId);
  await tx.delete(users).where(eq(users.id, userId));
}

export function deleteAccount(foundation: Foundation, userId: string): Promise<void> {
  return foundation.db.transaction((tx) => erase(tx, foundation, userId));
}

interface WithoutTheApp {
  email: string;
  clientAddress: string;
}

export async function sendDeletionCode(services: Services, request: WithoutTheApp): Promise<void> {
  await sendCode(services, { ...request, purpose: "delete_account" });
}

export function deleteAccountByCode(
  foundation: Foundation,
  request: WithoutTheApp & { code: string },
): Promise<"deleted" | "no_account"> {
  return redeemCode(foundation, { ...request, purpose: "delete_account" }, async (tx, proven) => {
    const user = await findUserByAddress(tx, proven);
    if (!user) return "no_account";
    await erase(tx, foundation, user.id);
    return "deleted";
  });
}
