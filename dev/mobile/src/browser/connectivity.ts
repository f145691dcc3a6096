import axios from "axios";
import type { Connectivity } from "@/services/services";

const EVERY_MS = 3000;
const EVENTS = ["online", "offline"];

/** Asks our API, because Chromium calls itself offline on a machine that only has loopback. */
export function createHealthConnectivity(apiUrl: string): Connectivity {
  return {
    subscribe(listener) {
      const check = (): void =>
        void axios.get(`${apiUrl}/health`, { timeout: 15_000 }).then(
          () => listener(true),
          () => listener(false),
        );
      check();
      const timer = setInterval(check, EVERY_MS);
      EVENTS.forEach((event) => addEventListener(event, check));
      return () => {
        clearInterval(timer);
        EVENTS.forEach((event) => removeEventListener(event, check));
      };
    },
  };
}
