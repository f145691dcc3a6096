import type { Failure } from "@sustento/shared";

/** Ends a query as `failed`, uncharged, with a cause that the app can name. */
export class AnswerFailure extends Error {
  constructor(
    readonly code: Failure,
    options?: ErrorOptions,
  ) {
    super(code, options);
  }
}
