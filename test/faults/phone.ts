import { setTimeout as sleep } from "node:timers/promises";
import { eventsOf, send, streamCall, type Call } from "../cluster/requests";
import type { Asked, World } from "./world";

const PATIENCE_MS = 15_000;
const RETRY_MS = 250;
const GIVE_UP_MS = 150_000;

/** One try on whichever process; undefined when it should be tried again. */
async function tryOnce(world: World, call: Call) {
  const signal = call.signal ?? AbortSignal.timeout(PATIENCE_MS);
  const response = await send(world.pick(world.processes).url, { ...call, signal });
  if (response.status < 500) return response;
  const asksToRetry = response.status === 503 && response.headers.has("Retry-After");
  world.check("replies", asksToRetry, `${call.path} gave ${response.status}`);
  await response.text();
}

async function retrying<Result>(what: string, attempt: () => Promise<Result | undefined>) {
  const deadline = performance.now() + GIVE_UP_MS;
  while (performance.now() < deadline) {
    const result = await attempt().catch(() => undefined);
    if (result) return result;
    await sleep(RETRY_MS);
  }
  throw new Error(`${what} never got its reply.`);
}

/** Calls as the app does: again and again, until some process gives a real reply. */
export function call(world: World, request: Call) {
  return retrying(request.path, async () => {
    const response = await tryOnce(world, request);
    return (
      response && { status: response.status, body: JSON.parse((await response.text()) || "{}") }
    );
  });
}

/** The request may or may not arrive, and its reply never does. */
export async function callAndLoseReply(world: World, request: Call) {
  const signal = AbortSignal.timeout(Math.ceil(world.random() * 40));
  await tryOnce(world, { ...request, signal })
    .then((response) => response?.text())
    .catch(() => undefined);
}

/** Collects a query's events until it ends or is gone, resuming wherever a stream breaks. */
export function follow(world: World, { id, user, events }: Asked, cutChance?: number) {
  return retrying(`The stream of ${id}`, async () => {
    const response = await tryOnce(world, streamCall(user.token, id, events.at(-1)?.id));
    if (!response?.ok) return response?.text();
    for await (const event of eventsOf(response)) {
      events.push(event);
      if (event.event !== "done" && world.chance(cutChance)) break;
    }
    return events.some(({ event }) => event === "done");
  });
}
