import type { Foundation } from "../services";

const MOST_WAITING_PER_CONNECTION = 5;
const LONGEST_WAIT_MS = 500;

/**
 * Short of CPU or of database, statements pile up until the answers under way time out on them. A
 * burst makes a long line too, but one that moves, so this also asks how long the caller waited.
 */
export function isSaturated({ db, settings, clock }: Foundation, waitingSince: Date): boolean {
  return (
    db.$client.waitingCount > MOST_WAITING_PER_CONNECTION * settings.DATABASE_POOL_SIZE &&
    clock.now().getTime() - waitingSince.getTime() > LONGEST_WAIT_MS
  );
}
