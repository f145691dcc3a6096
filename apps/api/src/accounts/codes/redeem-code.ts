import { codeEvents, emailCodes, type Transaction } from "@sustento/db";
import { and, eq, inArray, sql, type SQL } from "drizzle-orm";
import { t } from "../../i18n";
import { ApiError } from "../../lib/api-error";
import { askToWait } from "../../lib/rate-limit";
import type { Foundation } from "../../services";
import type { Settings } from "../../settings";
import { hashAddress, lockAddress } from "../addresses";
import { spendFromNetwork } from "../network-limit";
import { hashCode, type CodeRequest } from "./code-request";
import { secondsUntilAllowed, TRIES_PER_CODE } from "./limits";

type Guess = CodeRequest & { code: string };

function refusal(code: "code_wrong" | "code_expired" | "too_many_attempts"): ApiError {
  return new ApiError(code === "too_many_attempts" ? 429 : 400, code, t(`accounts:errors.${code}`));
}

function sentFor(settings: Settings, { email, purpose, userId }: CodeRequest): SQL | undefined {
  return and(
    eq(emailCodes.addressHash, hashAddress(settings, email)),
    eq(emailCodes.purpose, purpose),
    userId ? eq(emailCodes.userId, userId) : undefined,
  );
}

/** Returns the refusal, since throwing it would roll back the count of wrong guesses. */
async function judge(
  tx: Transaction,
  { settings, clock }: Foundation,
  guess: Guess,
): Promise<string | ApiError> {
  const addressHash = hashAddress(settings, guess.email);
  await lockAddress(tx, addressHash);
  const now = clock.now();
  const wait = await secondsUntilAllowed(tx, addressHash, "missed", now);
  if (wait > 0) return askToWait("too_many_guesses", wait);

  const sent = await tx.select().from(emailCodes).where(sentFor(settings, guess));
  const fresh = sent.filter(({ expiresAt }) => expiresAt > now);
  const open = fresh.filter(({ misses }) => misses < TRIES_PER_CODE);
  if (fresh.length === 0) return refusal("code_expired");
  if (open.length === 0) return refusal("too_many_attempts");

  const matches = sent.filter(
    ({ id, codeHash }) => codeHash === hashCode(settings, id, guess.code),
  );
  const right = matches.find((match) => open.includes(match));
  if (right) return right.recipient;

  await tx.insert(codeEvents).values({ addressHash, kind: "missed", at: now });
  const openIds = open.map(({ id }) => id);
  await tx
    .update(emailCodes)
    .set({ misses: sql`${emailCodes.misses} + 1` })
    .where(inArray(emailCodes.id, openIds));
  return refusal(matches.length > 0 ? "code_expired" : "code_wrong");
}

/** Spends a right code and acts on the address that it proves, both or neither. */
export async function redeemCode<Result>(
  foundation: Foundation,
  guess: Guess,
  act: (tx: Transaction, provenEmail: string) => Promise<Result>,
): Promise<Result> {
  await spendFromNetwork(foundation, "try-code", guess.clientAddress);
  const outcome = await foundation.db.transaction(async (tx) => {
    const verdict = await judge(tx, foundation, guess);
    if (verdict instanceof ApiError) return verdict;
    const result = await act(tx, verdict);
    // Last, since a code may belong to a user, whose row must be locked before it.
    await tx.delete(emailCodes).where(sentFor(foundation.settings, guess));
    return result;
  });
  if (outcome instanceof ApiError) throw outcome;
  return outcome;
}
