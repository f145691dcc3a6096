import { setTimeout } from "node:timers/promises";

/** How long the stand-ins take. Whatever is left out is instant. */
export interface Pace {
  esearchMs?: number;
  efetchMs?: number;
  europePmcMs?: number;
  planMs?: number;
  firstWordMs?: number;
  wordMs?: number;
  checkMs?: number;
}

/** Roughly the live databases, and a mid-sized model on a GPU. */
export const LIFELIKE_PACE: Pace = {
  esearchMs: 350,
  efetchMs: 400,
  europePmcMs: 700,
  planMs: 600,
  firstWordMs: 700,
  wordMs: 25,
  checkMs: 250,
};

export async function pause(milliseconds = 0): Promise<void> {
  if (milliseconds > 0) await setTimeout(milliseconds, undefined, { ref: false });
}
