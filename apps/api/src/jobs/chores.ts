import { revokeGrantJob } from "../accounts/platform/grants";
import { checkPurchaseJob } from "../billing/check-job";
import { continueRetractionRound } from "../cron/continue-retraction-round";
import { purgeFormerAccounts } from "../cron/purge-former-accounts";
import { purgeRateLimits } from "../cron/purge-rate-limits";
import { purgeSignInRecords } from "../cron/purge-sign-in-records";
import { purgeSpentJobs } from "../cron/purge-spent-jobs";
import { queuePurchaseChecks } from "../cron/queue-purchase-checks";
import { startRetractionRound } from "../cron/start-retraction-round";
import { mailReportJob } from "../queries/report";
import type { Job } from "./job";

/** Every job but the answers. */
export const CHORES: Job[] = [
  revokeGrantJob,
  checkPurchaseJob,
  continueRetractionRound,
  purgeFormerAccounts,
  purgeRateLimits,
  purgeSignInRecords,
  purgeSpentJobs,
  queuePurchaseChecks,
  startRetractionRound,
  mailReportJob,
];
