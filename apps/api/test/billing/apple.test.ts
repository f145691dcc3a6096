import { entitlements, quotaPeriods } from "@sustento/db";
import { eq, gt } from "drizzle-orm";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { createAppleVerifier } from "../../src/billing/apple/verifier";
import { purgeFormerAccounts } from "../../src/cron/purge-former-accounts";
import { currentPeriod } from "../../src/quota/allowance";
import { startTestApi } from "../support/api";
import { aNotification, APP, aTransaction, day, rootFingerprint, sign, STATUS } from "./app-store";
import { customersOf } from "./customer";

const api = await startTestApi();
api.services.stores = { apple: createAppleVerifier({ ...APP, rootFingerprint }) };
const newCustomer = customersOf(api, "apple");

async function notify(...parts: Parameters<typeof aNotification>) {
  const signedPayload = await aNotification(...parts);
  const { status } = await api.nobody.post("/billing/apple/notifications", { signedPayload });
  expect(status).toBe(200);
}

async function stored({ originalTransactionId }) {
  const isIt = eq(entitlements.purchaseId, originalTransactionId);
  return (await api.db.select().from(entitlements).where(isIt))[0];
}

describe("a subscription's life", () => {
  test("Pro overrides Estudiante until a refund, which an earlier receipt cannot undo", async () => {
    const user = await newCustomer("ana@unmsm.edu.pe");
    const bought = aTransaction({ appAccountToken: user.id });
    const receipt = await sign(bought);
    expect([await user.report(receipt), await user.report(receipt)]).toEqual(["active", "active"]);
    expect((await user.get("/account")).body).toMatchObject({ plan: "pro", quota: { total: 300 } });
    expect((await user.get("/billing")).body).toEqual({ stores: ["apple"], subscribedIn: "apple" });

    const refunded = { ...bought, revocationDate: day(-2), signedDate: day(-2) };
    await notify("REFUND", refunded, { status: STATUS.revoked });
    expect(await user.report(receipt)).toBe("ended");
    expect(await user.plan()).toBe("student");
    expect((await user.get("/billing")).body.subscribedIn).toBeNull();

    await notify("REFUND_REVERSED", bought, { at: day(-1) });
    expect(await user.report(sign(refunded))).toBe("active");
  });

  test("grace keeps Pro, even when the phone then reports the lapsed transaction", async () => {
    const user = await newCustomer();
    const lapsed = aTransaction({ appAccountToken: user.id, expiresDate: day(-3) });
    const renewal = { gracePeriodExpiresDate: day(13) };
    await notify("DID_FAIL_TO_RENEW", lapsed, { at: day(-3), status: STATUS.grace, renewal });
    expect(await user.report(sign({ ...lapsed, signedDate: day(-1) }))).toBe("active");
    await notify("GRACE_PERIOD_EXPIRED", lapsed, { at: day(0), status: STATUS.billingRetry });
    expect(await user.plan()).toBe("free");
  });

  test.each([
    { autoRenewStatus: 1, expiry: -1, plan: "pro" },
    { autoRenewStatus: 1, expiry: -3, plan: "free" },
    { autoRenewStatus: 0, expiry: 1, plan: "pro" },
    { autoRenewStatus: 0, expiry: -1, plan: "free" },
  ])(
    "with auto-renewal $autoRenewStatus, expiry on day $expiry and no further word: $plan",
    async ({ autoRenewStatus, expiry, plan }) => {
      const user = await newCustomer();
      const bought = aTransaction({ appAccountToken: user.id, expiresDate: day(expiry) });
      await notify("DID_CHANGE_RENEWAL_STATUS", bought, { renewal: { autoRenewStatus } });
      expect(await user.plan()).toBe(plan);
    },
  );

  test("the outcome depends neither on the order of arrival nor on repeats", async () => {
    const orders = fc.shuffledSubarray([0, 0, 1, 2, 3, 3, 4], { minLength: 7 });
    const property = fc.asyncProperty(orders, async (order) => {
      const user = await newCustomer();
      const first = aTransaction({ purchaseDate: day(-40), expiresDate: day(-10) });
      const second = { ...first, purchaseDate: day(-10), expiresDate: day(20) };
      const cancelled = { at: day(-5), renewal: { autoRenewStatus: 0 } };
      const arrivals = [
        () => user.report(sign({ ...first, signedDate: day(0) })),
        () => user.report(sign(second)),
        () => notify("REFUND", { ...first, revocationDate: day(-1) }, { at: day(-1) }),
        () => notify("DID_RENEW", second),
        () => notify("DID_CHANGE_RENEWAL_STATUS", second, cancelled),
      ];
      for (const index of order) await arrivals[index]();
      const expected = { userId: user.id, active: true, expiresAt: new Date(day(20)) };
      expect(await stored(first)).toMatchObject(expected);
    });
    await fc.assert(property, { seed: 4, numRuns: 6 });
  });

  test("App Review's purchases count, and are labelled", async () => {
    const bought = aTransaction({ environment: "Sandbox" });
    await notify("SUBSCRIBED", bought, { data: { appAppleId: undefined } });
    expect(await (await newCustomer()).report(sign(bought))).toBe("active");
    expect((await stored(bought)).sandbox).toBe(true);
  });

  test("notifications about nothing that we sell are taken and ignored", async () => {
    const other = aTransaction({ productId: "something_else" });
    await notify("A_TYPE_YET_TO_COME", other);
    await notify("TEST", other, { data: { signedTransactionInfo: undefined } });
    expect(await stored(other)).toBeUndefined();
  });
});

describe("ownership", () => {
  test("a notification ahead of the app gives Pro to the buyer, and to nobody else", async () => {
    const [buyer, other] = [await newCustomer(), await newCustomer()];
    const bought = aTransaction({ appAccountToken: buyer.id.toUpperCase() });
    await notify("SUBSCRIBED", bought);
    expect(await buyer.plan()).toBe("pro");
    expect(await other.report(sign(bought))).toBe("purchase_taken");
    expect([await buyer.plan(), await other.plan()]).toEqual(["pro", "free"]);
  });

  test("20 restores at once leave one owner", async () => {
    const users = await Promise.all(Array.from({ length: 20 }, () => newCustomer()));
    const receipt = await sign(aTransaction());
    const replies = await Promise.all(users.map((user) => user.report(receipt)));
    expect(replies.toSorted()).toEqual(["active", ...Array(19).fill("purchase_taken")]);
    const plans = await Promise.all(users.map((user) => user.plan()));
    expect(plans).toEqual(replies.map((reply) => (reply === "active" ? "pro" : "free")));
  });

  test("a deleted owner's purchase keeps nothing of them, and stays with who restores it", async () => {
    const [gone, heir] = [await newCustomer(), await newCustomer()];
    const bought = aTransaction({ appAccountToken: gone.id });
    await gone.report(sign(bought));
    await gone.delete("/account");
    await notify("DID_CHANGE_RENEWAL_STATUS", bought, { at: day(-1) });
    expect(JSON.stringify(await stored(bought))).not.toContain(gone.id);

    expect(await heir.report(sign(bought))).toBe("active");
    await notify("DID_RENEW", { ...bought, purchaseDate: day(20), expiresDate: day(50) });
    expect(await heir.plan()).toBe("pro");
  });

  test("restoring on a new account after deleting the old one gives no second allowance", async () => {
    const [gone, heir] = [await newCustomer(), await newCustomer()];
    const receipt = await sign(aTransaction({ appAccountToken: gone.id }));
    await gone.report(receipt);
    await api.db
      .insert(quotaPeriods)
      .values({ userId: gone.id, periodStart: currentPeriod, used: 298 });
    await gone.delete("/account");

    await heir.report(receipt);
    expect((await heir.get("/account")).body.quota).toMatchObject({ total: 300, remaining: 2 });

    await heir.delete("/account");
    await api.db.update(entitlements).set({ leftPeriodStart: "2020-01-01" });
    await purgeFormerAccounts.run(api.services, {});
    expect(await api.db.$count(entitlements, gt(entitlements.leftUsed, 0))).toBe(0);
  });

  test("a lapsed subscription bought again from another account goes to the one that paid", async () => {
    const [former, payer] = [await newCustomer(), await newCustomer()];
    const old = aTransaction({ appAccountToken: former.id, expiresDate: day(-5) });
    await former.report(sign(old));
    const again = { ...old, appAccountToken: payer.id, purchaseDate: day(0), expiresDate: day(30) };
    expect(await payer.report(sign(again))).toBe("active");
    expect(await former.report(sign(old))).toBe("purchase_taken");
  });
});
