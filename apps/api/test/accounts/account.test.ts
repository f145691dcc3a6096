import { formerAddresses, formerInviteeDevices, quotaPeriods } from "@sustento/db";
import { describe, expect, it } from "vitest";
import { hashAddress, lockAddress } from "../../src/accounts/addresses";
import { sendCode } from "../../src/accounts/codes/send-code";
import { deleteAccountByCode } from "../../src/accounts/delete-account";
import { purgeFormerAccounts } from "../../src/cron/purge-former-accounts";
import { DAY_MS } from "../../src/lib/durations";
import { currentPeriod } from "../../src/quota/allowance";
import { startTestApi } from "../support/api";
import { queuedBehind } from "../support/queued-behind";
import { anAddress, errorOf, peopleOf } from "./people";

const api = await startTestApi();
const { askCode, join, lastCode, verify } = peopleOf(api);

const aStudent = () => anAddress("unmsm.edu.pe");
const invitedBy = ({ referralCode }, email = aStudent(), extras = {}) =>
  join(email, { referralCode, ...extras });
const enterCode = (user, { referralCode }) => user.post("/account/invite", { referralCode });
const refusedFor = (words) => ({ accepted: false, message: expect.stringContaining(words) });

const setUsed = ({ id }, used) =>
  api.db
    .insert(quotaPeriods)
    .values({ userId: id, periodStart: currentPeriod, used })
    .onConflictDoUpdate({ target: [quotaPeriods.userId, quotaPeriods.periodStart], set: { used } });

describe("an invite", () => {
  it("gives any plan 10 queries at the student's first answer, and outlives their account", async () => {
    const inviter = await join();
    const referralCode = ` ${inviter.referralCode.toLowerCase().replace(/^..../, "$& ")} `;
    const invitee = await invitedBy({ referralCode }, "lucia@unmsm.edu.pe");
    expect(await inviter.account()).toMatchObject({
      quota: { total: 10 },
      invites: { pending: 1 },
    });

    await invitee.getAnswer();
    expect(await invitee.total()).toBe(40);
    expect(await inviter.account()).toMatchObject({
      quota: { total: 20 },
      invites: { qualified: 1, pending: 0, addresses: ["lu***@unmsm.edu.pe"] },
    });

    await invitee.delete("/account");
    expect(await inviter.account()).toMatchObject({
      quota: { total: 20 },
      invites: { addresses: [null] },
    });
  });

  it("gives exactly 50 when twenty qualify at once", async () => {
    const inviter = await join(aStudent());
    const invitees = [];
    while (invitees.length < 20) invitees.push(await invitedBy(inviter));
    await Promise.all(invitees.map((invitee) => invitee.getAnswer()));
    expect(await inviter.account()).toMatchObject({
      quota: { total: 90 },
      invites: { qualified: 20 },
    });
  });

  it("waits for an invitee who becomes a student later", async () => {
    const inviter = await join();
    const invitee = await invitedBy(inviter, anAddress("gmail.com"));
    await invitee.getAnswer();
    expect(await inviter.total()).toBe(10);
    await invitee.moveTo(aStudent());
    expect(await inviter.total()).toBe(20);
  });

  it.each(["ZZZZ2222", "¿?", "x".repeat(3000)])(
    "that is wrong blocks no sign-in, and can be put right (%#)",
    async (referralCode) => {
      const user = await invitedBy({ referralCode });
      expect(user).toMatchObject({ invite: refusedFor("No encontramos"), invitable: true });
      expect((await enterCode(user, await join())).body.invitable).toBe(false);
    },
  );

  it("can be checked before signing in", async () => {
    const { referralCode } = await join();
    expect((await api.nobody.get(`/invites/${referralCode}`)).body).toEqual({ exists: true });
    expect((await api.nobody.get("/invites/ZZZZ2222")).body).toEqual({ exists: false });
  });

  it("is refused when it is one's own, a second one or late", async () => {
    const [inviter, late] = [await join(), await join()];
    const invitee = await invitedBy(inviter);
    await late.getAnswer();
    expect((await invitedBy(inviter, inviter.email.replace("@", "+2@"))).invite).toEqual(
      refusedFor("tu propio"),
    );
    expect((await enterCode(invitee, late)).body.error.message).toContain("ya tiene");
    expect((await enterCode(late, inviter)).body.error.message).toContain("primera respuesta");
    expect((await enterCode(invitee, inviter)).status).toBe(200);
  });

  it("goes one way only, even when two users swap codes at once", async () => {
    const [ana, luis] = [await join(), await join()];
    const replies = await Promise.all([enterCode(ana, luis), enterCode(luis, ana)]);
    expect(replies.map(errorOf).sort()).toEqual(["invite_refused", undefined]);
  });

  it("earns nothing from the inviter's phone, or one that an earlier invitee used", async () => {
    const inviter = await join(anAddress(), { deviceId: "own" });
    const first = await invitedBy(inviter, aStudent(), { deviceId: "lent" });
    const second = await invitedBy(inviter, aStudent(), { deviceId: "lent" });
    await first.getAnswer();
    for (const gone of [first, second]) await gone.delete("/account");
    const third = await invitedBy(inviter, aStudent(), { deviceId: "lent" });
    const onOwn = await invitedBy(inviter, aStudent(), { deviceId: "own" });
    const movedToOwn = await join((await invitedBy(inviter)).email, { deviceId: "own" });

    for (const { invite } of [second, third, onOwn]) expect(invite).toEqual(refusedFor("teléfono"));
    for (const invitee of [third, onOwn, movedToOwn]) await invitee.getAnswer();
    expect(await inviter.total()).toBe(20);
  });

  it("earns nothing from an address that had an account before", async () => {
    const inviter = await join();
    const [deleted, vacated, reused] = [
      await join(aStudent()),
      await join(aStudent()),
      await join(aStudent()),
    ];
    await deleted.delete("/account");
    await vacated.moveTo(anAddress());
    await reused.delete("/account");

    for (const { email } of [deleted, vacated]) {
      const again = await invitedBy(inviter, email.replace("@", "+2@"));
      expect(again).toMatchObject({ invite: refusedFor("ya tuvo"), invitable: false });
      await again.getAnswer();
    }
    const mover = await invitedBy(inviter, anAddress());
    await mover.getAnswer();
    await mover.moveTo(reused.email);
    expect(await inviter.total()).toBe(10);
  });
});

describe("a change of address", () => {
  it("changes the plan, keeps the usage and tells the old mailbox", async () => {
    const user = await join();
    await setUsed(user, 7);
    const { body } = await user.moveTo("mudanza@unmsm.edu.pe");
    expect(body).toMatchObject({ plan: "student", quota: { used: 7, total: 40 } });
    expect(api.mails.at(-1)).toMatchObject({
      to: user.email,
      text: expect.stringContaining("mu***@"),
    });
    expect((await join(body.email)).id).toBe(user.id);
    expect((await user.moveTo(user.email)).body).toMatchObject({ plan: "free", invitable: true });
  });

  it("says that an address is taken only to someone who proves it", async () => {
    const [user, owner] = [await join(), await join()];
    expect(errorOf(await user.moveTo(owner.email))).toBe("email_taken");
    expect(errorOf(await user.post("/account/email/code", { email: user.email }))).toBe(
      "email_unchanged",
    );
  });
});

it("takes a code only for the purpose and the account that it was sent for", async () => {
  const [user, stranger, email] = [await join(), await join(), aStudent()];
  const code = await askCode(email, user, "/account/email/code");
  expect(errorOf(await stranger.post("/account/email", { email, code }))).toBe("code_expired");
  expect(errorOf(await verify(email, code))).toBe("code_expired");

  const signInProof = { email: user.email, code: await askCode(user.email), clientAddress: "" };
  await expect(deleteAccountByCode(api.services, signInProof)).rejects.toMatchObject({
    code: "code_expired",
  });
});

describe("starting afresh", () => {
  it("keeps this month's usage on every address that the account had", async () => {
    const user = await join();
    const { email } = (await user.moveTo(anAddress())).body;
    await setUsed(user, 9);
    await user.delete("/account");
    for (const address of [user.email, email]) {
      const again = await join(address);
      expect(again.id).not.toBe(user.id);
      expect(again.quota.used).toBe(9);
    }
  });

  it("forgets the usage when the month ends, and the address after a year", async () => {
    const [soon, late] = [await join(), await invitedBy(await join())];
    await setUsed(soon, 9);
    for (const user of [soon, late]) await user.delete("/account");
    await api.db.update(formerAddresses).set({ periodStart: "2020-01-01" });
    expect(await join(soon.email)).toMatchObject({ quota: { used: 0 }, invitable: false });
    await purgeFormerAccounts.run(api.services, {});
    expect(
      await api.db.selectDistinct({ used: formerAddresses.used }).from(formerAddresses),
    ).toEqual([{ used: 0 }]);

    api.advanceClock(365 * DAY_MS);
    await purgeFormerAccounts.run(api.services, {});
    for (const table of [formerAddresses, formerInviteeDevices])
      expect(await api.db.$count(table)).toBe(0);
    expect((await join(late.email)).invitable).toBe(true);
  });
});

it("voids the codes that a tagged mailbox got before the address had an account", async () => {
  const email = anAddress();
  const request = { email: email.replace("@", "+otro@"), clientAddress: "192.0.2.1" };
  await sendCode(api.services, { ...request, purpose: "delete_account" });
  const code = lastCode();
  const owner = await join(email);
  await expect(deleteAccountByCode(api.services, { ...request, code })).rejects.toThrow("venció");
  expect((await owner.get("/account")).status).toBe(200);
});

describe("a deletion under way", () => {
  it("ends a change of address that waits behind it, with no deadlock", async () => {
    const [user, email] = [await join(), anAddress()];
    const code = await askCode(email, user, "/account/email/code");
    const hold = (tx) => lockAddress(tx, hashAddress(api.services.settings, user.email));
    const calls = [
      () => user.delete("/account"),
      () => user.post("/account/email", { email, code }),
    ];
    expect(await queuedBehind(api, hold, calls)).toEqual([204, 401]);
  });

  it("refuses a code for that account as signed out", async () => {
    const user = await join();
    const erase = (tx) => tx.execute(`delete from users where id = '${user.id}'`);
    const askCode = () => user.post("/account/email/code", { email: anAddress() });
    expect(await queuedBehind(api, erase, [askCode])).toEqual([401]);
  });
});
