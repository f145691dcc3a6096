import type { Job } from "../jobs/job";
import { continueRetractionRound } from "./continue-retraction-round";
import { startRetractionRound } from "./start-retraction-round";

export const retractionJobs: Job[] = [startRetractionRound, continueRetractionRound];
