import { z } from "zod";
import { emailCodeSchema, emailSchema, referralCodeSchema } from "./credentials";
import type { Endpoint } from "./endpoint";

export * from "./credentials";

export type AuthErrorCode =
  "code_wrong" | "code_expired" | "too_many_attempts" | "identity_refused";

export const IDENTITY_PROVIDERS = ["apple", "google"] as const;
export type IdentityProvider = (typeof IDENTITY_PROVIDERS)[number];

const arrivalSchema = z.object({
  deviceId: z.string().min(1).max(200),
  /** Any text: a wrong code never blocks a sign-in. */
  referralCode: z.string().nullish(),
});
export type Arrival = z.infer<typeof arrivalSchema>;

const admissionSchema = z.object({
  token: z.string(),
  userId: z.uuid(),
  /** What became of `referralCode`; null when none was sent. */
  invite: z.object({ accepted: z.boolean(), message: z.string() }).nullable(),
});
export type Admission = z.infer<typeof admissionSchema>;

export const codeSentSchema = z.object({ resendAfterSeconds: z.int() });

export const authEndpoints = {
  sendCode: {
    method: "post",
    path: "/auth/code",
    summary: "Mail a sign-in code. The reply is the same for any address.",
    access: "public",
    input: z.object({ email: emailSchema }),
    reply: codeSentSchema,
  },
  verifyCode: {
    method: "post",
    path: "/auth/verify",
    summary: "Trade a code for a token, creating the account on first sign-in.",
    access: "public",
    input: z.object({
      email: emailSchema,
      code: emailCodeSchema,
      ...arrivalSchema.shape,
      /** From a platform sign-in that asked for a code: joins that identity to the account. */
      linkTicket: z.string().max(4000).optional(),
    }),
    reply: admissionSchema,
  },
  providers: {
    method: "get",
    path: "/auth/providers",
    summary: "List the platform sign-ins that this server accepts.",
    access: "public",
    input: z.object({}),
    reply: z.object({ providers: z.array(z.enum(IDENTITY_PROVIDERS)) }),
  },
  nonce: {
    method: "post",
    path: "/auth/nonce",
    summary: "Get the single-use nonce and the audience that an identity token must carry.",
    access: "public",
    input: z.object({ provider: z.enum(IDENTITY_PROVIDERS) }),
    reply: z.object({ nonce: z.string(), audience: z.string() }),
  },
  platform: {
    method: "post",
    path: "/auth/platform",
    summary: "Trade Apple's or Google's identity token for ours, or learn that a code is needed.",
    access: "public",
    input: arrivalSchema.extend({
      provider: z.enum(IDENTITY_PROVIDERS),
      idToken: z.string().min(1).max(8000),
      /** Apple's, so that deleting the account can revoke the grant. */
      authorizationCode: z.string().max(1000).optional(),
    }),
    reply: z.discriminatedUnion("status", [
      admissionSchema.extend({ status: z.literal("signed_in") }),
      z.object({ status: z.literal("code_needed"), email: z.string(), linkTicket: z.string() }),
    ]),
  },
  checkInvite: {
    method: "get",
    path: "/invites/:code",
    summary: "Tell whether an invite code exists, and nothing about its owner.",
    access: "public",
    input: z.object({ code: referralCodeSchema }),
    reply: z.object({ exists: z.boolean() }),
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
