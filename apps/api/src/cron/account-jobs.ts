import { revokeGrantJob } from "../accounts/platform/grants";
import type { Job } from "../jobs/job";
import { purgeFormerAccounts } from "./purge-former-accounts";
import { purgeSignInRecords } from "./purge-sign-in-records";

export const accountJobs: Job[] = [revokeGrantJob, purgeSignInRecords, purgeFormerAccounts];
