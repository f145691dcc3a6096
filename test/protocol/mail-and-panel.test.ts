import { MailError } from "@sustento/api/mail/mailer";
import { createPanel } from "@sustento/dev-server/panel/panel";
import { afterAll, afterEach, expect, test } from "vitest";
import { newEmail } from "../support/api-client";
import { startTestStack } from "../support/test-stack";

const stack = await startTestStack();
const { mailer } = stack.services;
const panel = createPanel(stack);
afterEach(stack.reset);
afterAll(stack.stop);

test("a mail crosses SMTP with its accents and attachment, and the inbox shows it as text", async () => {
  const mail = {
    to: newEmail(),
    subject: "Colección «Anemia» ≥ 2020",
    text: "Ñuñoa\n.\n<script>alert(1)</script>",
    attachments: [{ filename: "tesis ñ.ris", contentType: "application/x-ris", content: "β ≥ 1" }],
  };
  await mailer.send(mail);

  expect(await stack.inbox.nextMail(mail.to)).toMatchObject(mail);
  const page = await (await panel.request("/")).text();
  expect(page).toContain("&lt;script&gt;alert(1)");
  expect(page).not.toContain("<script>");
});

test("the panel takes SMTP down and brings it back", async () => {
  const apply = (form) =>
    panel.request("/faults", { method: "POST", body: new URLSearchParams(form) });
  const mail = { to: newEmail(), subject: "Hola", text: "Hola" };

  await apply({ mail: "outage" });
  await expect(mailer.send(mail)).rejects.toThrow(MailError);
  await apply({});
  await mailer.send(mail);
  expect(stack.inbox.mails.filter(({ to }) => to === mail.to)).toHaveLength(1);
});

test("the panel serves no other site's page", async () => {
  const headers = { Origin: "https://other.example" };
  expect((await panel.request("/faults", { method: "POST", headers })).status).toBe(403);
  expect((await panel.request("http://other.example/mails.json")).status).toBe(403);
});
