import type { Job } from "../jobs/job";

export const retractionJobs: Job[] = [];
