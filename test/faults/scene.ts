import type { Habits } from "./traffic";
import type { World } from "./world";

/** One fault, brought about while users keep asking. */
export interface Scene {
  name: string;
  habits?: Habits;
  /** Every query of this scene must be answered. */
  failsNone?: boolean;
  /** The stand-ins' faults that it sets last until the scene's last query is submitted. */
  strike?(world: World): Promise<void> | void;
}
