import { maskIdentifiers } from "@sustento/shared";
import type { LanguageModel } from "../../model/language-model";
import type { Services } from "../../services";
import { AnswerFailure } from "../answer-failure";
import type { Reading } from "../glossary/read-terms";
import { askModel, type Asked, type ModelPlan } from "./ask-model";
import { combinePlans } from "./combine-plans";
import { isTopic, type Concept } from "./concept";
import { glossaryPlan, readQuestion } from "./glossary-plan";
import { acceptRestatement, restateInCode } from "./restate";
import { screenTerms } from "./screen-terms";

export interface SearchPlan {
  /** Most important first; empty when the question is not about health. */
  concepts: Concept[];
  /** Untranslated words of the question. They help to rank papers here, and are never sent. */
  unknownWords: string[];
  restatement: string | null;
}

export interface Planner extends Pick<Services, "settings" | "logger"> {
  model: Pick<LanguageModel, "json">;
}

/** Null when the model fails or is slow and the glossary can stand in for it. */
async function consultModel(
  { settings, logger, model }: Planner,
  asked: Asked,
  reading: Reading,
  signal: AbortSignal,
): Promise<ModelPlan | null> {
  const canStandIn = glossaryPlan(reading).length > 0;
  const impatience = new AbortController();
  const timer = setTimeout(() => canStandIn && impatience.abort(), settings.PLAN_TIMEOUT_MS);
  try {
    return await askModel(
      model,
      asked,
      reading.terms,
      AbortSignal.any([signal, impatience.signal]),
    );
  } catch (err) {
    signal.throwIfAborted();
    if (!canStandIn) throw new AnswerFailure("model_unavailable", { cause: err });
    logger.warn({ err }, "The model gave no search plan; the glossary stands in");
    return null;
  } finally {
    clearTimeout(timer);
  }
}

function chooseConcepts(reply: ModelPlan | null, reading: Reading, typed: string): Concept[] {
  if (!reply) return glossaryPlan(reading);
  if (reply.concepts.length === 0) {
    // "Off topic" is believed unless the question is mostly medical words.
    const { terms, unknownWords } = reading;
    return terms.some(isTopic) && terms.length > unknownWords.length ? glossaryPlan(reading) : [];
  }
  const proposed = screenTerms(reply.concepts, typed);
  return proposed.length > 0 ? combinePlans(proposed, reading) : glossaryPlan(reading);
}

export async function planSearch(
  planner: Planner,
  typed: { question: string; earlierQuestion: string | null },
  signal: AbortSignal,
): Promise<SearchPlan> {
  const question = maskIdentifiers(typed.question);
  const earlierQuestion = typed.earlierQuestion
    ? maskIdentifiers(typed.earlierQuestion)
    : undefined;
  const ours = earlierQuestion ? restateInCode(question, earlierQuestion) : null;
  const asked = { question, earlierQuestion };
  const reply = await consultModel(planner, asked, readQuestion(ours ?? question), signal);

  const restatement =
    ours && reply?.restatement ? acceptRestatement(reply.restatement, question, ours) : ours;
  const reading = readQuestion(restatement ?? question);
  const allTyped = `${typed.earlierQuestion ?? ""}.\n${typed.question}`;
  const concepts = chooseConcepts(reply, reading, allTyped);
  return { concepts, unknownWords: reading.unknownWords, restatement };
}
