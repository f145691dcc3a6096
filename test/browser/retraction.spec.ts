import { startRound } from "@sustento/api/retractions/round";
import { evidenceTexts } from "@sustento/shared";
import { expect, expectAccessible, test } from "./support";
import { button, seedCollection } from "./thesis-support";

test("a later retraction reaches the collection, the old answer and its shared page", async ({
  page,
  stack,
  openAs,
  network,
}) => {
  const user = await stack.newUser();
  const query = await user.ask();
  const cited = query.sources[query.sentences[0].citations[0].number - 1];
  const share = await user.post("/shares", { queryId: query.id });
  await openAs(user, `/tesis/${await seedCollection(user, "Marco", [cited])}`);
  await expect(page.getByTestId("reference")).not.toContainText("Retractado");

  stack.literature.retract(cited.pmid);
  await startRound(stack.services);

  await page.reload();
  await expect(page.getByTestId("reference")).toContainText(/Retractado.*\[Retracted\]$/);
  await button(page, "Volver").click();
  await expect(page.getByText("1 retractada")).toBeVisible();
  await expectAccessible(page);

  await network.goOffline();
  await page.goto(`/respuesta/${query.id}`);
  await expect(page.getByText(evidenceTexts.retractedSince)).toBeVisible();

  await network.goOnline();
  await page.goto(share.url);
  await expect(page.getByText(evidenceTexts.retractedSince)).toBeVisible();
});
