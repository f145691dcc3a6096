import { countSetting } from "../../lib/setting-types";

export const draftSettings = {
  /** What all titles and abstracts together may take of the drafting prompt. */
  DRAFT_SOURCE_TOKENS: countSetting.min(600).default(1400),
  DRAFT_ANSWER_TOKENS: countSetting.default(600),
};
