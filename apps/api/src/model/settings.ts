import { z } from "zod";
import { baseUrlSetting } from "../lib/setting-types";

export const modelSettings = {
  MODEL_URL: baseUrlSetting.refine((url) => url.endsWith("/v1"), "must end in /v1"),
  MODEL_NAME: z.string(),
  MODEL_API_KEY: z.string().optional(),
  /** `unset` sends no thinking field, for a server that refuses them. */
  MODEL_THINKING: z.enum(["none", "low", "medium", "high", "unset"]).default("none"),
  /** Added to every call's token limit, for a model that cannot stop thinking. */
  MODEL_THINKING_TOKENS: z.coerce.number().int().min(0).max(16_000).default(0),
};
