import { z } from "zod";

export const chatRequestSchema = z.object({
  model: z.string(),
  messages: z.array(z.object({ role: z.string(), content: z.string() })).min(1),
  stream: z.boolean().optional(),
  stream_options: z.object({ include_usage: z.boolean() }).optional(),
  response_format: z
    .object({
      json_schema: z.object({ name: z.enum(["search_plan", "support_check"]) }),
    })
    .optional(),
});
export type ChatRequest = z.infer<typeof chatRequestSchema>;

const FAILURE = { error: { message: "The model crashed", type: "server_error", code: 500 } };
const CHARACTERS_PER_TOKEN = 4;

function usageOf(request: ChatRequest, reply: string): object {
  const count = (text: string): number => Math.ceil(text.length / CHARACTERS_PER_TOKEN);
  const prompt_tokens = count(request.messages.map(({ content }) => content).join(""));
  const completion_tokens = count(reply);
  return { prompt_tokens, completion_tokens, total_tokens: prompt_tokens + completion_tokens };
}

function envelope({ model }: ChatRequest, object: string): object {
  return { id: "chatcmpl-stand-in", object, created: Math.floor(Date.now() / 1000), model };
}

async function* chunks(request: ChatRequest, parts: AsyncIterable<string>): AsyncIterable<object> {
  const base = envelope(request, "chat.completion.chunk");
  const chunk = (delta: object, finish_reason: string | null = null): object => ({
    ...base,
    choices: [{ index: 0, delta, finish_reason }],
  });
  let reply = "";
  yield chunk({ role: "assistant", content: null });
  for await (const content of parts) {
    reply += content;
    yield chunk({ content });
  }
  yield chunk({}, "stop");
  if (request.stream_options?.include_usage) {
    yield { ...base, choices: [], usage: usageOf(request, reply) };
  }
}

function eventStream(events: AsyncIterable<object> | object[]): Response {
  async function* lines(): AsyncIterable<Uint8Array> {
    for await (const event of events) yield Buffer.from(`data: ${JSON.stringify(event)}\n\n`);
    yield Buffer.from("data: [DONE]\n\n");
  }
  return new Response(ReadableStream.from(lines()), {
    headers: { "Content-Type": "text/event-stream", "Transfer-Encoding": "chunked" },
  });
}

export async function chatReply(
  request: ChatRequest,
  parts: AsyncIterable<string>,
): Promise<Response> {
  if (request.stream) return eventStream(chunks(request, parts));
  let content = "";
  for await (const part of parts) content += part;
  return Response.json({
    ...envelope(request, "chat.completion"),
    choices: [{ index: 0, message: { role: "assistant", content }, finish_reason: "stop" }],
    usage: usageOf(request, content),
  });
}

export function chatFailure(request: ChatRequest): Response {
  return request.stream ? eventStream([FAILURE]) : Response.json(FAILURE);
}
