import type { Job } from "../jobs/job";

export const queryJobs: Job[] = [];
