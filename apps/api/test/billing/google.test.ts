import { entitlements } from "@sustento/db";
import { sql } from "drizzle-orm";
import { beforeEach, expect, test } from "vitest";
import { checkPurchaseJob } from "../../src/billing/check-job";
import { connectStores } from "../../src/billing/connect";
import { queuePurchaseChecks } from "../../src/cron/queue-purchase-checks";
import { DAY_MS, HOUR_MS } from "../../src/lib/durations";
import { startTestApi } from "../support/api";
import { day } from "./app-store";
import { customersOf } from "./customer";
import { startPlayServer } from "./play-server";

const play = await startPlayServer();
const api = await startTestApi(play.environment);
let now: number;
api.services.clock = { now: () => new Date(now) };
api.services.stores = connectStores(api.services);
const newCustomer = customersOf(api, "google");

/** Lets time pass, then runs each check that is due or waiting, once. */
async function pass(ms: number) {
  now += ms;
  await queuePurchaseChecks.run(api.services, {});
  const taken = sql`delete from graphile_worker._private_jobs returning payload`;
  const { rows } = await api.db.execute(taken);
  await Promise.allSettled(rows.map(({ payload }) => checkPurchaseJob.run(api.services, payload)));
}

beforeEach(async () => {
  now = day(0);
  Object.assign(play.state, { readFault: null, reads: [] });
  await api.db.delete(entitlements);
  await api.db.execute(sql`delete from graphile_worker._private_jobs`);
});

test.each([
  ["ACTIVE", 30, "active"],
  ["IN_GRACE_PERIOD", 3, "active"],
  ["CANCELED", 3, "active"],
  ["CANCELED", -1, "ended"],
  ["PENDING", 30, "pending"],
  ["ON_HOLD", 30, "ended"],
  ["PAUSED", 30, "ended"],
  ["EXPIRED", 30, "ended"],
  ["PENDING_PURCHASE_CANCELED", 30, "ended"],
  ["YET_TO_BE_INVENTED", 30, "ended"],
])("%s with expiry on day %i is %s", async (state, expiry, status) => {
  const user = await newCustomer();
  const token = play.set(play.sell(), state, day(expiry));
  expect(await user.report(token)).toBe(status);
  await pass(0);
  expect(await user.plan()).toBe(status === "active" ? "pro" : "free");
  expect(play.isAcknowledged(token)).toBe(status === "active");
});

test("a renewing subscriber stays Pro past the period's end, through an outage too", async () => {
  const user = await newCustomer();
  now = day(-1) - HOUR_MS;
  const token = play.set(play.sell(), "ACTIVE", day(-1));
  await user.report(token);
  await pass(0);
  expect(await user.plan()).toBe("pro");

  Object.assign(play.state, { reads: [], readFault: () => new Response(null, { status: 503 }) });
  await pass(HOUR_MS);
  expect(play.state.reads).toEqual([token]);
  expect(await user.plan()).toBe("pro");

  play.state.readFault = null;
  play.set(token, "ACTIVE", day(29));
  await pass(HOUR_MS);
  expect(await api.db.select().from(entitlements)).toMatchObject([
    { active: true, expiresAt: new Date(day(31)), nextCheckAt: new Date(now + DAY_MS) },
  ]);
});

test("daily checks follow a hold, a recovery and a refund, and then stop", async () => {
  const user = await newCustomer();
  const token = play.sell();
  await user.report(token);
  await pass(0);
  for (const [state, plan] of Object.entries({ ON_HOLD: "free", ACTIVE: "pro", EXPIRED: "free" })) {
    play.set(token, state, day(30));
    await pass(DAY_MS);
    expect(await user.plan()).toBe(plan);
  }
  play.state.reads = [];
  await pass(DAY_MS);
  expect(play.state.reads).toEqual([]);
});

test("a cash payment is found and acknowledged without the app being opened", async () => {
  const user = await newCustomer();
  const token = play.set(play.sell(), "PENDING");
  expect(await user.report(token)).toBe("pending");
  play.set(token, "ACTIVE", day(30));
  await pass(HOUR_MS);
  expect([await user.plan(), play.isAcknowledged(token)]).toEqual(["pro", true]);
});

test("a linked purchase stays with the owner, and retires the old token once it is paid", async () => {
  const [owner, other] = [await newCustomer(), await newCustomer()];
  const old = play.sell();
  await owner.report(old);
  const next = play.set(play.sell({ linkedPurchaseToken: old }), "PENDING");
  expect(await other.report(next)).toBe("purchase_taken");
  expect(await owner.report(old)).toBe("active");

  expect(await owner.report(play.set(next, "ACTIVE", day(30)))).toBe("active");
  expect(await owner.report(old)).toBe("ended");
  expect([await owner.plan(), await other.plan()]).toEqual(["pro", "free"]);
});

test("a replaced token that we had never seen grants nothing", async () => {
  const old = play.sell();
  await (await newCustomer()).report(play.sell({ linkedPurchaseToken: old }));
  expect(await (await newCustomer()).report(old)).toBe("ended");
});

test("a purchase goes to the account that Google names, also when made again in Play", async () => {
  for (const naming of [
    (ids) => ({ externalAccountIdentifiers: ids }),
    (ids) => ({ outOfAppPurchaseContext: { expiredExternalAccountIdentifiers: ids } }),
  ]) {
    const [buyer, other] = [await newCustomer(), await newCustomer()];
    const token = play.sell(naming({ obfuscatedExternalAccountId: buyer.id }));
    expect(await other.report(token)).toBe("purchase_taken");
    expect(await buyer.plan()).toBe("pro");
  }
});

test("another product, or a second spelling of a token, is refused", async () => {
  const user = await newCustomer();
  const token = play.sell();
  const other = play.sell({ lineItems: [{ productId: "other", expiryTime: new Date(day(9)) }] });
  for (const receipt of [other, `${token}?`, `${token}#1`, `x/../${token}`, ".."]) {
    expect(await user.report(receipt)).toBe("purchase_invalid");
  }
  expect(play.state.reads).toEqual([other]);
});

test("Google's failures are no verdict on a purchase", async () => {
  const user = await newCustomer();
  const token = play.sell();
  await user.report(token);
  for (const status of [200, 403, 429, 500]) {
    play.state.readFault = () => new Response("<html>", { status });
    expect(await user.report(token)).toBe("unavailable");
  }
  play.state.readFault = () => new Response(null, { status: 404 });
  await pass(DAY_MS);
  expect(await user.plan()).toBe("pro");

  Object.assign(play.state, { readFault: null, accessToken: "rotated" });
  expect([await user.report(token), await user.report(token)]).toEqual(["unavailable", "active"]);
});

// Last, since the workers stay on.
test("the queue keeps an acknowledgement until Google takes it", async () => {
  const token = play.sell();
  play.state.refusesAcknowledgements = true;
  expect(await (await newCustomer()).report(token)).toBe("active");
  await api.startJobs();
  const failed = sql`select id from graphile_worker.jobs where last_error is not null`;
  await expect
    .poll(async () => (await api.db.execute(failed)).rowCount, { timeout: 10_000 })
    .toBe(1);

  play.state.refusesAcknowledgements = false;
  await api.db.execute(sql`select graphile_worker.reschedule_jobs(array(${failed}), now())`);
  await expect.poll(() => play.isAcknowledged(token), { timeout: 10_000 }).toBe(true);
});
