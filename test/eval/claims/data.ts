import { readFileSync } from "node:fs";
import { join } from "node:path";
import { gunzipSync } from "node:zlib";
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

export function share(count: number, total: number): string {
  return `${Math.round((100 * count) / total)}% (${count} of ${total})`;
}

/** All the items, or EVAL_SAMPLE of them evenly spread, for a model that is slow. */
export function sampleOf<Item>(items: Item[]): Item[] {
  const size = Math.min(items.length, Number(process.env.EVAL_SAMPLE) || items.length);
  return Array.from({ length: size }, (_, at) => items[Math.floor((at * items.length) / size)]);
}
