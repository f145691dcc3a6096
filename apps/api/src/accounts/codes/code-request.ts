import type { emailCodes } from "@sustento/db";
import { t } from "../../i18n";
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

export function waitText(seconds: number): string {
  const minutes = Math.ceil(seconds / 60);
  return minutes < 60
    ? t("accounts:wait.minutes", { count: minutes })
    : t("accounts:wait.hours", { count: Math.ceil(minutes / 60) });
}
