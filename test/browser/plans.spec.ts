import { currentPeriod } from "@sustento/api/quota/allowance";
import { quotaPeriods } from "@sustento/db";
import { answerPage } from "./answer-page";
import { expect, expectAccessible, METFORMIN, newEmail, test } from "./support";

test("with no queries left, asking offers Pro, and buying it keeps the question", async ({
  page,
  openAs,
  stack,
}) => {
  const { ask, button, expectAnswered, field, sheet, text } = answerPage(page);
  const user = await stack.newUser();
  await stack.db
    .insert(quotaPeriods)
    .values({ userId: user.userId, periodStart: currentPeriod, used: 10 });
  await openAs(user);
  await expect(page.getByRole("img", { name: "0 de 10 este mes", exact: true })).toBeVisible();

  await ask(METFORMIN);
  await expect(sheet.getByRole("heading", { name: "Usaste tus 10 consultas" })).toBeVisible();
  await expect(sheet).toContainText(/Se renuevan el 1 de \p{L}+\./u);
  await expect(sheet).toContainText("S/ 19.90 al mes");
  await expect(sheet.getByRole("link", { name: "Privacidad" })).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);
  await page.emulateMedia({ colorScheme: "dark" });
  await expectAccessible(page);

  await button("Suscribirme a Pro").click();
  await expect(sheet).toBeHidden();
  await expect(page.getByRole("img", { name: "290 de 300 este mes" })).toBeVisible();
  expect(await user.get("/account")).toMatchObject({ plan: "pro", quota: { total: 300 } });
  await expect(field).toHaveValue(METFORMIN);

  await button("Preguntar").click();
  await expectAnswered();
  await expect(text("289 de 300 este mes")).toBeVisible();
});

test("a purchase passes to another account only once its owner is deleted, and its end falls back", async ({
  page,
  openAs,
  stack,
}) => {
  const { button, sheet, text } = answerPage(page);
  const owner = await stack.newUser();
  await openAs(owner, "/cuenta");
  await button("Planes").click();
  await button("Suscribirme a Pro").click();
  await expect(text("0 de 300 usadas")).toBeVisible();

  await openAs(await stack.newUser(newEmail("unmsm.edu.pe")), "/cuenta");
  await button("Restaurar compras").click();
  await expect(text(/pertenece a otra cuenta/)).toBeVisible();
  await expect(text("0 de 40 usadas")).toBeVisible();

  await owner.delete("/account");
  await button("Restaurar compras").click();
  await expect(text("0 de 300 usadas")).toBeVisible();

  await button("Planes").click();
  await button("Gestionar suscripción").click();
  await button("Terminar Pro").click();
  await expect(sheet.getByRole("button", { name: "Suscribirme a Pro" })).toBeVisible();
  await expect(text("0 de 40 usadas")).toBeVisible();
});
