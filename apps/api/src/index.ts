import { runProcess } from "./run-process";
import { startServer } from "./server";

await runProcess(startServer);
