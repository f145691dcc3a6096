import { setTimeout as sleep } from "node:timers/promises";

/** Runs `step` with a pause between runs, whether it fails or not, until the signal aborts. */
export async function repeat(
  step: () => Promise<unknown>,
  options: { pauseMs: number; until: AbortSignal; onError: (err: unknown) => void },
): Promise<void> {
  while (!options.until.aborted) {
    await step().catch(options.onError);
    await sleep(options.pauseMs, undefined, { signal: options.until }).catch(() => undefined);
  }
}
