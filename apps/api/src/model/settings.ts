import { z } from "zod";
import { baseUrlSetting } from "../lib/setting-types";

export const modelSettings = {
  MODEL_URL: baseUrlSetting.refine((url) => url.endsWith("/v1"), "must end in /v1"),
  MODEL_NAME: z.string(),
  MODEL_API_KEY: z.string().optional(),
};
