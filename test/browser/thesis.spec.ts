import { readFile } from "node:fs/promises";
import type { Page } from "@playwright/test";
import { expect, expectAccessible, METFORMIN, test, touchDrag } from "./support";
import { button, seedCollection, storedTitles, titled } from "./thesis-support";

const references = (page: Page) => page.getByTestId("reference");
const reference = (page: Page, text: string) => references(page).filter({ hasText: text });
const handleOf = (page: Page, text: string) =>
  reference(page, text).locator("..").getByTestId("drag-handle");

/** The list recycles its rows, so their order in the page says nothing: their numbers do. */
async function expectOrder(page: Page, titles: string[]) {
  for (const [index, title] of titles.entries())
    await expect(reference(page, title)).toHaveText(new RegExp(`^${index + 1}\\D`));
}

async function sharedText(page: Page) {
  await page.evaluate(() => navigator.clipboard.writeText(""));
  await button(page, "Compartir texto").click();
  const read = () => page.evaluate(() => navigator.clipboard.readText());
  await expect.poll(read).not.toBe("");
  return read();
}

async function exportedBy(page: Page, label: string) {
  const downloading = page.waitForEvent("download");
  await page.getByRole("button", { name: label }).click();
  return readFile(await (await downloading).path(), "utf8");
}

async function openMenu(page: Page) {
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await button(page, "Opciones de la colección").click();
}

test("sources from an answer export in Vancouver and APA 7, and outlive it", async ({
  page,
  stack,
  openAs,
}) => {
  const user = await stack.newUser();
  const query = await user.ask(METFORMIN, { thesisMode: true });
  const ofEight = query.sources.find((source) => source.authors.length === 8);
  const wanted = [ofEight, ...query.sources.filter((source) => source !== ofEight).slice(0, 2)];
  const cited = query.sentences.flatMap(({ citations }) => citations.map(({ number }) => number));
  const box = ({ number }) => page.getByRole("checkbox", { name: `[${number}]` });
  await openAs(user, `/respuesta/${query.id}`);

  await button(page, "Tesis").click();
  // A sheet does not scroll until it has finished opening.
  await expect(button(page, "Añadir")).toBeInViewport({ ratio: 1 });
  await button(page, "Añadir").click({ trial: true });
  for (const source of query.sources) {
    const isCited = cited.includes(source.number);
    await expect(box(source)).toBeChecked({ checked: isCited });
    if (isCited !== wanted.includes(source)) await box(source).click();
    await expect(box(source)).toBeChecked({ checked: wanted.includes(source) });
  }
  await page.getByRole("textbox", { name: "Nombre de la colección" }).fill("Marco teórico");
  await expectAccessible(page);
  await button(page, "Añadir").click();
  await expect(page.getByText("Añadimos 3 referencias a «Marco teórico»")).toBeVisible();
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await button(page, "Tesis").click();
  await expect(page.getByText("Ya está en la colección")).toHaveCount(3);

  await user.delete(`/queries/${query.id}`);
  await page.goto("/tesis");
  await page.getByRole("button", { name: /Marco teórico.*3 referencias/ }).click();
  const sixThenEtAl = `${ofEight.authors.slice(0, 6).join(", ")}, et al.`;
  await expect(reference(page, sixThenEtAl)).toBeVisible();
  expect(await sharedText(page)).toContain(sixThenEtAl);
  expect(await exportedBy(page, "Exportar .rtf")).toMatch(/^\{\\rtf1.*, et al\./s);

  await page.getByRole("radio", { name: "APA 7" }).click();
  await expect(reference(page, `https://doi.org/${ofEight.doi}`)).toBeVisible();
  await expect(page.getByTestId("drag-handle")).toHaveCount(0);
  expect(await sharedText(page)).toContain(`https://doi.org/${ofEight.doi}`);
  await reference(page, ofEight.doi).click();
  await expectAccessible(page);
  await button(page, "Ver fuente").click();
  await expect(page.getByRole("dialog")).toContainText(`PMID ${ofEight.pmid}`);
});

test("offline edits survive a restart, export, and sync once", async ({
  page,
  stack,
  openAs,
  network,
}) => {
  const user = await stack.newUser();
  const id = await seedCollection(user, "Marco", titled("Uno.", "Dos.", "Tres.", "Cuatro."));
  await openAs(user, `/tesis/${id}`);
  await expect(page.getByText("Sincronizada")).toBeVisible();
  await network.goOffline();

  const { height } = await reference(page, "Uno.").boundingBox();
  await touchDrag(handleOf(page, "Uno."), { y: 2.2 * height });
  await expectOrder(page, ["Dos.", "Tres.", "Uno.", "Cuatro."]);
  await reference(page, "Dos.").click();
  await button(page, "Bajar").click();
  await expectOrder(page, ["Tres.", "Dos."]);
  await button(page, "Quitar").click();
  await expectOrder(page, ["Tres.", "Uno."]);
  await button(page, "Deshacer").click();
  await expectOrder(page, ["Tres.", "Dos.", "Uno."]);
  await reference(page, "Cuatro.").click();
  await button(page, "Quitar").click();
  await expect(page.getByText("3 referencias")).toBeVisible();

  await page.reload();
  await openMenu(page);
  await expect(page.getByRole("button", { name: "Enviar a mi correo" })).toBeDisabled();
  await button(page, "Cambiar nombre").click();
  await page.getByRole("textbox", { name: "Nombre de la colección" }).fill("Antecedentes");
  await button(page, "Guardar").click();
  await expect(page.getByText("Pendiente de sincronizar")).toBeVisible();
  expect(await sharedText(page)).toMatch(/^1\..*Tres.*\n\n2\..*Dos.*\n\n3\..*Uno.*$/);

  const sent = [];
  page.on("request", (request) => {
    if (request.method() === "POST") sent.push(request.postDataJSON().operation.type);
  });
  await network.goOnline();
  await expect(page.getByText("Cambios sincronizados")).toBeVisible();
  expect(sent).toEqual(["move", "move", "remove", "add", "remove", "rename"]);
  expect(await storedTitles(user)).toEqual({ Antecedentes: ["Tres.", "Dos.", "Uno."] });

  await openMenu(page);
  await button(page, "Eliminar colección").click();
  await button(page, "Eliminar").click();
  await expect(page.getByText("Aún no tienes colecciones")).toBeVisible();
  await expect.poll(() => storedTitles(user)).toEqual({});
});

test("a reference held at the edge scrolls a long list along", async ({ page, stack, openAs }) => {
  const user = await stack.newUser();
  const titles = Array.from({ length: 40 }, (_, index) => `Estudio ${index + 1}.`);
  await openAs(user, `/tesis/${await seedCollection(user, "Larga", titled(...titles))}`);

  await handleOf(page, "Estudio 1.").hover();
  expect(await references(page).count()).toBeLessThan(30);
  await page.mouse.down();
  await page.mouse.move(350, 800, { steps: 8 });
  await expect(page.getByTestId("lifted-reference")).toHaveText(/^40\D.*Estudio 1\./);
  await page.mouse.up();
  await expect.poll(() => storedTitles(user)).toEqual({ Larga: [...titles.slice(1), titles[0]] });
});

test("pasted identifiers become references, which leave as RIS, BibTeX and mail", async ({
  page,
  stack,
  openAs,
}) => {
  const user = await stack.newUser();
  await openAs(user, "/tesis");
  await button(page, "Crear colección").click();
  await page.getByRole("textbox", { name: "Nombre de la colección" }).fill("Discusión");
  await page.keyboard.press("Enter");
  await expect(button(page, "Exportar .rtf")).toBeDisabled();

  await button(page, "Añadir por PMID, DOI o enlace").click();
  const field = page.getByRole("textbox", { name: "PMID, DOI o enlaces" });
  await field.click();
  await field.fill("10.5555/FICTICIO.99000101.\n\nPMID: 99000108, 98765432\nmi apunte");
  await field.selectText();
  await page.keyboard.press("ArrowLeft");
  await page.keyboard.type("https://doi.org/");
  await expect(field).toHaveValue(/^https:\/\/doi\.org\/10\.5555/);
  await button(page, "Buscar").click();
  await expect(page.getByText(/No encontramos.*98765432/s)).toBeVisible();
  await expect(page.getByText(/No reconocimos.*mi apunte/s)).toBeVisible();
  await expect(page.getByRole("checkbox", { name: "Retractado" })).not.toBeChecked();
  await expectAccessible(page);
  await button(page, "Añadir").click();
  await expect(references(page)).toHaveCount(1);

  await openMenu(page);
  const ris = await exportedBy(page, "Exportar RIS");
  expect(ris).toContain("DO  - 10.5555/ficticio.99000101");
  await openMenu(page);
  expect(await exportedBy(page, "Exportar BibTeX")).toContain("pmid = {99000101}");
  await openMenu(page);
  await page.getByRole("button", { name: "Enviar a mi correo" }).click();
  await expect(page.getByText(`Enviamos los archivos a ${user.email}`)).toBeVisible();
  const { attachments } = await stack.inbox.nextMail(user.email);
  expect(attachments.map(({ filename }) => filename)).toEqual(
    ["rtf", "ris", "bib"].map((format) => `referencias-discusion.${format}`),
  );
  expect(String(attachments[1].content)).toBe(ris);
});

test("a reference tapped at the foot of the screen brings its actions into view", async ({
  page,
  stack,
  openAs,
}) => {
  const user = await stack.newUser();
  await page.setViewportSize({ width: 320, height: 568 });
  await openAs(
    user,
    `/tesis/${await seedCollection(user, "Marco", titled("Uno.", "Dos.", "Tres."))}`,
  );
  await expect(reference(page, "Dos.")).toBeInViewport();
  const dock = await button(page, "Exportar .rtf").boundingBox();
  await page.mouse.click(dock.x + 60, dock.y - 20);
  await expect(button(page, "Quitar")).toBeInViewport({ ratio: 1 });
});
