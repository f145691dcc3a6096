import { once } from "node:events";
import type { HttpBindings } from "@hono/node-server";
import { RESPONSE_ALREADY_SENT } from "@hono/node-server/utils/response";
import type { Context } from "hono";
import { pause } from "../pace";
import type { Fault } from "./faults";

const SLOW_MS = 6000;

export interface NodeEnv {
  Bindings: HttpBindings;
}

interface Replies {
  sound(): Response | Promise<Response>;
  /** How this service words a failure inside HTTP 200. */
  errorIn200(): Response;
}

/** The sound reply, or what the fault makes of it on the wire. */
export async function replyUnder(
  fault: Fault | null,
  context: Context<NodeEnv>,
  replies: Replies,
): Promise<Response> {
  const { outgoing } = context.env;
  switch (fault) {
    case "outage":
      outgoing.destroy();
      return RESPONSE_ALREADY_SENT;
    case "error_in_200":
      return replies.errorIn200();
    case "http_429":
      return context.json({ error: "API rate limit exceeded" }, 429);
    case "http_500":
      return context.text("Internal Server Error", 500);
    case "garbage":
      return context.html("<html><body><h1>Proxy notice</h1><p>{]<<");
    case "half_body": {
      const reply = await replies.sound();
      const body = await reply.text();
      outgoing.writeHead(200, { "Content-Type": reply.headers.get("Content-Type") ?? "" });
      outgoing.write(body.slice(0, body.length / 2), () => outgoing.destroy());
      return RESPONSE_ALREADY_SENT;
    }
    case "silence":
      if (!outgoing.closed) await once(outgoing, "close");
      return RESPONSE_ALREADY_SENT;
    case "slow":
      await pause(SLOW_MS);
      return replies.sound();
    default:
      return replies.sound();
  }
}
