import { z } from "zod";
import type { Endpoint } from "./endpoint";
import { paperSchema } from "./paper";

/** Room for fifty whole citations. */
const MAX_PASTED_LENGTH = 30_000;

export const lookupEndpoints = {
  find: {
    method: "post",
    path: "/papers/lookup",
    summary: "Find papers from pasted PMIDs, DOIs and links. Free of quota, but rate-limited.",
    access: "user",
    input: z.object({
      text: z
        .string()
        .trim()
        .min(1, "identifiers_required")
        .max(MAX_PASTED_LENGTH, "identifiers_too_many"),
    }),
    reply: z.object({
      /** In the order pasted, each once. */
      papers: z.array(paperSchema),
      notFound: z.array(z.string()),
      /** Pasted lines that hold no PMID, DOI or link that we can read. */
      unreadable: z.array(z.string()),
    }),
  },
} as const satisfies Record<string, Endpoint>;
