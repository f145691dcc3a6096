/** Its message is one line that tells the developer what to do. */
export class LaunchError extends Error {}

export function codeOf(error: unknown): unknown {
  return error instanceof Error && "code" in error ? error.code : undefined;
}
