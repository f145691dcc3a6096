import type { z } from "zod";

export interface Prompt {
  /** Fixed text, sent first so that the server's prefix cache serves it. */
  instructions: string;
  input: string;
  maxTokens: number;
}

export interface JsonPrompt<Reply> extends Prompt {
  schemaName: "search_plan" | "support_check";
  schema: z.ZodType<Reply>;
}

export type ProsePart = { text: string } | { finish: "stop" | "length" };

/** Both methods fail with a ModelError, or with the signal's reason once it is aborted. */
export interface LanguageModel {
  json<Reply>(prompt: JsonPrompt<Reply>, signal: AbortSignal): Promise<Reply>;
  /** Ends with exactly one `finish`. */
  prose(prompt: Prompt, signal: AbortSignal): AsyncIterable<ProsePart>;
}

export class ModelError extends Error {
  /** `code` is logged, so it is a fixed word and never the server's own text. */
  constructor(
    readonly code = "unavailable",
    options?: ErrorOptions,
  ) {
    super(code, options);
  }
}
