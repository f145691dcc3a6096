import { writeSync } from "node:fs";

function rootCause(error: unknown): string {
  if (error instanceof AggregateError) return rootCause(error.errors[0]);
  if (!(error instanceof Error)) return String(error);
  return error.cause ? rootCause(error.cause) : error.message;
}

/** Ends the process with one line for the operator, and no stack trace. */
export function refuseToStart(error: unknown, advice = "Sustento cannot start."): never {
  writeSync(process.stderr.fd, `${advice} ${rootCause(error)}\n`);
  process.exit(1);
}
