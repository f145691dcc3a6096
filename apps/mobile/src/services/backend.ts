import type {
  Endpoint,
  ErrorCode,
  ErrorReply,
  InputOf,
  QueryEvent,
  ReplyOf,
} from "@sustento/shared";

export interface StreamRequest {
  queryId: string;
  /** The id of the last event received; 0 replays the query from its start. */
  lastEventId: number;
  onEvent: (event: QueryEvent, id: number) => void;
  signal: AbortSignal;
}

/** Both methods reject with a BackendRefusal or a BackendUnreachable. */
export interface Backend {
  /** Where the API and its public pages are. */
  url: string;
  call<E extends Endpoint>(endpoint: E, input: InputOf<E>, token?: string): Promise<ReplyOf<E>>;
  /** One connection. It resolves when the server ends it, which may be before `done`. */
  stream(request: StreamRequest, token: string): Promise<void>;
}

/** The API's own answer, with a message in Spanish. */
export class BackendRefusal extends Error {
  readonly status: number;
  readonly reply: ErrorReply["error"];

  constructor(status: number, reply: ErrorReply["error"]) {
    super(reply.message);
    this.status = status;
    this.reply = reply;
  }
}

/** No answer came from our API, so the call may or may not have taken effect. */
export class BackendUnreachable extends Error {}

export function isRefusal<Code extends ErrorCode>(
  error: unknown,
  code: Code,
): error is BackendRefusal & { reply: { code: Code } } {
  return error instanceof BackendRefusal && error.reply.code === code;
}

/** The same call would be refused again, however long we waited. */
export function isFinalRefusal(error: unknown): error is BackendRefusal {
  return (
    error instanceof BackendRefusal && error.status < 500 && ![401, 429].includes(error.status)
  );
}
