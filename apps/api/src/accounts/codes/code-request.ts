import type { emailCodes } from "@sustento/db";
import { keyedHash } from "../../lib/keyed-hash";
import type { Settings } from "../../settings";

export type CodePurpose = (typeof emailCodes.$inferSelect)["purpose"];

export interface CodeRequest {
  email: string;
  purpose: CodePurpose;
  clientAddress: string;
  /** Ties the code to one account. */
  userId?: string;
}

export function hashCode(settings: Settings, codeId: string, code: string): string {
  return keyedHash(settings, "code", `${codeId}:${code}`);
}
