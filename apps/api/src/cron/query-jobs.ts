import type { Job } from "../jobs/job";
import { mailReportJob } from "../queries/report";
import { purgeRateLimits } from "./purge-rate-limits";
import { purgeSpentJobs } from "./purge-spent-jobs";

export const queryJobs: Job[] = [mailReportJob, purgeRateLimits, purgeSpentJobs];
