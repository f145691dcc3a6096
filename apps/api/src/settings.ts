import { z } from "zod";
import { accountSettings } from "./accounts/settings";
import { draftSettings } from "./answering/draft/settings";
import { planSettings } from "./answering/plan/settings";
import { billingSettings } from "./billing/settings";
import { baseUrlSetting, countSetting } from "./lib/setting-types";
import { literatureSettings } from "./literature/settings";
import { modelSettings } from "./model/settings";
import { pageSettings } from "./pages/settings";
import { querySettings } from "./queries/settings";

const portSetting = z.coerce.number().int().min(0).max(65535);

const settingsSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  DATABASE_POOL_SIZE: countSetting.default(10),
  PUBLIC_URL: baseUrlSetting,
  PORT: portSetting.default(3000),
  HOST: z.string().optional(),
  TRUSTED_PROXY_HOPS: z.coerce.number().int().nonnegative().default(0),
  METRICS_PORT: portSetting.optional(),
  METRICS_HOST: z.string().default("127.0.0.1"),
  RUN_JOBS: z.stringbool().default(true),
  APP_SECRET: z.string().min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string(),
  CONTACT_EMAIL: z.email(),
  LOG_LEVEL: z.enum(["silent", "error", "warn", "info", "debug"]).default("info"),
  ...accountSettings,
  ...billingSettings,
  ...draftSettings,
  ...literatureSettings,
  ...modelSettings,
  ...pageSettings,
  ...planSettings,
  ...querySettings,
});

export type Settings = z.infer<typeof settingsSchema>;
export type Environment = Record<string, string | undefined>;

export class SettingsError extends Error {}

export function readSettings(environment: Environment): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = settingsSchema.safeParse(given, {
    error: (issue) => (issue.input === undefined ? "missing" : undefined),
  });
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${issue.path.join(".")} (${issue.message})`);
  throw new SettingsError(`Check these settings: ${problems.join(", ")}.`);
}
