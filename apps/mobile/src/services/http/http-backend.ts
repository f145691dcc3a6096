import { fillPath, pathFields, type Endpoint, type InputOf, type ReplyOf } from "@sustento/shared";
import axios from "axios";
import type { Backend } from "../backend";
import { failureOf, unreachable } from "./failures";
import { streamQuery } from "./stream-query";

const TIMEOUT_MS = 20_000;

export function createHttpBackend(url: string): Backend {
  const client = axios.create({ baseURL: url, timeout: TIMEOUT_MS, validateStatus: null });

  async function call<E extends Endpoint>(
    endpoint: E,
    input: InputOf<E>,
    token?: string,
  ): Promise<ReplyOf<E>> {
    const fields: Record<string, unknown> = input;
    const inPath = pathFields(endpoint);
    const rest = Object.fromEntries(
      Object.entries(fields).filter(([name]) => !inPath.includes(name)),
    );
    const { status, data } = await client
      .request<unknown>({
        method: endpoint.method,
        url: fillPath(endpoint, (name) => encodeURIComponent(String(fields[name]))),
        headers: token ? { Authorization: `Bearer ${token}` } : {},
        ...(endpoint.method === "post" ? { data: rest } : { params: rest }),
      })
      .catch(unreachable);
    if (status >= 300) throw failureOf(status, data);
    // A Wi-Fi sign-in page answers 200 too, so the reply is checked before anything stores it.
    const reply = endpoint.reply.safeParse(status === 204 ? undefined : data);
    return reply.success ? (reply.data as ReplyOf<E>) : unreachable(reply.error);
  }

  return { url, call, stream: (request, token) => streamQuery(url, request, token) };
}
