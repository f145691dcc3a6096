import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { isDeepStrictEqual } from "node:util";
import { SEARCH_SIZE } from "@sustento/api/literature/literature-source";
import { ORIGINS } from "@sustento/shared";
import { outcomeOf, type EvalContext, type Row } from "../part";
import { differences, type Expected } from "../wire/compare";
import { replay } from "../wire/replay";

interface Reply {
  file: string;
  body: string;
}

/** Each case is what went wrong with it, or null. */
function row(measure: string, cases: (string | null)[]): Row {
  const problems = cases.filter((problem) => problem !== null);
  for (const problem of problems) console.error(problem);
  return {
    measure,
    figure: `${cases.length - problems.length} of ${cases.length}`,
    target: "all",
    outcome: outcomeOf(cases.length > 0 && problems.length === 0),
    mustHold: true,
  };
}

async function checkRecords(reply: Reply, expected: Expected[]) {
  const records = await replay({ ...reply, pmids: expected.map(({ id }) => id) });
  const cases = expected.map((wanted, at) => {
    const found = differences(records?.[at], wanted);
    return found.length > 0 ? `${reply.file} ${wanted.id}: ${found.join("; ")}` : null;
  });
  const isWhole = records?.length === expected.length;
  return isWhole ? cases : [...cases, `${reply.file}: not ${expected.length} records`];
}

async function checkError(reply: Reply) {
  return (await replay(reply)) ? `${reply.file}: read as a success` : null;
}

/** A word that PubMed did not know is asked for as a concept of its own, so no hit may count. */
async function checkHits(reply: Reply) {
  const { idlist = [], errorlist } = JSON.parse(reply.body).esearchresult ?? {};
  const unknown: string[] = errorlist?.phrasesnotfound ?? [];
  const concepts = ["anything", ...unknown].map((term) => [term]);
  const pmids = (await replay({ ...reply, concepts }))?.map(({ paper }) => paper.pmid);
  const wanted = unknown.length > 0 ? [] : idlist.slice(0, SEARCH_SIZE);
  return isDeepStrictEqual(pmids, wanted) ? null : `${reply.file}: wrong hits`;
}

export default async function wire({ dataFolder }: EvalContext): Promise<Row[]> {
  const read = (file: string) => readFileSync(join(dataFolder, "wire", file), "utf8");
  const expected = JSON.parse(read("expected.json"));
  const replies = ORIGINS.flatMap((origin) =>
    readdirSync(join(dataFolder, "wire", origin)).map((name) => `${origin}/${name}`),
  ).map((file) => ({ file, body: read(file) }));

  const isError = ({ file }: Reply) => expected[file]?.error || /error-in|rate-limit/.test(file);
  const withRecords = replies.filter(({ file }) => Array.isArray(expected[file]));
  const withHits = replies.filter(
    (reply) => /(esearch-.*|zero-hits)\.json$/.test(reply.file) && !isError(reply),
  );
  const records = await Promise.all(
    withRecords.map((reply) => checkRecords(reply, expected[reply.file])),
  );
  return [
    row("Recorded records read as expected", records.flat()),
    row("Recorded hit lists read as expected", await Promise.all(withHits.map(checkHits))),
    row(
      "Error bodies read as failures",
      await Promise.all(replies.filter(isError).map(checkError)),
    ),
  ];
}
