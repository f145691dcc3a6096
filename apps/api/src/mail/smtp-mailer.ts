import { createTransport } from "nodemailer";
import type { Settings } from "../settings";
import { MailError, type Mailer } from "./mailer";

// Someone is waiting on every mail, and Nodemailer's own limits run to minutes.
const TIMEOUTS = { connectionTimeout: "5000", greetingTimeout: "5000", socketTimeout: "10000" };

export function connectMailer(settings: Pick<Settings, "SMTP_URL" | "MAIL_FROM">): Mailer {
  const url = new URL(settings.SMTP_URL);
  url.search = new URLSearchParams({
    ...TIMEOUTS,
    ...Object.fromEntries(url.searchParams),
  }).toString();
  const transport = createTransport(url.href, { from: settings.MAIL_FROM });
  return {
    async send({ to, ...mail }) {
      await transport
        .sendMail({ ...mail, to: { name: "", address: to } })
        .catch((cause: unknown) => {
          throw new MailError("The SMTP server did not take the mail", { cause });
        });
    },
  };
}
