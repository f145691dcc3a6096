import { foldText } from "@sustento/shared";
import { z } from "zod";
import type { Fault } from "../faults/faults";
import { SAMPLE_RECORDS, TOPICS } from "../library/index";
import type { Topic } from "../library/topic";

const SENTENCES = 6;
const PREGNANCY = ["pregnancy", "pregnant women"];
// It has a marker and no figures, so only the meaning check can stop it.
const UNSUPPORTED = "El tratamiento curó por completo a todos los pacientes estudiados";

const planInputSchema = z.object({
  earlierQuestion: z.string().default(""),
  question: z.string(),
  glossary: z.record(z.string(), z.string()).default({}),
});

function mentionsPregnancy(text: string): boolean {
  return /gestante|gestacion|embaraz/.test(foldText(text));
}

function topicOf(question: string): Topic | undefined {
  return TOPICS.find(({ cue }) => cue.test(foldText(question)));
}

/** A sample topic's own plan; on any other subject, the glossary terms that the API sent. */
export function planSearch(input: string): { concepts: string[][]; restatement?: string } {
  const { earlierQuestion, question, glossary } = planInputSchema.parse(JSON.parse(input));
  const topic = topicOf(question) ?? topicOf(earlierQuestion);
  const concepts = topic?.concepts ?? Object.values(glossary).map((term) => [term]);
  const inPregnancy = topic && mentionsPregnancy(question);
  const addition = question.replace(/[¿?]/g, "").replace(/^\s*y\s/i, "");
  return {
    concepts: inPregnancy ? concepts.toSpliced(1, 0, PREGNANCY) : concepts,
    ...(earlierQuestion && {
      restatement: `¿${earlierQuestion.replace(/[¿?]/g, "")} ${addition}?`,
    }),
  };
}

/** The findings of the sample records in the prompt, each citing its number there. */
export function draftSentences(input: string, fault: Fault | null): string[] {
  const inPregnancy = mentionsPregnancy(input.slice(input.lastIndexOf("\nPREGUNTA\n")));
  const fit = (sentence: string): number => Number(inPregnancy && mentionsPregnancy(sentence));
  const sentences = [...input.matchAll(/^(\[\d+\]) (.+)$/gm)]
    .flatMap(([, marker, line]) => {
      const record = SAMPLE_RECORDS.find(({ title }) => line?.includes(title.slice(0, -1)));
      return record ? `${record.finding} ${marker}.` : [];
    })
    .sort((a, b) => fit(b) - fit(a))
    .slice(0, SENTENCES);
  if (fault === "uncited" || sentences.length === 0) return ["SIN RESPUESTA"];
  return fault === "unsupported_sentence"
    ? sentences.toSpliced(1, 0, `${UNSUPPORTED} [1].`)
    : sentences;
}

/** Accepts every claim but the one that the fault adds. */
export function checkSupport(input: string): { supported: boolean[] } {
  const claims = input.match(/^Claim \d+: .*$/gm) ?? [];
  return { supported: claims.map((claim) => !claim.includes(UNSUPPORTED)) };
}
