import { readFile } from "node:fs/promises";
import { join } from "node:path";
import type { Findings } from "@sustento/api/answering/find-sources";
import { readCorpus } from "@sustento/dev-server/literature/corpus";
import { startLiteratureServer } from "@sustento/dev-server/literature/server";
import { notMeasured, outcomeOf, type EvalContext, type Row } from "../part";
import { findOn, NO_MODEL, realModel } from "../search/finder";

interface Question {
  es: string;
  relevant: string[];
}

const TARGET = 0.73;

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);
const gain = (hits: boolean[]) => sum(hits.map((hit, at) => Number(hit) / Math.log2(at + 2)));

function ndcg({ papers }: Findings, { relevant }: Question) {
  const ideal = relevant.slice(0, 8).map(() => true);
  return gain(papers.map((paper) => relevant.includes(paper.pmid ?? ""))) / gain(ideal);
}

export default async function ({ dataFolder, hasModel }: EvalContext): Promise<Row[]> {
  const lines = await readFile(join(dataFolder, "eval/retrieval.jsonl"), "utf8");
  const questions: Question[] = lines
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line));
  const records = await readCorpus(join(dataFolder, "eval/corpus.jsonl.gz"));
  const server = await startLiteratureServer({ records });

  async function ranking(planner: string, model: typeof NO_MODEL | null): Promise<Row> {
    const measure = `nDCG@8 from the Spanish question, ${planner}`;
    const target = `at least ${TARGET}`;
    if (!model) return notMeasured(measure, target);
    server.reset();
    const scores: number[] = [];
    for (const question of questions) {
      scores.push(ndcg(await findOn(server, model, question.es), question));
    }
    const mean = sum(scores) / questions.length;
    const requests = server.requests.filter(({ origin }) => origin === "pubmed").length;
    const figure = `${mean.toFixed(3)} (${(requests / questions.length).toFixed(1)} PubMed requests each)`;
    return { measure, figure, target, outcome: outcomeOf(mean >= TARGET) };
  }

  async function retractions(): Promise<Row> {
    const retracted = new Set(questions.map(({ relevant }) => relevant[0]));
    retracted.forEach((pmid) => server.retract(pmid));
    let shown = 0;
    for (const { es } of questions) {
      const { papers } = await findOn(server, NO_MODEL, es);
      shown += papers.filter((paper) => retracted.has(paper.pmid ?? "")).length;
    }
    return {
      measure: "Retracted papers among sources, after retracting a relevant one for each question",
      figure: `${shown} of ${retracted.size}`,
      target: "0",
      outcome: outcomeOf(shown === 0),
      mustHold: true,
    };
  }

  try {
    return [
      await ranking("glossary alone", NO_MODEL),
      await ranking("model and glossary", hasModel ? realModel() : null),
      await retractions(),
    ];
  } finally {
    await server.stop();
  }
}
