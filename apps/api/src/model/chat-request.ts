import type { ChatCompletionCreateParamsBase } from "openai/resources/chat/completions";
import type { Settings } from "../settings";
import type { Prompt } from "./language-model";

type ChatRequest = Omit<ChatCompletionCreateParamsBase, "stream">;

export function chatRequest(prompt: Prompt, settings: Settings): ChatRequest {
  const thinking = settings.MODEL_THINKING;
  return {
    model: settings.MODEL_NAME,
    messages: [
      { role: "system", content: prompt.instructions },
      { role: "user", content: prompt.input },
    ],
    // Ollama ignores max_completion_tokens, and samples at 1.0 unless told otherwise.
    max_tokens: prompt.maxTokens + settings.MODEL_THINKING_TOKENS,
    temperature: 0,
    ...(thinking !== "unset" && { reasoning_effort: thinking }),
    ...(thinking === "none" && { chat_template_kwargs: { enable_thinking: false } }),
  };
}
