import { z } from "zod";
import type { AccountErrorCode } from "./account";
import type { AuthErrorCode } from "./auth";
import type { BillingErrorCode } from "./billing";
import type { QueryErrorCode } from "./query-endpoints";
import type { ShareErrorCode } from "./share";
import type { ThesisErrorCode } from "./thesis";

export type ErrorCode =
  | "invalid_request"
  | "unauthorized"
  | "not_found"
  | "too_large"
  | "rate_limited"
  | "unavailable"
  | "internal"
  | AccountErrorCode
  | AuthErrorCode
  | BillingErrorCode
  | QueryErrorCode
  | ShareErrorCode
  | ThesisErrorCode;

export const errorReplySchema = z
  .object({
    error: z.object({
      code: z.string(),
      /** Spanish, and fit to show to the user. */
      message: z.string(),
      /** With `query_running`: the query to open instead. */
      runningId: z.uuid().optional(),
    }),
  })
  .meta({ id: "Error" });
export type ErrorReply = z.infer<typeof errorReplySchema>;
