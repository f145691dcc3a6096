import type { Database } from "@sustento/db";
import type { Logger } from "pino";
import type { IdentityVerifiers } from "./accounts/identity-verifier";
import type { StoreVerifiers } from "./billing/store-verifier";
import type { Metrics } from "./lib/metrics";
import type { Wakeups } from "./lib/wakeups";
import type { Literature } from "./literature/literature-source";
import type { Mailer } from "./mail/mailer";
import type { LanguageModel } from "./model/language-model";
import type { Settings } from "./settings";

export interface Clock {
  now(): Date;
}

/** What the adapters themselves are built from. */
export interface Foundation {
  settings: Settings;
  db: Database;
  clock: Clock;
  logger: Logger;
}

/** What each process keeps for itself, whatever stands behind its adapters. */
export interface Runtime extends Foundation {
  wakeups: Wakeups;
  metrics: Metrics;
}

/** Everything outside the API. Only entry points choose what stands behind each. */
export interface Services extends Runtime {
  mailer: Mailer;
  literature: Literature;
  model: LanguageModel;
  stores: StoreVerifiers;
  identities: IdentityVerifiers;
}
