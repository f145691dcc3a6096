import { COLOR_SCHEMES, HERO_COLORS } from "@sustento/shared";
import { html } from "hono/html";
import { t } from "../i18n";
import type { Settings } from "../settings";
import type { Mail } from "./mailer";

interface Letter {
  to: string;
  subject: string;
  heading: string;
  lead: string;
  code?: string;
  notes: string[];
}

const colors = COLOR_SCHEMES.light;

// Inline, since many mail programs drop style sheets. The plain colour is for those without gradients.
const STYLES = {
  body: `margin:0;padding:24px 12px;background:${colors.canvas};font-family:Outfit,Helvetica,Arial,sans-serif`,
  card: `width:100%;max-width:480px;background:${colors.card};border-radius:20px;border-spacing:0`,
  brand: `padding:24px;border-radius:20px 20px 0 0;background-color:${HERO_COLORS.gradient[1]};background-image:linear-gradient(135deg,${HERO_COLORS.gradient.join()});color:${HERO_COLORS.text};font-size:22px;font-weight:700`,
  heading: `margin:0 0 8px;color:${colors.text};font-size:22px;line-height:28px`,
  lead: `margin:0 0 16px;color:${colors.text};font-size:16px;line-height:24px`,
  code: `margin:0 0 16px;padding:16px;border-radius:16px;background:${colors.brandTint};color:${colors.brand};font-size:34px;font-weight:700;letter-spacing:8px;text-align:center`,
  note: `margin:0 0 8px;color:${colors.faint};font-size:14px;line-height:20px`,
  footer: `padding:16px 24px;border-top:1px solid ${colors.divider};color:${colors.faint};font-size:12px;line-height:18px`,
};

/** A mail to a user, saying the same in plain text and in HTML. */
export async function composeLetter(
  settings: Settings,
  { to, subject, heading, lead, code, notes }: Letter,
): Promise<Mail> {
  const footer = t("accounts:mail.footer", { contact: settings.CONTACT_EMAIL });
  const page = await html`<!doctype html>
    <html lang="es">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${heading}</title>
      </head>
      <body style="${STYLES.body}">
        <table role="presentation" align="center" style="${STYLES.card}">
          <tr>
            <td style="${STYLES.brand}">Sustento</td>
          </tr>
          <tr>
            <td style="padding:24px">
              <h1 style="${STYLES.heading}">${heading}</h1>
              <p style="${STYLES.lead}">${lead}</p>
              ${code && html`<p style="${STYLES.code}">${code}</p>`}
              ${notes.map((note) => html`<p style="${STYLES.note}">${note}</p>`)}
            </td>
          </tr>
          <tr>
            <td style="${STYLES.footer}">${footer}</td>
          </tr>
        </table>
      </body>
    </html>`;
  const text = [heading, lead, code, ...notes, footer].filter(Boolean).join("\n\n");
  return { to, subject, text, html: page.toString() };
}
