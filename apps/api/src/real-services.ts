import { connectDatabase } from "@sustento/db";
import { connectIdentities } from "./accounts/connect";
import { connectStores } from "./billing/connect";
import { createLogger } from "./lib/logger";
import { createMetrics } from "./lib/metrics";
import { createWakeups } from "./lib/wakeups";
import { connectLiterature } from "./literature/connect";
import { connectMailer } from "./mail/smtp-mailer";
import { connectModel } from "./model/connect";
import type { Runtime, Services } from "./services";
import type { Settings } from "./settings";

export function realFoundation(settings: Settings): Runtime {
  const logger = createLogger(settings.LOG_LEVEL);
  const db = connectDatabase({
    url: settings.DATABASE_URL,
    poolSize: settings.DATABASE_POOL_SIZE,
    onConnectionError: (err) => logger.warn({ err }, "database connection lost"),
  });
  return {
    settings,
    db,
    logger,
    clock: { now: () => new Date() },
    wakeups: createWakeups(settings.DATABASE_URL, logger),
    metrics: createMetrics(),
  };
}

export function realServices(settings: Settings): Services {
  const foundation = realFoundation(settings);
  return {
    ...foundation,
    mailer: connectMailer(settings),
    literature: connectLiterature(foundation),
    model: connectModel(foundation),
    stores: connectStores(foundation),
    identities: connectIdentities(foundation),
  };
}
