import type { Paper } from "../contracts/paper";
import { paperKeys } from "../papers";

export type PaperIdentity = Pick<Paper, "pmid" | "doi" | "title">;

interface Candidate {
  id?: string;
  paper: PaperIdentity;
}

// Every pending add is checked against the whole collection again each time the outbox changes.
const knownKeys = new WeakMap<PaperIdentity, string[]>();

function keysOf({ id, paper }: Candidate): string[] {
  const keys = knownKeys.get(paper) ?? paperKeys(paper);
  knownKeys.set(paper, keys);
  return id ? [id, ...keys] : keys;
}

/** The candidates that repeat neither a held reference nor an earlier candidate. */
export function withoutRepeats<Item extends Candidate>(
  candidates: readonly Item[],
  held: readonly Candidate[],
): Item[] {
  if (candidates.length === 0) return [];
  const seen = new Set(held.flatMap(keysOf));
  return candidates.filter((candidate) => {
    const keys = keysOf(candidate);
    if (keys.some((key) => seen.has(key))) return false;
    for (const key of keys) seen.add(key);
    return true;
  });
}
