import { countSetting } from "../../lib/setting-types";

export const planSettings = {
  /** After this long the glossary's plan, when it has one, replaces the model's. */
  PLAN_TIMEOUT_MS: countSetting.default(6_000),
  /** After this long a search goes on without the database that has not replied. */
  LITERATURE_PATIENCE_MS: countSetting.default(6_000),
};
