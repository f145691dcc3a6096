import { applyOperation } from "@sustento/shared";
import { aPaper } from "@sustento/shared/testing";
import fc from "fast-check";
import { afterAll, expect, test } from "vitest";
import { aPhone, FATES } from "../support/thesis-phone";
import { startTestStack } from "../support/test-stack";

const stack = await startTestStack();
afterAll(() => stack.stop());

const PAPERS = Array.from({ length: 10 }, () => aPaper());
const pick = (items, choice: number) => items[choice % items.length];

/** Each takes a phone, one of the collections that it shows, and two arbitrary numbers. */
const EDITS = {
  add: ({ editor }, { id }, a, b) => editor.add(id, [pick(PAPERS, a), pick(PAPERS, b)]),
  rename: ({ editor }, { id }, a) => editor.rename(id, `Nombre ${a}`),
  style: ({ editor }, { id }, a) => editor.setStyle(id, pick(["apa7", "vancouver"], a)),
  delete: ({ editor }, { id }) => editor.delete(id),
  move: ({ editor }, { id, references }, a, b) =>
    references.length && editor.move(id, pick(references, a).id, b % references.length),
  async remove(phone, { id, references }, a) {
    if (references.length) phone.undo = await phone.editor.remove(id, pick(references, a).id);
  },
};
const WEIGHTS = {
  sync: 10,
  add: 7,
  move: 6,
  remove: 5,
  undo: 3,
  restart: 3,
  rename: 3,
  style: 2,
  create: 1,
  delete: 1,
  expire: 1,
};

const step = fc.record({
  action: fc.constantFrom(...Object.entries(WEIGHTS).flatMap(([name, n]) => Array(n).fill(name))),
  numbers: fc.array(fc.nat(999), { minLength: 4, maxLength: 4 }),
  fates: fc.array(fc.constantFrom("delivered", "delivered", ...FATES), { maxLength: 6 }),
});

async function take(phones, { action, numbers: [who, where, a, b], fates }) {
  const phone = pick(phones, who);
  const shown = await phone.shown();
  if (action === "sync") await phone.sync(fates);
  else if (action === "undo") await phone.undo?.();
  else if (action === "expire") await phone.signInAgain();
  else if (action === "restart") {
    phone.restart();
    expect(await phone.shown()).toEqual(shown);
  } else if (action === "create" || shown.length === 0) await phone.editor.create(`Nueva ${a}`);
  else await EDITS[action](phone, pick(shown, where), a, b);
}

/** What the operations of one collection should leave, given in the order they first arrived. */
function expectOutcome(operations, collection) {
  const of = (...types) => operations.filter(({ type }) => types.includes(type));
  if (of("delete").length > 0) return expect(collection).toBeUndefined();

  const removed = new Set(of("remove").map(({ referenceId }) => referenceId));
  const added = of("add").flatMap(({ references }) => references);
  expect(collection.name).toBe(of("create", "rename").at(-1).name);
  expect(collection.style).toBe(of("style").at(-1)?.style ?? "vancouver");
  expect(collection.references.filter(({ id }) => removed.has(id))).toEqual([]);
  for (const { pmid } of PAPERS) {
    const copies = (references) => references.filter(({ paper }) => paper.pmid === pmid);
    const untouched = copies(added).length > 0 && !copies(added).some(({ id }) => removed.has(id));
    expect(untouched ? [1] : [0, 1]).toContain(copies(collection.references).length);
  }
  const eachOnce = operations.reduce(
    (held, next) => applyOperation(held, next, 0).collection,
    null,
  );
  expect(collection).toEqual(eachOnce);
}

test("two phones converge through lost and repeated calls, restarts and expired sign-ins", async () => {
  const property = fc.asyncProperty(
    fc.noBias(fc.array(step, { minLength: 40, maxLength: 40 })),
    async (steps) => {
      await stack.reset();
      const user = await stack.newUser();
      const arrived = new Map();
      const [first, second, third] = [1, 2, 3].map(() => aPhone(stack.apiUrl, user, arrived));

      for (const each of steps) await take([first, second], each);
      for (const phone of [first, second, first, third]) expect(await phone.sync()).toBeNull();

      const collections = await third.shown();
      for (const phone of [first, second]) {
        expect(await phone.shown()).toEqual(collections);
        expect([...phone.queued].filter((id) => !arrived.has(id))).toEqual([]);
        expect([...phone.values.keys()].sort()).toEqual([...third.values.keys()].sort());
      }
      const operations = [...arrived.values()];
      for (const id of new Set(operations.map(({ collectionId }) => collectionId))) {
        expectOutcome(
          operations.filter(({ collectionId }) => collectionId === id),
          collections.find((collection) => collection.id === id),
        );
      }
    },
  );
  await fc.assert(property, { seed: 44, numRuns: 12, endOnFailure: true });
});

test("edits that a pull has brought back are not laid over the copy again", async () => {
  const phone = aPhone(stack.apiUrl, await stack.newUser());
  const id = await phone.editor.create("Marco");
  await phone.editor.add(id, PAPERS.slice(0, 3));
  await phone.sync();
  const [a, b, c] = (await phone.shown())[0].references;
  await phone.editor.move(id, a.id, 2);
  await phone.editor.move(id, c.id, 0);

  // Both moves and the pull get through; the history's pull does not, so the outbox keeps them.
  expect(await phone.sync(["delivered", "delivered", "delivered", "requestLost"])).not.toBeNull();
  phone.restart();
  expect((await phone.shown())[0].references).toEqual([c, b, a]);
});

test("500 references take small keys, and a full store loses no edit", async () => {
  const phone = aPhone(stack.apiUrl, await stack.newUser());
  const authorList = Array.from({ length: 474 }, (_, n) => ({
    family: `Autor${n}`,
    initials: "AB",
  }));
  const papers = Array.from({ length: 500 }, (_, n) =>
    aPaper({ abstract: "Text. ".repeat(500), ...(n % 25 === 0 && { authorList }) }),
  );
  const id = await phone.editor.create("Revisión");
  await phone.editor.add(id, papers);
  const largestValue = () => Math.max(...[...phone.values.values()].map((value) => value.length));
  expect(largestValue()).toBeLessThan(200_000);

  phone.full = true;
  await expect(phone.editor.rename(id, "Sin sitio")).rejects.toThrow("No room");
  expect(await phone.sync()).toBeNull();
  expect(await phone.shown()).toMatchObject([{ name: "Revisión", references: { length: 500 } }]);

  phone.full = false;
  await phone.editor.setStyle(id, "apa7");
  await phone.sync();
  phone.restart();
  expect((await phone.shown())[0].references.map(({ paper }) => paper)).toEqual(papers);
  expect(largestValue()).toBeLessThan(30_000);
});
