import type { Job } from "../jobs/job";
import { continueRound } from "../retractions/round";

export const continueRetractionRound: Job = {
  name: "continue-retraction-round",
  // NCBI asks that large jobs run between 9 pm and 5 am, US Eastern time.
  schedule: "1-59 2-8 * * *",
  run: continueRound,
};
