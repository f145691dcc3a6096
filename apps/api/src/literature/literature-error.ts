type Reason = "busy" | "unreachable" | "bad_reply" | "too_large" | `http_${number}`;

/** Carries a reason only: requests and error bodies hold search terms, our key or our address. */
export class LiteratureError extends Error {
  constructor(readonly code: Reason) {
    super(`The literature database failed: ${code}`);
  }
}
