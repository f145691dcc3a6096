import { countSetting } from "../lib/setting-types";

export const querySettings = {
  SEARCH_TIMEOUT_MS: countSetting.default(20_000),
  DRAFT_TIMEOUT_MS: countSetting.default(60_000),
};
