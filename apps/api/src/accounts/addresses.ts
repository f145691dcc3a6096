import type { Transaction } from "@sustento/db";
import { sql } from "drizzle-orm";
import { keyedHash } from "../lib/keyed-hash";
import type { Settings } from "../settings";

const GMAIL_DOMAINS = ["gmail.com", "googlemail.com"];

/** One spelling for all that reach the same mailbox. Takes an address that `emailSchema` gave. */
export function canonicalAddress(email: string): string {
  const [local = "", domain = ""] = email.split("@");
  const untagged = local.replace(/(?!^)\+.*/, "");
  return GMAIL_DOMAINS.includes(domain)
    ? `${untagged.replaceAll(".", "")}@gmail.com`
    : `${untagged}@${domain}`;
}

export function hashAddress(settings: Settings, email: string): string {
  return keyedHash(settings, "address", canonicalAddress(email));
}

/** Enough for someone who knows the address to recognise it, and never the whole name. */
export function maskAddress(email: string): string {
  const at = email.indexOf("@");
  return `${email.slice(0, Math.min(2, Math.floor(at / 2)))}***${email.slice(at)}`;
}

/** Transactions about one address take turns, whether or not it has an account yet. */
export async function lockAddress(tx: Transaction, addressHash: string): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${addressHash}, 0))`);
}
