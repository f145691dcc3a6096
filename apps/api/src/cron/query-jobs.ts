import type { Job } from "../jobs/job";
import { mailReportJob } from "../queries/report";

export const queryJobs: Job[] = [mailReportJob];
