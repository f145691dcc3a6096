import { randomUUID } from "node:crypto";
import { thesisCollections, thesisOperations, thesisReferences } from "@sustento/db";
import { THESIS_LIMITS } from "@sustento/shared";
import { aPaper } from "@sustento/shared/testing";
import { eq, sql } from "drizzle-orm";
import { expect, test } from "vitest";
import { startTestApi } from "./support/api";
import { queuedBehind } from "./support/queued-behind";

const api = await startTestApi();

const some = (count: number, fields = {}) =>
  Array.from({ length: count }, () => ({ id: randomUUID(), paper: aPaper(fields) }));
const idsOf = (references) => references.map(({ id }) => id);

async function aCollection(name = "Marco teórico") {
  const user = await api.signIn();
  const collectionId = randomUUID();
  const edit = (change, as = user) =>
    as.post("/thesis/operations", { operation: { id: randomUUID(), collectionId, ...change } });
  const changes = async (cursor = 0) => (await user.get(`/thesis?cursor=${cursor}`)).body;
  const mail = (as = user) => as.post(`/thesis/collections/${collectionId}/mail`);
  await edit({ type: "create", name });
  return { user, collectionId, edit, changes, mail };
}

test("a move sends the new order and no paper", async () => {
  const { edit, changes } = await aCollection();
  const [a, b, c] = some(3);
  await edit({ type: "add", references: [a, b, c] });
  const first = await changes();
  expect(first.references).toEqual(expect.arrayContaining([a, b, c]));

  await edit({ type: "move", referenceId: c.id.toUpperCase(), place: { afterId: null, index: 0 } });
  const second = await changes(first.cursor);
  expect(second).toMatchObject({
    references: [],
    collections: [{ referenceIds: idsOf([c, a, b]) }],
  });
  expect(await changes(second.cursor)).toMatchObject({ collections: [], cursor: second.cursor });
  expect(await changes(2 ** 40)).toMatchObject({ error: { code: "invalid_request" } });
});

test("a repeated operation neither overrides a later one nor brings anything back", async () => {
  const { edit, changes } = await aCollection();
  const references = some(1);
  const early = [
    { id: randomUUID(), type: "add", references },
    { id: randomUUID(), type: "rename", name: "Antes" },
  ];
  await Promise.all([...early, ...early].map((change) => edit(change)));
  await edit({ type: "remove", referenceId: references[0].id });
  await edit({ type: "rename", name: "Después" });
  for (const change of early) expect((await edit(change)).status).toBe(204);
  expect((await changes()).collections).toMatchObject([{ name: "Después", referenceIds: [] }]);
});

test("deletion erases a collection's content and wins over later edits", async () => {
  const { collectionId, edit, changes } = await aCollection();
  await edit({ type: "add", references: some(2) });
  await edit({ type: "delete" });
  expect((await edit({ type: "create", name: "Otra vez" })).status).toBe(204);
  expect((await edit({ type: "add", references: some(1) })).status).toBe(204);

  expect(await changes()).toMatchObject({ collections: [], deletedIds: [collectionId] });
  for (const table of [thesisReferences, thesisOperations])
    expect(await api.db.$count(table, eq(table.collectionId, collectionId))).toBe(0);
  const rows = api.db
    .select()
    .from(thesisCollections)
    .where(eq(thesisCollections.id, collectionId));
  expect(await rows).toMatchObject([{ name: "" }]);
});

test("someone else's collection is as unknown as one that never was", async () => {
  const { edit, changes, mail } = await aCollection();
  await edit({ type: "add", references: some(1) });
  const stranger = await api.signIn();
  const replies = [
    await edit({ type: "delete" }, stranger),
    await edit({ type: "create", name: "Mía" }, stranger),
    await edit({ type: "delete", collectionId: randomUUID() }),
    await mail(stranger),
  ];
  expect(replies.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
  expect((await stranger.get("/thesis")).body).toMatchObject({ collections: [], references: [] });
  expect((await changes()).collections).toMatchObject([{ name: "Marco teórico" }]);
});

test("an id that another user takes at the same moment is theirs alone", async () => {
  const { edit } = await aCollection();
  const theirs = {
    id: randomUUID(),
    userId: (await api.signIn()).id,
    name: "Suya",
    style: "apa7",
    revision: 1,
  };
  const take = (tx) => tx.insert(thesisCollections).values(theirs);
  const create = () => edit({ type: "create", name: "Mía", collectionId: theirs.id });
  expect(await queuedBehind(api, take, [create])).toEqual([404]);
});

test("a full collection arrives in pages, and refuses one more even on a second try", async () => {
  const { edit, changes } = await aCollection();
  const references = some(THESIS_LIMITS.referencesPerCollection);
  for (let at = 0; at < references.length; at += 45)
    await edit({ type: "add", references: references.slice(at, at + 45) });

  const pages = [await changes()];
  while (pages.at(-1).more) pages.push(await changes(pages.at(-1).cursor));
  expect(Math.max(...pages.map((page) => page.references.length))).toBeLessThan(150);
  expect(idsOf(pages.flatMap((page) => page.references)).sort()).toEqual(idsOf(references).sort());
  expect(pages.at(-1).collections[0].referenceIds).toEqual(idsOf(references));

  const oneMore = { id: randomUUID(), type: "add", references: some(1) };
  expect((await edit(oneMore)).body.error).toEqual({
    code: "collection_full",
    message: expect.stringContaining("1000"),
  });
  await edit({ type: "remove", referenceId: references[0].id });
  expect((await edit(oneMore)).status).toBe(409);
});

test("an account's references stop at their size in bytes, until some are removed", async () => {
  const { collectionId, edit } = await aCollection();
  const [huge] = some(1);
  await edit({ type: "add", references: [huge] });
  await api.db
    .update(thesisReferences)
    .set({ paper: sql`paper || jsonb_build_object('abstract', repeat('a', 30000000))` })
    .where(eq(thesisReferences.collectionId, collectionId));

  const other = { collectionId: randomUUID() };
  await edit({ type: "create", name: "Otra", ...other });
  const add = () => edit({ type: "add", references: some(1), ...other });
  expect((await add()).body.error).toEqual({
    code: "storage_full",
    message: expect.stringContaining("30 MB"),
  });
  expect((await (await aCollection()).edit({ type: "add", references: some(1) })).status).toBe(204);
  await edit({ type: "remove", referenceId: huge.id });
  expect((await add()).status).toBe(204);
});

test("only live collections count towards their limit", async () => {
  const { edit } = await aCollection();
  const create = () => edit({ type: "create", name: "Otra", collectionId: randomUUID() });
  for (let count = 1; count < THESIS_LIMITS.collections; count++) await create();
  expect((await create()).body.error.code).toBe("too_many_collections");
  await edit({ type: "delete" });
  expect((await create()).status).toBe(204);
});

test.each([
  [{ type: "rename", name: "  " }, "Escribe un nombre"],
  [{ type: "style", style: "harvard" }, "operation.style"],
  [{ type: "add", references: some(51) }, "operation.references"],
  [{ type: "add", references: some(1, { abstract: "a".repeat(160_000) }) }, "operation.references"],
  [{ type: "add", references: some(1, { title: "a".repeat(4001) }) }, "operation.references"],
  [{ type: "add", references: some(1, { url: "javascript:alert(1)" }) }, "paper.url"],
])("a malformed operation is refused with its cause (%#)", async (change, cause) => {
  const { status, body } = await (await aCollection()).edit(change);
  expect([status, body.error.message]).toEqual([400, expect.stringContaining(cause)]);
});

test("the files are mailed to the account's own address, five times an hour", async () => {
  const { user, edit, mail } = await aCollection("Anemia\r\nBcc: <b>niños</b>");
  expect((await mail()).body.error.code).toBe("collection_empty");
  await edit({ type: "add", references: [...some(1), ...some(1, { retracted: true })] });
  await edit({ type: "style", style: "apa7" });

  expect((await mail()).body).toEqual({ email: user.email });
  const { to, subject, text, attachments } = api.mails.at(-1);
  expect([to, subject]).toEqual([user.email, "Tus referencias: Anemia Bcc: <b>niños</b>"]);
  expect(text).toMatch(/las 2 referencias.*APA 7.*uno de los artículos fue retractado/s);
  expect(attachments.map(({ filename }) => filename.slice(-9))).toEqual([
    "nos-b.rtf",
    "nos-b.ris",
    "nos-b.bib",
  ]);
  expect(attachments[0].content).toContain("Example, A., & Sample, B. C. (2024a).");

  for (let sent = 1; sent < 5; sent++) expect((await mail()).status).toBe(200);
  expect((await mail()).status).toBe(429);
});
