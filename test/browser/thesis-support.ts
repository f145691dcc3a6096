import { randomUUID } from "node:crypto";
import type { Page } from "@playwright/test";
import { referenceBatches, type Paper } from "@sustento/shared";
import { aPaper } from "@sustento/shared/testing";
import type { ApiUser } from "../support/api-client";

export const button = (page: Page, name: string) => page.getByRole("button", { name, exact: true });

export const titled = (...titles: string[]) => titles.map((title) => aPaper({ title }));

/** Makes a collection as another phone would, and gives its id. */
export async function seedCollection(user: ApiUser, name: string, papers: Paper[]) {
  const collectionId = randomUUID();
  const adds = referenceBatches(papers, randomUUID).map((references) => ({
    type: "add",
    references,
  }));
  for (const change of [{ type: "create", name }, ...adds])
    await user.post("/thesis/operations", {
      operation: { id: randomUUID(), collectionId, ...change },
    });
  return collectionId;
}

/** The titles that the server holds, in order, by the name of their collection. */
export async function storedTitles(user: ApiUser) {
  const { collections, references } = await user.get("/thesis");
  const titleOf = (id: string) => references.find((reference) => reference.id === id).paper.title;
  return Object.fromEntries(
    collections.map(({ name, referenceIds }) => [name, referenceIds.map(titleOf)]),
  );
}
