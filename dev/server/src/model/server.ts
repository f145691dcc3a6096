import { Hono } from "hono";
import { Faults, type Fault } from "../faults/faults";
import { replyUnder, type NodeEnv } from "../faults/faulty-reply";
import { Gate, type Hold } from "../faults/gate";
import { serveOnLoopback, type LoopbackServer } from "../loopback";
import { pause, type Pace } from "../pace";
import { chatFailure, chatReply, chatRequestSchema } from "./protocol";
import { checkSupport, draftSentences, planSearch } from "./replies";

const JSON_CALLS = { search_plan: "plan", support_check: "check" } as const;

export interface ModelServer extends LoopbackServer {
  requests: { call: "plan" | "draft" | "check"; input: string }[];
  /** Stops drafts until released: before any text, or once this many sentences are out. */
  holdDraft(afterSentences?: number): Hold;
  reset(): void;
}

export async function startModelServer({
  faults = new Faults(),
  pace = {},
}: { faults?: Faults; pace?: Pace } = {}): Promise<ModelServer> {
  const requests: ModelServer["requests"] = [];
  const gate = new Gate();
  let heldSentence = 0;

  async function* draft(input: string, fault: Fault | null): AsyncIterable<string> {
    await pause(pace.firstWordMs);
    for (const [index, sentence] of draftSentences(input, fault).entries()) {
      for (const [position, word] of sentence.split(" ").entries()) {
        // A reader knows that a sentence has ended only when the next has begun.
        if (index === heldSentence && position === 2) await gate.pass();
        yield `${word} `;
        await pause(pace.wordMs);
      }
    }
  }

  async function* json(reply: object, delayMs?: number): AsyncIterable<string> {
    await pause(delayMs);
    yield JSON.stringify(reply);
  }

  const app = new Hono<NodeEnv>().post("/v1/chat/completions", async (context) => {
    const { data: request, error } = chatRequestSchema.safeParse(await context.req.json());
    if (error) return context.json({ error: { message: error.message } }, 400);
    const format = request.response_format?.json_schema;
    const call = format ? JSON_CALLS[format.name] : "draft";
    const input = request.messages.at(-1)?.content ?? "";
    const fault = faults.next(call);
    const writers = {
      plan: () => json(planSearch(input), pace.planMs),
      draft: () => draft(input, fault),
      check: () => json(checkSupport(input), pace.checkMs),
    };
    requests.push({ call, input });
    return replyUnder(fault, context, {
      sound: () => chatReply(request, writers[call]()),
      errorIn200: () => chatFailure(request),
    });
  });

  const { url, stop } = await serveOnLoopback(app);
  return {
    url: `${url}/v1`,
    requests,
    holdDraft(afterSentences = 0) {
      heldSentence = afterSentences;
      return gate.close();
    },
    reset() {
      gate.open();
      requests.length = 0;
    },
    stop,
  };
}
