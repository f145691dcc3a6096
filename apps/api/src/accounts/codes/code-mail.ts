import { EMAIL_CODE } from "@sustento/shared";
import { t } from "../../i18n";
import { composeLetter } from "../../mail/letter";
import type { Mail } from "../../mail/mailer";
import type { Settings } from "../../settings";
import type { CodePurpose } from "./code-request";

interface MailedCode {
  recipient: string;
  purpose: CodePurpose;
  code: string;
}

export function codeMail(
  settings: Settings,
  { recipient, purpose, code }: MailedCode,
): Promise<Mail> {
  return composeLetter(settings, {
    to: recipient,
    subject: t(`accounts:mail.${purpose}.subject`, { code }),
    heading: t(`accounts:mail.${purpose}.heading`),
    lead: t(`accounts:mail.${purpose}.lead`),
    code,
    notes: [
      t("accounts:mail.expiry", { minutes: EMAIL_CODE.lastsMinutes }),
      t("accounts:mail.notYou"),
    ],
  });
}
