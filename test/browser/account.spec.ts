import { readFile } from "node:fs/promises";
import type { Page } from "@playwright/test";
import { expect, expectAccessible, METFORMIN, newEmail, test } from "./support";

const button = (page: Page, name: string) => page.getByRole("button", { name });
const shown = (page: Page, text: string) =>
  page.getByText(text, { exact: true }).filter({ visible: true }).last();
const codeField = (page: Page) => page.getByLabel("Código de 6 dígitos");
const openAccount = (page: Page) => page.getByRole("tab", { name: "Cuenta" }).click();

const storedKeys = (page: Page) =>
  page.evaluate<string[]>(`new Promise((resolve) => {
    indexedDB.open("keyval-store").onsuccess = ({ target }) => {
      const reading = target.result.transaction("keyval").objectStore("keyval").getAllKeys();
      reading.onsuccess = () => resolve(reading.result);
    };
  })`);

async function askForCode(page: Page, typed: string, field = "Correo electrónico") {
  await page.getByLabel(field).fill(typed);
  await button(page, "Enviar código").click();
}

test("an .edu.pe address becomes Estudiante with 40 queries, even if the app is killed on the way", async ({
  page,
  stack,
}) => {
  const email = newEmail("unmsm.edu.pe");
  await page.goto("/");
  await askForCode(page, "maría@unmsm.edu.pe");
  await expect(page.getByRole("alert")).toContainText("no lleva tildes");
  await expectAccessible(page);

  await askForCode(page, ` María Quispe <${email.toUpperCase()}> `);
  const code = await stack.inbox.nextCode(email);
  await expect(codeField(page)).toBeFocused();
  await page.goto("/");
  await expect(shown(page, email)).toBeVisible();
  await codeField(page).fill(code === "000000" ? "111111" : "000000");
  await expect(page.getByRole("alert")).toContainText("no es correcto");
  await expectAccessible(page);

  await codeField(page).fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await openAccount(page);
  await expect(shown(page, "0 de 40 usadas")).toBeVisible();
  await expect(shown(page, "Estudiante")).toBeVisible();
  await expectAccessible(page);
});

test("a Gmail address is Gratis with 10 queries, and a 401 returns it to sign-in", async ({
  page,
  stack,
}) => {
  const email = newEmail("gmail.com");
  await page.goto("/");
  await button(page, "Tengo un código de invitación").click();
  await page.getByRole("textbox", { name: "Código de invitación" }).fill("ZZZZ2222");
  await expect(page.getByRole("alert")).toContainText("No encontramos ese código");
  await askForCode(page, email);
  await codeField(page).pressSequentially(await stack.inbox.nextCode(email));
  await expect(page.getByText("Ingresaste sin la invitación")).toBeVisible();
  await openAccount(page);
  await expect(shown(page, "0 de 10 usadas")).toBeVisible();
  await expect(shown(page, "Gratis")).toBeVisible();

  await stack.sql("delete from sessions using users where users.id = user_id and email = $1", [
    email,
  ]);
  await page.reload();
  await expect(page.getByText("Tu sesión terminó")).toBeVisible();
  await expect(page.getByLabel("Correo electrónico")).toBeVisible();
});

test("an invitee who verifies .edu.pe and gets an answer raises a student's total to 50", async ({
  page,
  stack,
  openAs,
}) => {
  const inviter = await stack.newUser(newEmail("unmsm.edu.pe"));
  const { referralCode } = await inviter.get("/account");
  const email = newEmail("upch.edu.pe");
  await page.goto(`/i/${referralCode.toLowerCase()}`);
  await expect(shown(page, referralCode)).toBeVisible();
  await expectAccessible(page);
  await button(page, "Aceptar invitación").click();
  await expect(page.getByRole("textbox", { name: "Código de invitación" })).toHaveValue(
    referralCode,
  );
  await askForCode(page, email);
  await codeField(page).fill(await stack.inbox.nextCode(email));
  await page.getByRole("textbox", { name: /pregunta/i }).fill(METFORMIN);
  await button(page, "Preguntar").click();
  await expect(button(page, "Compartir")).toBeEnabled();

  await openAs(inviter, "/cuenta");
  await expect(shown(page, "0 de 50 usadas")).toBeVisible();
  await expect(shown(page, "pr***@upch.edu.pe")).toBeVisible();
  await button(page, "Invitar").click();
  await expect(page.getByText("Invitación copiada")).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
    `${stack.apiUrl}/i/${referralCode}`,
  );
});

test("a user moves to an .edu.pe address, downloads their data and deletes the account", async ({
  page,
  stack,
  openAs,
}) => {
  const user = await stack.newUser();
  const link = await user.post("/shares", { queryId: (await user.ask()).id });
  const email = newEmail("unsa.edu.pe");
  await openAs(user, "/cuenta");
  await button(page, "Planes").click();
  await button(page, "gratis con .edu.pe").click();
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await expect(page.getByLabel("Correo nuevo")).toBeVisible();
  await expectAccessible(page);
  await askForCode(page, email, "Correo nuevo");
  await codeField(page).fill(await stack.inbox.nextCode(email));
  await expect(shown(page, "1 de 40 usadas")).toBeVisible();

  const download = page.waitForEvent("download");
  await button(page, "Descargar mis datos").click();
  expect(JSON.parse(await readFile(await (await download).path(), "utf8"))).toMatchObject({
    account: { email },
    queries: [{ question: METFORMIN }],
  });

  await button(page, "Eliminar cuenta").click();
  await button(page, "Eliminar para siempre").click();
  await expect(page.getByText("Eliminamos tu cuenta")).toBeVisible();
  await expect(page.getByLabel("Correo electrónico")).toBeEmpty();
  expect((await fetch(link.url)).status).toBe(404);
  await expect(user.get("/account")).rejects.toThrow("401");
});

for (const [network, message] of [
  ["returns at once", "Eliminamos tu cuenta"],
  ["is down until a restart", "No pudimos conectar"],
]) {
  test(`a deletion whose reply is lost wipes the phone if the network ${network}`, async ({
    page,
    stack,
    signIn,
  }) => {
    const user = await signIn();
    await page.getByRole("textbox", { name: /pregunta/i }).fill("Mi paciente de 54 años");
    await expect.poll(() => storedKeys(page)).toContain(`user/${user.userId}/draft/questions`);
    await page.route(`${stack.apiUrl}/account`, async (route) => {
      if (route.request().method() !== "DELETE") return route.fallback();
      if (network !== "returns at once")
        await page.route(`${stack.apiUrl}/**`, (later) => later.abort());
      await user.delete("/account");
      await route.abort();
    });
    await openAccount(page);
    await button(page, "Eliminar cuenta").click();
    await button(page, "Eliminar para siempre").click();
    await expect(page.getByText(message)).toBeVisible();

    await page.unrouteAll();
    await page.reload();
    await expect(page.getByLabel("Correo electrónico")).toBeVisible();
    await expect.poll(() => storedKeys(page)).toEqual([]);
  });
}
