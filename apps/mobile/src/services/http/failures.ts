import { errorReplySchema } from "@sustento/shared";
import { BackendRefusal, BackendUnreachable } from "../backend";

/** A proxy's error page is no refusal: its 401 must not sign anyone out, nor its 404 drop an edit. */
export function failureOf(status: number, body: unknown): Error {
  const reply = errorReplySchema.safeParse(body);
  return reply.success
    ? new BackendRefusal(status, reply.data.error)
    : new BackendUnreachable(`HTTP ${status}`);
}

export function unreachable(cause: unknown): never {
  throw cause instanceof BackendRefusal ? cause : new BackendUnreachable("No reply", { cause });
}
