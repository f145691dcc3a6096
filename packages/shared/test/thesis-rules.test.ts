import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import {
  applyOperation,
  collectionNameSchema,
  referenceBatches,
  referenceRecord,
  referenceText,
  thesisEndpoints,
} from "../src";
import { aPaper, aSource } from "./builders";

const reference = (id, fields = {}) => ({ id, paper: aPaper(fields) });
const held = [reference("a"), reference("b"), reference("c")];
const collection = { id: "x", name: "Marco", style: "vancouver", references: held };

function orderAfter(operation) {
  return applyOperation(collection, operation, 1)
    .collection.references.map(({ id }) => id)
    .join("");
}

test.each([
  ["goes to the top", "c", { afterId: null, index: 0 }, "cab"],
  ["follows its neighbour, wherever that went", "a", { afterId: "c", index: 1 }, "bca"],
  ["falls back on its index when the neighbour is gone", "a", { afterId: "z", index: 1 }, "bac"],
  ["does not bring back a removed reference", "z", { afterId: null, index: 0 }, "abc"],
])("a move %s", (_name, referenceId, place, order) => {
  expect(orderAfter({ type: "move", referenceId, place })).toBe(order);
});

test("a paper is held once, known by its PMID, its DOI or its title", () => {
  const { pmid, doi, title } = held[0].paper;
  const references = [
    reference("p", { pmid }),
    reference("d", { doi: doi.toUpperCase() }),
    reference("t", { title: `[${title.toUpperCase()}]` }),
    reference("n", { pmid: "1" }),
    reference("m", { pmid: "1" }),
    reference("a"),
  ];
  expect(orderAfter({ type: "add", references })).toBe("abcn");
});

test("a name is one clean line of 1 to 80 characters", () => {
  const problem = (name) => collectionNameSchema.safeParse(name).error?.issues[0].message;
  expect(collectionNameSchema.parse("  Marco\r\n teo\u0301rico\u200B ")).toBe("Marco teórico");
  expect(problem("🩺".repeat(80))).toBeUndefined();
  expect(problem("a".repeat(81))).toBe("name_too_long");
  expect(problem(" \u200B ")).toBe("name_required");
});

test("papers of any size travel in operations that the API takes", () => {
  const signedBy = (count) =>
    aSource({
      authorList: Array.from({ length: count }, (_, n) => ({ family: `陳${n}`, initials: "A" })),
    });
  const papers = [...Array(20).fill(474), 15_000, ...Array(120).fill(1)].map(signedBy);
  const batches = referenceBatches(papers, randomUUID);

  for (const references of batches) {
    const operation = { id: randomUUID(), collectionId: randomUUID(), type: "add", references };
    expect(thesisEndpoints.apply.input.safeParse({ operation }).error).toBeUndefined();
    expect(Buffer.byteLength(JSON.stringify({ operation }))).toBeLessThan(512_000);
  }
  const saved = batches.flat().map(({ paper }) => paper);
  const cited = (paper) => referenceText(referenceRecord(paper), "apa7");
  expect(saved.map(cited)).toEqual(papers.map(cited));
  expect(saved[0].authorList).toHaveLength(474);
  expect(saved[0]).not.toHaveProperty("queryId");
});
