import { z } from "zod";
import { PLANS } from "../plans";
import { codeSentSchema } from "./auth";
import { emailCodeSchema, emailSchema, referralCodeSchema } from "./credentials";
import type { Endpoint } from "./endpoint";

export type AccountErrorCode = "email_taken" | "email_unchanged" | "invite_refused";

const quotaSchema = z.object({
  used: z.int(),
  total: z.int(),
  remaining: z.int(),
  resetsAt: z.iso.datetime(),
});
export type Quota = z.infer<typeof quotaSchema>;

const accountSchema = z
  .object({
    id: z.uuid(),
    email: z.string(),
    plan: z.enum(PLANS),
    referralCode: z.string(),
    quota: quotaSchema,
    invites: z.object({
      qualified: z.int(),
      pending: z.int(),
      /** The first to qualify, masked; null for one who has deleted their account. */
      addresses: z.array(z.string().nullable()),
    }),
    /** Whether this account can still take someone else's code. */
    invitable: z.boolean(),
  })
  .meta({ id: "Account" });
export type Account = z.infer<typeof accountSchema>;

export const accountEndpoints = {
  read: {
    method: "get",
    path: "/account",
    summary: "Read the account, its plan and this month's quota.",
    access: "user",
    input: z.object({}),
    reply: accountSchema,
  },
  remove: {
    method: "delete",
    path: "/account",
    summary: "Erase the account and all its data at once.",
    access: "user",
    input: z.object({}),
    reply: z.void(),
  },
  acceptInvite: {
    method: "post",
    path: "/account/invite",
    summary: "Enter someone's invite code, before the first answer.",
    access: "user",
    input: z.object({ referralCode: referralCodeSchema }),
    reply: accountSchema,
  },
  sendEmailCode: {
    method: "post",
    path: "/account/email/code",
    summary: "Mail a code to the address that the account is to move to.",
    access: "user",
    input: z.object({ email: emailSchema }),
    reply: codeSentSchema,
  },
  changeEmail: {
    method: "post",
    path: "/account/email",
    summary: "Move the account to the address that a code proves.",
    access: "user",
    input: z.object({ email: emailSchema, code: emailCodeSchema }),
    reply: accountSchema,
  },
  exportData: {
    method: "get",
    path: "/account/export",
    summary: "Download everything stored about the user.",
    access: "user",
    input: z.object({}),
    reply: z.looseObject({ exportedAt: z.iso.datetime() }),
  },
} as const satisfies Record<string, Endpoint>;
