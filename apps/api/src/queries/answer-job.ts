import type { Transaction } from "@sustento/db";
import { z } from "zod";
import { AnswerFailure } from "../answering/answer-failure";
import { draftAnswer, type Brief } from "../answering/draft-answer";
import { findSources } from "../answering/find-sources";
import { enqueue, type Job } from "../jobs/job";
import type { Services } from "../services";
import { holdLease, type Lease } from "./lease";
import { publishSentence, publishSources, startQuery, type StartedQuery } from "./progress";
import { NoLongerRunning } from "./running";
import { settleQuery, type Ending } from "./settle";

const payloadSchema = z.object({ queryId: z.uuid() });

export const answerJob: Job = {
  name: "answer",
  async run(services, payload) {
    const query = await startQuery(services.db, payloadSchema.parse(payload).queryId);
    if (!query) return;
    const lease = holdLease(services, query.id);
    services.metrics.runningAnswers.inc();
    try {
      await settleQuery(services, query, await answer(services, query, lease));
    } catch (error) {
      const err: unknown = lease.signal.aborted ? lease.signal.reason : error;
      if (err instanceof NoLongerRunning) return;
      services.logger.warn({ err, queryId: query.id }, "answer failed");
      const failure = err instanceof AnswerFailure ? err.code : "interrupted";
      await settleQuery(services, query, { status: "failed", failure });
    } finally {
      services.metrics.runningAnswers.dec();
      lease.end();
    }
  },
};

async function answer(services: Services, query: StartedQuery, lease: Lease): Promise<Ending> {
  const { db, settings, metrics } = services;
  const { id, question, earlierQuestion, filters } = query;
  metrics.stageSeconds.observe({ stage: "queue" }, query.queuedMs / 1000);

  lease.limitTime(settings.SEARCH_TIMEOUT_MS - query.queuedMs, "search_timeout");
  const timeUntil = metrics.stageSeconds.startTimer();
  const inquiry = { question, earlierQuestion, filters };
  const { papers, ...notes } = await findSources(services, inquiry, lease.signal);
  lease.signal.throwIfAborted();
  timeUntil({ stage: "search" });
  for (const origin of notes.unavailableOrigins) metrics.unavailableOrigins.inc({ origin });
  if (papers.length === 0) return { status: "no_sources", ...notes };

  lease.limitTime(settings.DRAFT_TIMEOUT_MS, "draft_timeout");
  await publishSources(db, id, papers, notes);
  const brief = { question: notes.restatement ?? question, searchTerms: notes.searchTerms, papers };
  return draft(services, id, brief, lease.signal);
}

async function draft(
  services: Services,
  queryId: string,
  brief: Brief,
  signal: AbortSignal,
): Promise<Ending> {
  const timeUntil = services.metrics.stageSeconds.startTimer();
  let kept = 0;
  let droppedSentences = 0;
  for await (const verdict of draftAnswer(services, brief, signal)) {
    if ("kept" in verdict) {
      await publishSentence(services.db, queryId, verdict.kept);
      if (++kept === 1) timeUntil({ stage: "first_sentence" });
    } else {
      droppedSentences++;
      services.metrics.droppedSentences.inc({ reason: verdict.dropped });
    }
  }
  signal.throwIfAborted();
  timeUntil({ stage: "draft" });
  return { status: kept > 0 ? "answered" : "no_sources", droppedSentences };
}

/** One attempt: the user decides whether to retry. The key lets us find the job from its query. */
export async function enqueueAnswer(tx: Transaction, queryId: string): Promise<void> {
  await enqueue(tx, answerJob.name, { queryId }, 1, queryId);
}
