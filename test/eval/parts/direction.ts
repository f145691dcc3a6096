import { draftAnswer } from "@sustento/api/answering/draft-answer";
import { foldText } from "@sustento/shared";
import { corpusPapers, readLines, sampleOf, share } from "../claims/data";
import { NO_LIMIT, realModel } from "../claims/real-model";
import { notMeasured, outcomeOf, type EvalContext, type Row } from "../part";

const MEASURE = "First sentence agrees with the experts";
const OPENINGS = { yes: /^si[,:;]/, no: /^no[,:;]/, maybe: /^(es )?incierto/ };

async function ask(model, text: string, question: string): Promise<string | undefined> {
  const prompt = {
    instructions: "Say how the text answers the question, in one English word: yes, no or maybe.",
    input: `Text: ${text}\nQuestion: ${question}\nAnswer yes, no or maybe.`,
    maxTokens: 4,
  };
  let reply = "";
  for await (const part of model.prose(prompt, NO_LIMIT)) reply += part.text ?? "";
  return /\b(yes|no|maybe)\b/.exec(foldText(reply).replace(/\bsi\b/, "yes"))?.[0];
}

async function firstSentence(services, question, paper): Promise<string | undefined> {
  const brief = { question, searchTerms: [], papers: [paper] };
  for await (const { kept } of draftAnswer(services, brief, NO_LIMIT)) if (kept) return kept.text;
}

/** By its opening word; the model reads a sentence that opens otherwise. */
async function directionOf(model, sentence: string, question: string) {
  const opening = Object.keys(OPENINGS).find((label) => OPENINGS[label].test(foldText(sentence)));
  return opening ?? (await ask(model, sentence, question));
}

export default async function direction({ dataFolder, hasModel }: EvalContext): Promise<Row[]> {
  if (!hasModel) return [notMeasured(MEASURE, "the same model asked directly")];
  const services = realModel();
  const paperOf = corpusPapers(dataFolder);
  const questions = sampleOf(readLines(dataFolder, "direction.jsonl"));
  const count = { drafted: 0, direct: 0, unanswered: 0 };
  for (const { pmid, es, label } of questions) {
    const paper = paperOf(pmid);
    const sentence = await firstSentence(services, es, paper);
    if (!sentence) count.unanswered++;
    else if ((await directionOf(services.model, sentence, es)) === label) count.drafted++;
    if ((await ask(services.model, paper.abstract, es)) === label) count.direct++;
  }
  return [
    {
      measure: MEASURE,
      figure: `${share(count.drafted, questions.length)}; ${count.unanswered} unanswered`,
      target: `the same model asked directly: ${share(count.direct, questions.length)}`,
      outcome: outcomeOf(count.drafted >= Math.max(1, count.direct)),
    },
  ];
}
