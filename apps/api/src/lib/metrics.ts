import { Counter, Gauge, Histogram, Registry } from "prom-client";

export interface Metrics {
  registry: Registry;
  requestSeconds: Histogram<"method" | "route" | "status">;
  stageSeconds: Histogram<"stage">;
  outcomes: Counter<"outcome">;
  droppedSentences: Counter<"reason">;
  unavailableOrigins: Counter<"origin">;
  runningAnswers: Gauge;
  openStreams: Gauge;
}

export function createMetrics(): Metrics {
  const registry = new Registry();
  const registers = [registry];
  return {
    registry,
    requestSeconds: new Histogram({
      name: "sustento_request_seconds",
      help: "Time until a reply begins.",
      labelNames: ["method", "route", "status"],
      registers,
    }),
    stageSeconds: new Histogram({
      name: "sustento_stage_seconds",
      help: "Time in each stage of an answer: queue, search, first_sentence and draft.",
      labelNames: ["stage"],
      buckets: [0.025, 0.1, 0.25, 0.5, 1, 2, 4, 8, 15, 30, 60],
      registers,
    }),
    outcomes: new Counter({
      name: "sustento_queries_total",
      help: "Ended queries: answered, no_sources, cancelled, or the cause of their failure.",
      labelNames: ["outcome"],
      registers,
    }),
    droppedSentences: new Counter({
      name: "sustento_dropped_sentences_total",
      help: "Drafted sentences that failed a check.",
      labelNames: ["reason"],
      registers,
    }),
    unavailableOrigins: new Counter({
      name: "sustento_searches_without_origin_total",
      help: "Searches that went on without one of the two databases.",
      labelNames: ["origin"],
      registers,
    }),
    runningAnswers: new Gauge({
      name: "sustento_running_answers",
      help: "Answers that this process is working on.",
      registers,
    }),
    openStreams: new Gauge({
      name: "sustento_open_streams",
      help: "Answer streams being served.",
      registers,
    }),
  };
}
