import { pino, type DestinationStream, type Logger } from "pino";

interface LoggedError {
  type: string;
  code?: string;
  frames?: string[];
  cause?: LoggedError;
}

// Messages are left out: drivers and servers quote SQL parameters, prompts and addresses in them.
function withoutMessage(error: unknown): LoggedError {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: "code" in error ? String(error.code) : undefined,
    frames: error.stack
      ?.replace(error.message, "")
      .split("\n")
      .slice(1, 7)
      .map((frame) => frame.trim()),
    cause: error.cause === undefined ? undefined : withoutMessage(error.cause),
  };
}

/** Log an error as `{ err }`, always with a fixed message of your own. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: withoutMessage } }, destination);
}
