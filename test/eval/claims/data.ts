import { readFileSync } from "node:fs";
import { join } from "node:path";
import { gunzipSync } from "node:zlib";
import { examinerOf } from "@sustento/api/answering/check/examine";
import type { Paper } from "@sustento/shared";
import { aPaper } from "@sustento/shared/testing";

export function readLines(dataFolder: string, name: string) {
  const bytes = readFileSync(join(dataFolder, "eval", name));
  const text = (name.endsWith(".gz") ? gunzipSync(bytes) : bytes).toString();
  return text
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line));
}

export function corpusPapers(dataFolder: string): (pmid: string) => Paper {
  const records = new Map(
    readLines(dataFolder, "corpus.jsonl.gz").map((each) => [each.pmid, each]),
  );
  return (pmid) => {
    const { title, abstract, year } = records.get(pmid);
    return aPaper({ pmid, title, abstract, year, studyType: null });
  };
}

/** The labelled claims, each with what code makes of it when it cites its paper. */
export function examinedClaims(dataFolder: string) {
  const paperOf = corpusPapers(dataFolder);
  return readLines(dataFolder, "claims.jsonl").map((claim) => {
    const paper = paperOf(claim.pmid);
    const examined = examinerOf([paper])(claim.claimEs.replace(/\.?$/, " [1]."));
    return { ...claim, abstract: paper.abstract, examined };
  });
}

export function share(count: number, total: number): string {
  return `${Math.round((100 * count) / total)}% (${count} of ${total})`;
}

/** All the items, or EVAL_SAMPLE of them evenly spread, for a model that is slow. */
export function sampleOf<Item>(items: Item[], wanted = Number(process.env.EVAL_SAMPLE)): Item[] {
  const size = Math.min(items.length, wanted || items.length);
  return Array.from({ length: size }, (_, at) => items[Math.floor((at * items.length) / size)]);
}
