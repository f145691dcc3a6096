import type { Sentence } from "@sustento/shared";
import { ModelError } from "../model/language-model";
import type { Services } from "../services";
import { AnswerFailure } from "./answer-failure";
import { examinerOf } from "./check/examine";
import { supportedAmong } from "./check/meaning";
import { draftPrompt, type Brief } from "./draft/prompt";
import { readAhead } from "./draft/read-ahead";
import { DraftReader, type Reading } from "./draft/reader/draft-reader";
import { standAlone } from "./draft/stand-alone";

export type { Brief };
export type DropReason = "markers" | "language" | "figures" | "meaning";
export type Verdict = { kept: Sentence } | { dropped: DropReason };

type DraftServices = Pick<Services, "settings" | "logger" | "model">;

async function* readDraft(
  { model, settings }: DraftServices,
  brief: Brief,
  signal: AbortSignal,
): AsyncGenerator<Reading[]> {
  const reader = new DraftReader(brief.papers.length);
  try {
    for await (const part of model.prose(draftPrompt(brief, settings), signal)) {
      yield "text" in part ? reader.read(part.text) : reader.finish(part.finish);
      if (reader.isLooping) return;
    }
    if (reader.isEmpty) throw new ModelError("no_content");
  } catch (cause) {
    signal.throwIfAborted();
    throw new AnswerFailure("model_unavailable", { cause });
  }
}

/** One verdict for each sentence of the model's draft, in order, as soon as it is known. */
export async function* draftAnswer(
  services: DraftServices,
  brief: Brief,
  callerSignal: AbortSignal,
): AsyncIterable<Verdict> {
  // Whichever of the draft and the check fails first ends the other's call.
  const calls = new AbortController();
  const signal = AbortSignal.any([callerSignal, calls.signal]);
  const draft = readAhead(readDraft(services, brief, signal), (error) => calls.abort(error));
  const examine = examinerOf(brief.papers);
  const judge = { model: services.model, question: brief.question };
  let followsDropped = false;
  try {
    for await (const readings of draft) {
      const examined = readings.map((each) => ("text" in each ? examine(each.text) : each));
      const claims = examined.filter((each) => "text" in each);
      const supported = await supportedAmong(claims, judge, signal).catch((cause: unknown) => {
        signal.throwIfAborted();
        throw new AnswerFailure("check_unavailable", { cause });
      });
      for (const each of examined) {
        callerSignal.throwIfAborted();
        const verdict: Verdict =
          "text" in each ? verdictOn(each, supported.includes(each), followsDropped) : each;
        followsDropped = "dropped" in verdict;
        yield verdict;
      }
    }
  } finally {
    calls.abort();
  }
}

function verdictOn(sentence: Sentence, isSupported: boolean, followsDropped: boolean): Verdict {
  const text = followsDropped ? standAlone(sentence.text) : sentence.text;
  if (!isSupported || !text) return { dropped: "meaning" };
  return { kept: { text, citations: sentence.citations } };
}
