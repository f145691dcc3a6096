import { z } from "zod";

/** An http(s) address without its final slash, ready to have a path appended. */
export const baseUrlSetting = z
  .url({ protocol: /^https?$/ })
  .transform((url) => url.replace(/\/$/, ""));

export const countSetting = z.coerce.number().int().positive();
