import { join } from "node:path";
import { meaningPrompt } from "@sustento/api/answering/check/meaning";
import { draftAnswer } from "@sustento/api/answering/draft-answer";
import { draftPrompt } from "@sustento/api/answering/draft/prompt";
import { draftSettings } from "@sustento/api/answering/draft/settings";
import { estimateTokens } from "@sustento/api/model/estimate-tokens";
import { readCorpus } from "@sustento/dev-server/literature/corpus";
import { startLiteratureServer } from "@sustento/dev-server/literature/server";
import { z } from "zod";
import { examinedClaims, readLines, sampleOf } from "../claims/data";
import { NO_LIMIT, realModel } from "../claims/real-model";
import { notMeasured, outcomeOf, type EvalContext, type Row } from "../part";
import { findOn, NO_MODEL } from "../search/finder";

const LIMIT = 3500;
const TARGET = `at most ${LIMIT}`;
const COUNTED = "Prompt tokens a question, as the model's server counts them";
const TYPICAL_SENTENCES = 6;

const tokensOf = ({ instructions, input }) => estimateTokens(`${instructions} ${input}`);

function row(measure: string, tokens: number, detail: string): Row {
  const figure = `${Math.round(tokens)} (${detail})`;
  return { measure, figure, target: TARGET, outcome: outcomeOf(tokens <= LIMIT) };
}

/** Takes each sentence to be checked in a call of its own, which is the dearest case. */
async function estimated(server, questions: string[], dataFolder: string): Promise<Row> {
  const settings = z.object(draftSettings).parse(process.env);
  const spent = { plan: 0, draft: 0, check: 0 };
  const json = (prompt, signal) => {
    spent.plan += tokensOf(prompt) / questions.length;
    return NO_MODEL.json(prompt, signal);
  };
  for (const question of questions) {
    const findings = await findOn(server, { ...NO_MODEL, json }, question);
    spent.draft += tokensOf(draftPrompt({ ...findings, question }, settings)) / questions.length;
  }
  const claims = examinedClaims(dataFolder).filter(({ examined }) => !examined.dropped);
  for (const { examined } of claims)
    spent.check += tokensOf(meaningPrompt([examined])) / claims.length;

  const [plan, draft, check] = Object.values(spent).map(Math.round);
  return row(
    "Prompt tokens a question, estimated",
    plan + draft + TYPICAL_SENTENCES * check,
    `plan ${plan}, draft ${draft}, ${TYPICAL_SENTENCES} checks of ${check}`,
  );
}

async function counted(server, questions: string[]): Promise<Row> {
  const services = realModel();
  let kept = 0;
  for (const question of questions) {
    const findings = await findOn(server, services.model, question);
    if (findings.papers.length === 0) continue;
    for await (const verdict of draftAnswer(services, { ...findings, question }, NO_LIMIT)) {
      if (verdict.kept) kept++;
    }
  }
  const tokens = services.calls.reduce((sum, call) => sum + call.promptTokens, 0);
  const detail = `${questions.length} questions, ${kept} sentences kept`;
  const counts = row(COUNTED, tokens / questions.length, detail);
  // A draft that leaves nothing to check is cheap, and no measure of an answer.
  return kept > 0 ? counts : { ...counts, outcome: "not measured" };
}

export default async function tokens({ dataFolder, hasModel }: EvalContext): Promise<Row[]> {
  const questions = readLines(dataFolder, "retrieval.jsonl").map(({ es }) => es);
  const records = await readCorpus(join(dataFolder, "eval/corpus.jsonl.gz"));
  const server = await startLiteratureServer({ records });
  try {
    return [
      await estimated(server, sampleOf(questions, 20), dataFolder),
      hasModel ? await counted(server, sampleOf(questions)) : notMeasured(COUNTED, TARGET),
    ];
  } finally {
    await server.stop();
  }
}
