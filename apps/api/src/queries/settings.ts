import { countSetting } from "../lib/setting-types";

export const querySettings = {
  SEARCH_TIMEOUT_MS: countSetting.default(20_000),
  DRAFT_TIMEOUT_MS: countSetting.default(60_000),
  /** Answers that one process works on at once. */
  ANSWER_CONCURRENCY: countSetting.default(128),
  /** Queries that may wait for a worker, across all processes. */
  ANSWER_QUEUE_LIMIT: countSetting.default(200),
};
