import { countSetting } from "../lib/setting-types";

export const accountSettings = {
  // A whole campus can share one address.
  CODES_PER_IP_HOURLY: countSetting.default(600),
  CODES_HOURLY: countSetting.default(20_000),
};
