import { text } from "node:stream/consumers";
import { setTimeout as sleep } from "node:timers/promises";
import type { z } from "zod";
import { LiteratureError } from "./literature-error";

export const MAX_REPLY_BYTES = 16 * 1024 * 1024;
const RETRY_PAUSE_MS = 150;
const RATE_LIMITED_PAUSE_MS = 1000;

async function* withinLimit(body: AsyncIterable<Uint8Array>): AsyncIterable<Uint8Array> {
  let bytes = 0;
  for await (const chunk of body) {
    bytes += chunk.length;
    if (bytes > MAX_REPLY_BYTES) throw new LiteratureError("too_large");
    yield chunk;
  }
}

export async function requestText(
  url: string,
  init: RequestInit & { signal: AbortSignal },
): Promise<string> {
  try {
    // Following a redirect would hand the key and the terms to another address.
    const response = await fetch(url, { ...init, redirect: "manual" });
    if (response.ok && response.body) return await text(withinLimit(response.body));
    await response.body?.cancel();
    throw new LiteratureError(`http_${response.status}`);
  } catch (error) {
    init.signal.throwIfAborted();
    throw error instanceof LiteratureError ? error : new LiteratureError("unreachable");
  }
}

export function readJson<T>(body: string, schema: z.ZodType<T>): T {
  try {
    return schema.parse(JSON.parse(body));
  } catch {
    throw new LiteratureError("bad_reply");
  }
}

/** Both databases have passing faults, some inside an HTTP 200, that a second try gets past. */
export async function withOneRetry<T>(signal: AbortSignal, attempt: () => Promise<T>): Promise<T> {
  try {
    return await attempt();
  } catch (error) {
    const code = error instanceof LiteratureError ? error.code : "";
    if (!/^(unreachable|bad_reply|http_429|http_5\d\d)$/.test(code)) throw error;
    await sleep(code === "http_429" ? RATE_LIMITED_PAUSE_MS : RETRY_PAUSE_MS, null, { signal });
    return attempt();
  }
}
