import { randomUUID } from "node:crypto";
import type { Account } from "@sustento/shared";

export function anAccount(overrides: Partial<Account> = {}): Account {
  return {
    id: randomUUID(),
    email: "ana@example.com",
    plan: "free",
    referralCode: "K7MQ4XPA",
    quota: { used: 3, total: 10, remaining: 7, resetsAt: "2027-02-01T05:00:00.000Z" },
    invites: { qualified: 0, pending: 0, addresses: [] },
    invitable: false,
    ...overrides,
  };
}
