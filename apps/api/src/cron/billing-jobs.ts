import { checkPurchaseJob } from "../billing/check-job";
import type { Job } from "../jobs/job";
import { queuePurchaseChecks } from "./queue-purchase-checks";

export const billingJobs: Job[] = [checkPurchaseJob, queuePurchaseChecks];
