import { runProcess } from "./run-process";
import { startWorker } from "./server";

await runProcess(startWorker);
