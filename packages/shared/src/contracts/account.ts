import { z } from "zod";
import { PLANS } from "../plans";
import type { Endpoint } from "./endpoint";

export type AccountErrorCode = "email_taken";

const quotaSchema = z.object({
  used: z.int(),
  total: z.int(),
  remaining: z.int(),
  resetsAt: z.iso.datetime(),
});
export type Quota = z.infer<typeof quotaSchema>;

const accountSchema = z.object({
  id: z.uuid(),
  email: z.string(),
  plan: z.enum(PLANS),
  referralCode: z.string(),
  quota: quotaSchema,
});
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
} as const satisfies Record<string, Endpoint>;
