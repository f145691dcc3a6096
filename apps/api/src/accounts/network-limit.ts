import { spend } from "../lib/rate-limit";
import type { Foundation } from "../services";

/** Each step's hourly cap, in multiples of the codes that one network may ask for. */
const SHARES = { "send-code": 1, "try-code": 2, "platform-sign-in": 2, "check-invite": 2 };

export function spendFromNetwork(
  foundation: Foundation,
  step: keyof typeof SHARES,
  clientAddress: string,
): Promise<void> {
  const points = SHARES[step] * foundation.settings.CODES_PER_IP_HOURLY;
  return spend(foundation, { name: step, points, seconds: 3600 }, clientAddress);
}
