import { randomUUID } from "node:crypto";
import type { Inbox } from "@sustento/dev-server/mail/inbox";
import type { Query } from "@sustento/shared";

export const METFORMIN = "¿La metformina reduce la mortalidad cardiovascular?";
export const DENGUE = "¿Qué signos de alarma predicen dengue grave?";

/** An address that no other test has used, since codes are rationed by address. */
export function newEmail(domain = "example.com") {
  return `prueba.${randomUUID().slice(0, 8)}@${domain}`;
}

function clientFor(apiUrl: string, token?: string) {
  const headers = {
    "Content-Type": "application/json",
    ...(token && { Authorization: `Bearer ${token}` }),
  };
  const send = (method: string) => async (path: string, body?: unknown) => {
    const response = await fetch(apiUrl + path, { method, headers, body: JSON.stringify(body) });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} gave ${response.status}: ${text}`);
    return text && JSON.parse(text);
  };
  return { headers, get: send("GET"), post: send("POST"), delete: send("DELETE") };
}

/** Signs in over HTTP with a mailed code. The user's calls give the reply's JSON, or throw. */
export async function signInOverHttp(
  { apiUrl, inbox }: { apiUrl: string; inbox: Inbox },
  email = newEmail(),
  extra: { referralCode?: string; deviceId?: string } = {},
) {
  const nobody = clientFor(apiUrl);
  await nobody.post("/auth/code", { email });
  const proof = { email, code: await inbox.nextCode(email), deviceId: randomUUID(), ...extra };
  const { token, userId } = await nobody.post("/auth/verify", proof);
  const client = clientFor(apiUrl, token);

  /** Asks, and gives the query once it has ended. */
  async function ask(question = METFORMIN, fields: object = {}): Promise<Query> {
    const { id } = await client.post("/queries", { id: randomUUID(), question, ...fields });
    const headers = { ...client.headers, Accept: "text/event-stream" };
    await (await fetch(`${apiUrl}/queries/${id}`, { headers })).text();
    return client.get(`/queries/${id}`);
  }

  return { email, token, userId, ask, ...client };
}

export type ApiUser = Awaited<ReturnType<typeof signInOverHttp>>;
