import { draftSettings } from "@sustento/api/answering/draft/settings";
import { connectModel } from "@sustento/api/model/connect";
import { modelSettings } from "@sustento/api/model/settings";
import { z } from "zod";

export const NO_LIMIT = new AbortController().signal;

/** The model at MODEL_URL. `calls` gathers the server's own count of each prompt's tokens. */
export function realModel() {
  const settings = z.object({ ...modelSettings, ...draftSettings }).parse(process.env);
  const calls: { promptTokens: number; estimatedTokens: number }[] = [];
  const note = (counts) => calls.push(counts);
  const logger = { debug: note, warn: note };
  return { settings, logger, calls, model: connectModel({ settings, logger }) };
}
