import { answerPage } from "./answer-page";
import { expect, expectAccessible, METFORMIN, test } from "./support";

const NO_SOURCES = "No encontramos fuentes utilizables; esta consulta no se descontó";

test("sources come before a fully cited answer, which costs one query", async ({
  page,
  signIn,
  stack,
}) => {
  const { button, card, expectAnswered, field, sentences, text } = answerPage(page);
  const search = stack.literature.hold();
  const draft = stack.model.holdDraft();
  await signIn();
  await expect(page.getByRole("img", { name: "10 de 10 este mes" })).toBeVisible();
  await expectAccessible(page);

  await field.fill("¿Metformina reduce mortalidad cardiovascular?");
  await button("Preguntar").dblclick();
  await expect(page.getByRole("heading", { name: "Buscando fuentes…" })).toBeVisible();
  await expectAccessible(page);

  search.release();
  await expect(card(1)).toBeVisible();
  await expect(text("Redactando…")).toBeVisible();
  await expect(sentences).toHaveCount(0);
  await expectAccessible(page);

  draft.release();
  await expectAnswered();
  await expect(sentences.nth(1)).toBeVisible();
  await expect(sentences.filter({ hasNotText: /\[\d\]/ })).toHaveCount(0);
  await expect(text("9 de 10 este mes")).toBeVisible();
  await expect.poll(async () => (await card(1).boundingBox())!.height).toBeLessThan(155);
  await expectAccessible(page);

  await test.step("the app turns dark with the system, without a restart", async () => {
    await expect(card(1)).toHaveCSS("background-color", "rgb(255, 255, 255)");
    await page.emulateMedia({ colorScheme: "dark" });
    await expect(card(1)).toHaveCSS("background-color", "rgb(15, 23, 42)");
    await expectAccessible(page);
  });

  await button("Copiar").click();
  await expect(text("Respuesta copiada")).toBeVisible();
  expect(await page.evaluate("navigator.clipboard.readText()")).toMatch(
    /\nReferencias\n\[1\] .+\n\nContenido informativo y educativo/s,
  );
});

test("a filtered search with no sources is free, and can be asked again unfiltered", async ({
  page,
  signIn,
  stack,
}) => {
  const { ask, button, expectAnswered, sheet, text } = answerPage(page);
  stack.faults.set("literature", "no_hits");
  const user = await signIn();
  await button("Filtros").click();
  for (const name of ["Últimos 10 años", "Últimos 5 años", "Perú", "Guía"]) {
    await sheet.getByRole("checkbox", { name }).click();
  }
  await expectAccessible(page);
  await button("Listo").click();
  await expect(button("Filtros: Últimos 5 años, Guía, Perú")).toBeVisible();

  await ask(METFORMIN);
  await expect(text(NO_SOURCES)).toBeVisible();
  await expect(text("Filtros: Últimos 5 años, Guía, Perú")).toBeVisible();
  await expect(text("10 de 10 este mes")).toBeVisible();
  expect((await user.get("/account")).quota.used).toBe(0);
  await expectAccessible(page);

  stack.faults.set("literature", null);
  await button("Preguntar sin filtros").click();
  await expectAnswered();
  await expect(text("Filtros:")).toHaveCount(0);
});

test("a failed query is retried in its place, and a cut stream resumes", async ({
  page,
  signIn,
  stack,
}) => {
  const { ask, button, card, expectAnswered, sentences, text } = answerPage(page);
  stack.faults.set("draft", "half_body");
  const user = await signIn();
  await ask(METFORMIN);
  await expect(text("No se descontó")).toBeVisible();
  await expect(card(1)).toBeVisible();
  await expect(sentences).toHaveCount(0);
  await expectAccessible(page);

  await test.step("a small phone shows the failure without scrolling", async () => {
    await page.setViewportSize({ width: 320, height: 568 });
    await expect(text("No pudimos completar la respuesta")).toBeInViewport();
  });

  // A sync could bring the finished answer ahead of its stream, so it waits.
  let allowSync = () => {};
  const syncAllowed = new Promise<void>((resolve) => (allowSync = resolve));
  await page.route("**/history?*", (route) => syncAllowed.then(() => route.fallback()));
  const resumedFrom: (string | null)[] = [];
  await page.route("**/queries/*", async (route) => {
    resumedFrom.push(await route.request().headerValue("Last-Event-ID"));
    if (resumedFrom.length > 1) return route.fallback();
    const response = await route.fetch();
    const events = (await response.text())
      .split(/(?<=\n\n)/)
      .filter((block) => !block.startsWith(":"));
    await route.fulfill({ response, body: events.slice(0, 5).join("").slice(0, -20) });
  });
  stack.faults.set("draft", null);
  await button("Reintentar").click();
  await expectAnswered();
  allowSync();
  const { queries } = await user.get("/history");
  expect(resumedFrom).toEqual(["0", "4"]);
  await expect(sentences).toHaveText(
    queries[0].sentences.map(({ text }: { text: string }) => text),
  );

  await button("Volver").click();
  await expect(page.getByRole("button", { name: METFORMIN })).toHaveText([METFORMIN]);
});

test("emergency advice shows offline, outlives a restart and never blocks the query", async ({
  page,
  signIn,
  network,
}) => {
  const { button, field, text } = answerPage(page);
  const question = "Mi papá tomó metformina y no respira, ¿qué hago?";
  await signIn();
  await network.goOffline();
  await field.fill(question);
  await expect(button("SAMU 106")).toBeInViewport();
  await expect(button("Sin conexión")).toBeDisabled();
  await expectAccessible(page);

  await page.reload();
  await expect(field).toHaveValue(question);
  await network.goOnline();
  await button("Preguntar").click();
  await expect(text(/^Buscamos: metformin/)).toBeVisible();
  await expect(button("SAMU 106")).toBeInViewport();
});

test("a follow-up keeps its draft, stands alone and is linked both ways", async ({
  page,
  stack,
  openAs,
}) => {
  const { button, expectAnswered, sheet, text } = answerPage(page);
  const restated = "¿La metformina reduce la mortalidad cardiovascular en gestantes?";
  const shownQuestion = page.getByRole("button", { name: /· (Hoy|Ayer), / });
  const user = await stack.newUser();
  await openAs(user, `/respuesta/${(await user.ask()).id}`);
  await button("Preguntar más sobre esto").click();
  // A click waits for the sheet to stop moving, as a person does.
  await sheet.getByRole("textbox").click();
  await page.keyboard.type("¿?");
  await page.keyboard.press("ArrowLeft");
  await page.keyboard.type("y en gestantes");
  await expectAccessible(page);
  await button("Cerrar").click();
  await expect(sheet).toHaveCount(0);

  await button("Preguntar más sobre esto").click();
  await expect(sheet.getByRole("textbox")).toHaveValue("¿y en gestantes?");
  await button("Preguntar").click();
  await expect(shownQuestion).toContainText(restated);
  await expectAnswered();
  await expect(text("8 de 10 este mes")).toBeVisible();

  await page.getByRole("button", { name: "Pregunta anterior" }).click();
  await expect(shownQuestion).toContainText(METFORMIN);
  await page.getByRole("button", { name: restated }).click();
  await expect(shownQuestion).toContainText(restated);
});
