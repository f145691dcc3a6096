import { z } from "zod";
import type { Endpoint } from "./endpoint";

export type AuthErrorCode = "code_wrong" | "code_expired" | "too_many_attempts";

export const emailSchema = z.string().trim().toLowerCase().pipe(z.email("email_invalid"));

export const authEndpoints = {
  sendCode: {
    method: "post",
    path: "/auth/code",
    summary: "Mail a sign-in code. The reply is the same for any address.",
    access: "public",
    input: z.object({ email: emailSchema }),
    reply: z.object({ resendAfterSeconds: z.int() }),
  },
  verifyCode: {
    method: "post",
    path: "/auth/verify",
    summary: "Trade a code for a token, creating the account on first sign-in.",
    access: "public",
    input: z.object({
      email: emailSchema,
      code: z.string(),
      deviceId: z.string().min(1).max(200),
      referralCode: z.string().max(200).optional(),
    }),
    reply: z.object({ token: z.string(), userId: z.uuid() }),
  },
  signOut: {
    method: "delete",
    path: "/auth/session",
    summary: "End this sign-in.",
    access: "user",
    input: z.object({}),
    reply: z.void(),
  },
} as const satisfies Record<string, Endpoint>;
