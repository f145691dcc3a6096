import { z } from "zod";
import { PAGE_PATHS } from "../links";
import { cleanText } from "../text";

export const EMAIL_CODE = { length: 6, lastsMinutes: 10, resendAfterSeconds: 60 } as const;
export const REFERRAL_CODE_LENGTH = 8;

const EMAIL_MAX = 254;
const PASTE_MAX = 1000;

function holdsOneAt(text: string): boolean {
  return text.indexOf("@") === text.lastIndexOf("@");
}

/** Unwraps `Nombre <a@b>`, `mailto:` links, and the spaces and stops that keyboards add. */
function bareAddress(text: string): string {
  return (/<([^<>@]*@[^<>]*)>/.exec(text)?.[1] ?? text)
    .trim()
    .replace(/^mailto:([^?]*).*/i, "$1")
    .replace(/^[\s"“«(]+|[\s"”»).,;]+$/g, "")
    .replace(/\s*@.*/, (domain) => domain.replace(/\s*([@.])\s*/g, "$1"));
}

export const emailSchema = z
  .string()
  .max(PASTE_MAX, "email_too_long")
  .pipe(
    z
      .string()
      .overwrite(cleanText)
      .min(1, "email_required")
      .refine(holdsOneAt, "email_several")
      .overwrite(bareAddress)
      .regex(/^\S*$/, "email_spaces")
      .regex(/^[ -~]*$/, "email_not_ascii")
      .max(EMAIL_MAX, "email_too_long")
      .toLowerCase()
      .regex(z.regexes.email, "email_invalid"),
  );

/** Takes an address that `emailSchema` gave. */
export function isStudentAddress(email: string): boolean {
  return email.endsWith(".edu.pe");
}

/** The digits of a typed code, or the code within a pasted sentence. */
export function codeDigits(text: string): string {
  const plain = cleanText(text).normalize("NFKC");
  return (/(?:^|\D)(\d{3}[ -]?\d{3})(?!\d)/.exec(plain)?.[1] ?? plain).replace(/\D/g, "");
}

export const emailCodeSchema = z
  .string()
  .overwrite(codeDigits)
  .length(EMAIL_CODE.length, "code_incomplete");

const INVITE_LINK = new RegExp(`${PAGE_PATHS.invite}/(\\w+)`, "i");

/** Also finds the code in a pasted invite link or message. */
export function cleanReferralCode(text: string): string {
  return (INVITE_LINK.exec(text)?.[1] ?? cleanText(text)).replace(/[\s.-]/g, "").toUpperCase();
}

export const referralCodeSchema = z
  .string()
  .overwrite(cleanReferralCode)
  .regex(new RegExp(`^[A-Z0-9]{${REFERRAL_CODE_LENGTH}}$`), "referral_code_invalid");
