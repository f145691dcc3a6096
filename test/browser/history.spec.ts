import type { Page } from "@playwright/test";
import { DENGUE, expect, expectAccessible, METFORMIN, test, touchDrag } from "./support";

const UNAVAILABLE = "Esta respuesta ya no está disponible";

const row = (page: Page, question: string) => page.getByRole("button", { name: question });
const button = (page: Page, name: string) => page.getByRole("button", { name, exact: true });
const sentences = (page: Page) =>
  page.getByRole("list", { name: "Lo que dicen las fuentes" }).getByRole("listitem");

async function swipeToDelete(page: Page, question: string) {
  await touchDrag(row(page, question), { x: -140, y: 0 });
  await button(page, "Eliminar").click();
}

async function confirm(page: Page, name: string) {
  await page.getByRole("dialog").getByRole("button", { name }).click();
  await expect(page.getByRole("dialog")).toBeHidden();
}

test("an empty history fills under Hoy and Ayer, from another phone, and filters", async ({
  page,
  stack,
  openAs,
}) => {
  // Noon in Lima, so that the test cannot cross midnight.
  await page.clock.setSystemTime("2030-03-14T17:00:00Z");
  const user = await stack.newUser();
  await openAs(user, "/historial");
  await expect(page.getByText("Aún no has hecho preguntas")).toBeVisible();
  await expectAccessible(page);

  for (const [question, time] of [
    [DENGUE, "2030-03-14T02:14Z"],
    [METFORMIN, "2030-03-14T14:38Z"],
  ]) {
    await stack.sql("update queries set created_at = $2 where id = $1", [
      (await user.ask(question)).id,
      time,
    ]);
  }
  await page.reload();
  await expect(page.getByRole("main")).toContainText(
    /Hoy.*metformina.*Respondida.*8 fuentes9:38Ayer.*dengue.*21:14/i,
  );
  await expectAccessible(page);

  const filter = page.getByRole("textbox", { name: "Buscar en tus preguntas" });
  await filter.fill(" DÉNGUE que ");
  await expect(row(page, METFORMIN)).toBeHidden();
  await expect(row(page, DENGUE)).toBeVisible();
  await filter.fill("soroche");
  await expect(page.getByText("Sin resultados")).toBeVisible();
  await button(page, "Borrar filtro").click();

  await swipeToDelete(page, METFORMIN);
  await confirm(page, "Eliminar");
  await expect(row(page, METFORMIN)).toBeHidden();
  await expect(button(page, "Eliminar")).toBeHidden();
  await row(page, DENGUE).click();
  await expect(sentences(page).first()).toBeVisible();
});

test("a shared answer opens in a browser until its query is deleted", async ({
  page,
  context,
  stack,
  openAs,
}) => {
  const user = await stack.newUser();
  const query = await user.ask(`${METFORMIN} DNI 45871236`);
  await openAs(user, "/historial");
  await row(page, METFORMIN).click();
  await button(page, "Compartir").click();
  await expect(page.getByRole("dialog")).toContainText(
    "Ocultamos lo que parecía un dato del paciente",
  );
  await expect(page.getByRole("dialog")).not.toContainText("45871236");
  await expectAccessible(page);
  await button(page, "Compartir enlace").click();
  await expect(page.getByText("Enlace copiado")).toBeVisible();
  const url = await page.evaluate(() => navigator.clipboard.readText());

  const reader = await context.newPage();
  await reader.goto(url);
  await expect(reader.getByRole("heading", { level: 1 })).toContainText(METFORMIN);
  await expect(reader.locator("body")).not.toContainText("45871236");
  await expect(reader.locator("script")).toHaveCount(0);
  await expect(reader.locator(".sentence")).toHaveText(query.sentences.map(({ text }) => text));
  const { number } = query.sentences.at(-1).citations[0];
  await reader
    .getByRole("link", { name: `Fuente ${number}` })
    .last()
    .click();
  await expect(reader.getByText(query.sources[number - 1].title)).toBeInViewport({ ratio: 1 });
  await reader.getByRole("link", { name: `Volver a la frase ${query.sentences.length}` }).click();
  await expect(reader.locator(".sentence").last()).toBeInViewport();
  await expectAccessible(reader);
  await reader.emulateMedia({ colorScheme: "dark" });
  await expect(reader.locator("body")).toHaveCSS("background-color", "rgb(2, 6, 23)");
  await expectAccessible(reader);

  await page.bringToFront();
  await button(page, "Volver").click();
  await swipeToDelete(page, METFORMIN);
  await expect(page.getByRole("dialog")).toContainText("Su enlace compartido dejará de funcionar");
  await confirm(page, "Eliminar");
  await expect.poll(async () => (await user.get("/shares")).shares).toEqual([]);
  await reader.reload();
  await expect(reader.getByRole("heading", { name: UNAVAILABLE })).toBeVisible();
  await expectAccessible(reader);
});

test("after a cold start offline, History and old answers open, and edits wait", async ({
  page,
  stack,
  openAs,
  network,
}) => {
  const user = await stack.newUser();
  const kept = await user.ask(METFORMIN);
  await user.ask(DENGUE);
  await user.post("/shares", { queryId: kept.id });
  await openAs(user, "/cuenta/enlaces");
  await expect(button(page, "Revocar")).toBeVisible();
  await expectAccessible(page);

  await network.goOffline();
  await expect(page.getByText("Sin conexión")).toBeVisible();
  await button(page, "Revocar").click();
  await expect(page.getByRole("dialog")).toContainText("seguirá activo");
  await confirm(page, "Revocar");
  await expect(page.getByText("Pendiente de sincronizar")).toBeVisible();

  await page.reload();
  await button(page, "Volver").click();
  await expect(button(page, "Sin conexión")).toBeDisabled();
  await page.getByRole("textbox", { name: "Tu pregunta" }).fill("¿Zinc en diarrea?");
  await page.getByRole("tab", { name: "Historial" }).click();
  await swipeToDelete(page, DENGUE);
  await confirm(page, "Eliminar");
  await row(page, METFORMIN).click();
  await expect(sentences(page)).toHaveCount(kept.sentences.length);
  await button(page, "Volver").click();
  await expect(page).toHaveURL(/historial/);

  await page.reload();
  await expect(page.getByText("Pendiente de sincronizar")).toBeVisible();
  await expect(row(page, DENGUE)).toBeHidden();
  expect((await user.get("/shares")).shares).toHaveLength(1);
  await network.goOnline();
  await expect(page.getByText("Cambios sincronizados")).toBeVisible();
  expect((await user.get("/history")).queries).toMatchObject([{ id: kept.id, shareId: null }]);
  await page.getByRole("tab", { name: "Preguntar" }).click();
  await expect(page.getByRole("textbox", { name: "Tu pregunta" })).toHaveValue("¿Zinc en diarrea?");
});

test("the legal pages open from the app, and every public page is accessible", async ({
  page,
  context,
  stack,
  openAs,
}) => {
  await openAs(await stack.newUser(), "/cuenta/legal");
  const opened = context.waitForEvent("page");
  await button(page, "Política de privacidad").click();
  await expectAccessible(page);
  const reader = await opened;
  await expect(reader.getByRole("heading", { level: 1 })).toHaveText("Política de privacidad");
  await expectAccessible(reader);
  for (const name of [
    "Términos de uso",
    "Fuentes y créditos",
    "Libro de Reclamaciones",
    "Eliminar tu cuenta",
  ]) {
    await reader.getByRole("link", { name }).click();
    await expect(reader.getByRole("heading", { level: 1 })).toHaveText(name);
    await expectAccessible(reader);
  }
  await reader.goto(`${stack.apiUrl}/i/k7mq4xpa`);
  await expect(reader.getByText("K7MQ4XPA")).toBeVisible();
  await expectAccessible(reader);
});
