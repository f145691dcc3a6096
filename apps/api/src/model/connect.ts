import OpenAI, { APIConnectionError, APIError } from "openai";
import type { CompletionUsage } from "openai/resources/completions";
import { z } from "zod";
import type { Foundation } from "../services";
import { chatRequest } from "./chat-request";
import { estimateTokens } from "./estimate-tokens";
import { ModelError, type LanguageModel, type Prompt } from "./language-model";
import { modelFetch } from "./model-fetch";
import { readJson } from "./read-json";

/** Far more than any token limit of ours allows: only a server that ignores it gets here. */
const MAX_CONTENT_LENGTH = 100_000;

function asModelError(error: unknown): ModelError {
  if (error instanceof ModelError) return error;
  const status: unknown = error instanceof APIError && error.status;
  return new ModelError(typeof status === "number" ? `http_${status}` : "broken", { cause: error });
}

/** Ollama reports a failure by closing with no reason, and vLLM by the reason `abort`. */
function finishOf(reason: string | null | undefined): "stop" | "length" {
  if (reason === "stop" || reason === "length") return reason;
  throw new ModelError("unfinished");
}

/** Servers close idle connections after seconds, and a request may meet one as it closes. */
async function reconnectingOnce<Reply>(send: () => Promise<Reply>): Promise<Reply> {
  try {
    return await send();
  } catch (error) {
    if (error instanceof APIConnectionError) return send();
    throw error;
  }
}

/** The client never removes its listener, so each call gets a signal of its own. */
function endedBy(signal: AbortSignal): { signal: AbortSignal } {
  return { signal: AbortSignal.any([signal]) };
}

export function connectModel({
  settings,
  logger,
}: Pick<Foundation, "settings" | "logger">): LanguageModel {
  const { completions } = new OpenAI({
    baseURL: settings.MODEL_URL,
    apiKey: "set by modelFetch",
    fetch: modelFetch(settings.MODEL_API_KEY),
    // The client's waits between retries ignore the signal, and its log quotes prompts.
    maxRetries: 0,
    logLevel: "off",
  }).chat;

  function logUsage(prompt: Prompt, usage: CompletionUsage | null | undefined): void {
    if (!usage?.prompt_tokens) return;
    const counts = {
      promptTokens: usage.prompt_tokens,
      estimatedTokens: estimateTokens(prompt.instructions + prompt.input),
    };
    if (counts.promptTokens >= counts.estimatedTokens * 0.6) logger.debug(counts, "model call");
    else logger.warn(counts, "the model server may have cut the prompt: raise its context length");
  }

  return {
    async json(prompt, signal) {
      const schema = z.toJSONSchema(prompt.schema, { unrepresentable: "any" });
      const request = {
        ...chatRequest(prompt, settings),
        response_format: { type: "json_schema", json_schema: { name: prompt.schemaName, schema } },
      } as const;
      try {
        const reply = await reconnectingOnce(() => completions.create(request, endedBy(signal)));
        if ("error" in reply && reply.error) throw new ModelError("error_reply");
        logUsage(prompt, reply.usage);
        finishOf(reply.choices[0]?.finish_reason);
        const content = reply.choices[0]?.message.content ?? "";
        if (content.length > MAX_CONTENT_LENGTH) throw new ModelError("reply_too_large");
        return readJson(content, prompt.schema);
      } catch (error) {
        signal.throwIfAborted();
        throw asModelError(error);
      }
    },

    async *prose(prompt, signal) {
      const request = {
        ...chatRequest(prompt, settings),
        stream: true,
        stream_options: { include_usage: true },
      } as const;
      try {
        const chunks = await reconnectingOnce(() => completions.create(request, endedBy(signal)));
        let reason: string | null | undefined;
        let length = 0;
        for await (const chunk of chunks) {
          logUsage(prompt, chunk.usage);
          const choice = chunk.choices?.[0];
          const text = choice?.delta?.content ?? "";
          length += text.length;
          if (length > MAX_CONTENT_LENGTH) throw new ModelError("reply_too_large");
          if (text) yield { text };
          reason ||= choice?.finish_reason;
        }
        // An abort ends the client's loop as if the stream were complete.
        signal.throwIfAborted();
        yield { finish: finishOf(reason) };
      } catch (error) {
        signal.throwIfAborted();
        throw asModelError(error);
      }
    },
  };
}
