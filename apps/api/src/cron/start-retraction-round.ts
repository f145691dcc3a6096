import type { Job } from "../jobs/job";
import { startRound } from "../retractions/round";

export const startRetractionRound: Job = {
  name: "start-retraction-round",
  schedule: "0 2 * * *",
  run: startRound,
};
