import { expect, it } from "vitest";
import { readSettings } from "../src/settings";
import { startTestApi } from "./support/api";

const api = await startTestApi();

it("is healthy once its database answers", async () => {
  expect((await api.nobody.get("/health")).status).toBe(200);
});

it("refuses an unknown path in the shape of every other error", async () => {
  expect(await api.nobody.get("/nada")).toMatchObject({
    status: 404,
    body: { error: { code: "not_found", message: "No encontramos lo que buscas." } },
  });
});

it.each([
  "DATABASE_URL",
  "PUBLIC_URL",
  "APP_SECRET",
  "SMTP_URL",
  "MAIL_FROM",
  "CONTACT_EMAIL",
  "MODEL_URL",
  "MODEL_NAME",
])("names %s when it is missing", (name) => {
  expect(() => readSettings({ [name]: "" })).toThrow(`${name} (missing)`);
});
