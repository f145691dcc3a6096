import { html } from "hono/html";
import type { ReceivedMail } from "../mail/inbox";
import { layout, type Markup } from "./layout";

const SHOWN = 50;

function attachmentLink({ filename, content }: ReceivedMail["attachments"][number]): Markup {
  const href = `data:application/octet-stream;base64,${Buffer.from(content).toString("base64")}`;
  return html`<p><a download="${filename}" href="${href}">${filename}</a></p>`;
}

function entry(mail: ReceivedMail): Markup {
  return html`<article>
    <h2 lang="es">${mail.subject}</h2>
    <p>To ${mail.to} at ${mail.receivedAt.toLocaleTimeString("en-GB")}</p>
    <pre lang="es">${mail.text}</pre>
    ${mail.attachments.map(attachmentLink)}
  </article>`;
}

export function inboxPage(mails: ReceivedMail[]): Markup {
  const hint = mails.length > 0 ? "Newest first." : "No mail yet: ask for a code in the app.";
  return layout(
    "Inbox",
    html`<p>${hint} <a href="/">Check again</a></p>
      ${mails.slice(-SHOWN).reverse().map(entry)}`,
  );
}
