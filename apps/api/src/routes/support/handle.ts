import type { Endpoint, ParsedInputOf, ReplyOf } from "@sustento/shared";
import type { Context } from "hono";
import { findSignIn, type SignIn } from "../../accounts/sessions";
import { unauthorized } from "../../lib/api-error";
import { jsonReply } from "../../lib/json-reply";
import type { RequestScope, Router } from "../../lib/router";
import type { Services } from "../../services";
import { describeEndpoint } from "./describe-endpoint";
import { readInput } from "./read-input";

type Call<E extends Endpoint> = {
  services: Services;
  input: ParsedInputOf<E>;
  context: Context<RequestScope>;
} & (E["access"] extends "user" ? SignIn : unknown);

async function authenticate(context: Context<RequestScope>): Promise<SignIn> {
  const token = /^Bearer +(\S+)$/i.exec(context.req.header("Authorization") ?? "")?.[1];
  const signIn = token && (await findSignIn(context.var.services, token));
  if (!signIn) throw unauthorized();
  return signIn;
}

/** Serves a contract: authenticates, validates, then acts. It also joins the OpenAPI document. */
export function handle<E extends Endpoint>(
  router: Router,
  endpoint: E,
  act: (call: Call<E>) => Promise<ReplyOf<E> | Response>,
): void {
  router.openAPIRegistry.registerPath(describeEndpoint(endpoint));
  router.on(endpoint.method, endpoint.path, async (context) => {
    const signIn = endpoint.access === "user" ? await authenticate(context) : {};
    const input = await readInput(endpoint, context.req);
    const call = { services: context.var.services, input, context, ...signIn };
    const reply: unknown = await act(call as Call<E>);
    if (reply instanceof Response) return reply;
    // Parsing drops any field that the contract does not name.
    return reply === undefined
      ? context.body(null, 204)
      : jsonReply(context, endpoint.reply.parse(reply));
  });
}
