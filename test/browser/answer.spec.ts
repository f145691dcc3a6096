import { answerPage } from "./answer-page";
import { expect, expectAccessible, test } from "./support";

const TINT = "rgb(224, 242, 254)";

test("[2] leads to source 2, its passage and its abstract, and back, offline too", async ({
  page,
  stack,
  openAs,
  network,
}) => {
  const { button, card, expectAnswered, sentences, sheet, text } = answerPage(page);
  const user = await stack.newUser();
  const query = await user.ask();
  const source = query.sources[1]!;
  const cited = query.sentences
    .flatMap(({ citations }) => citations)
    .find(({ number }) => number === 2);
  const passage = source.abstract!.slice(cited!.passage!.start, cited!.passage!.end);
  await openAs(user, `/respuesta/${query.id}`);
  await expectAnswered();
  await network.goOffline();
  await page.reload();

  const marker = page.getByRole("link", { name: "Fuente 2" }).first();
  const markerTop = async () => (await marker.boundingBox())!.y;
  await marker.evaluate((element) => element.scrollIntoView({ block: "start" }));
  await expect(card(2)).not.toBeInViewport();
  const readingAt = await markerTop();
  await marker.click();
  await expect(card(2)).toBeInViewport({ ratio: 1 });
  await expect(card(2).getByRole("button", { name: source.title })).toBeFocused();
  await expect(card(2)).toContainText(`${source.journal} · ${source.year}`);
  await expect(card(2).getByRole("link")).toHaveText(/PubMed|Europe PMC/);
  await expect(card(2)).toContainText(`“${passage}”`);
  await expect(text("Fuentes · 2 de 8")).toBeVisible();
  await expectAccessible(page);

  await button("Ver resumen").click();
  await expect(sheet.getByText(passage, { exact: true })).toHaveCSS("background-color", TINT);
  await expectAccessible(page);
  await button(`Copiar PMID ${source.pmid}`).click();
  await expect(text("PMID copiado")).toBeVisible();
  expect(await page.evaluate("navigator.clipboard.readText()")).toBe(source.pmid);
  await button("Cerrar").click();

  await button("Volver a la respuesta").click();
  await expect.poll(markerTop).toBeCloseTo(readingAt, -1);
  await expect(sentences.filter({ hasText: "[2]" }).first()).toBeFocused();

  await button("Ver todas").click();
  await expect(button("Ir a la respuesta")).toBeVisible();
  await sentences.last().click({ position: { x: 8, y: 8 } });
  await expect(card(query.sentences.at(-1)!.citations[0]!.number)).toBeInViewport({ ratio: 1 });
});

test("markup in an answer stays text, and the answer can be reported", async ({
  page,
  stack,
  openAs,
}) => {
  const { button, card, sentences, sheet, text } = answerPage(page);
  const markup = "# **a** `b` <b>c</b> ![d](/d.png) [e](/e) (c) +- &lt; \\ [1](/f)";
  const user = await stack.newUser();
  const { id } = await user.ask();
  const sentence = { text: markup, citations: [{ number: 1, passage: null }] };
  await stack.sql("update queries set sentences = $2 where id = $1", [
    id,
    JSON.stringify([sentence]),
  ]);
  await stack.sql("update sources set paper = paper || $2 where query_id = $1", [
    id,
    { title: markup },
  ]);
  await openAs(user, `/respuesta/${id}`);
  await expect(sentences).toHaveText([markup]);
  await expect(sentences.getByRole("link")).toHaveText(["[1]"]);
  await expect(card(1)).toContainText(markup);

  await button("Reportar respuesta").click();
  await button("Enviar reporte").click();
  await expect(text("Elige un motivo")).toBeVisible();
  await expectAccessible(page);
  await sheet.getByRole("radio", { name: "La fuente no dice eso" }).click();
  await sheet.getByRole("textbox").fill("La cifra es otra.");
  await button("Enviar reporte").click();
  await expect(text("Recibimos tu reporte")).toBeVisible();
  expect(
    await stack.sql("select reason, comment from answer_reports where query_id = $1", [id]),
  ).toEqual([{ reason: "unsupported", comment: "La cifra es otra." }]);
});

test("a link opens its answer read-only in the app, signed out, until it is revoked", async ({
  page,
  stack,
}) => {
  const { button, card, sentences, text } = answerPage(page);
  const owner = await stack.newUser();
  const query = await owner.ask();
  const share = await owner.post("/shares", { queryId: query.id });
  await page.goto(`/s/${share.id}`);
  await expect(sentences).toHaveText(query.sentences.map((sentence) => sentence.text));
  await expect(text(/^Contenido informativo y educativo/)).toBeInViewport();
  await expect(text(/^(Copiar|Compartir|Reportar respuesta)$|este mes/)).toHaveCount(0);
  await page.getByRole("link", { name: "Fuente 2" }).first().click();
  await expect(card(2)).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);
  await button("Volver").click();
  await expect(button("Enviar código")).toBeVisible();

  await owner.delete(`/shares/${share.id}`);
  await page.goto(`/s/${share.id}`);
  await expect(text("Esta respuesta ya no está disponible")).toBeVisible();
  await expectAccessible(page);
});
