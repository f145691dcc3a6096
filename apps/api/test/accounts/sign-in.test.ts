import { codeEvents, consents, emailCodes, rateLimits, sessions, users } from "@sustento/db";
import { eq } from "drizzle-orm";
import { afterEach, describe, expect, it, vi } from "vitest";
import { CONSENT_VERSION } from "../../src/accounts/consent";
import { purgeSignInRecords } from "../../src/cron/purge-sign-in-records";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../src/lib/durations";
import { MailError } from "../../src/mail/mailer";
import { startTestApi } from "../support/api";
import { anAddress, errorOf, peopleOf, times } from "./people";

const api = await startTestApi();
const { askCode, join, lastCode, verify } = peopleOf(api);
const { settings } = api.services;

const send = (email) => api.nobody.post("/auth/code", { email });
const other = (...codes) => ["000000", "111111", "222222"].find((code) => !codes.includes(code));

afterEach(() => void (api.services.settings = settings));

describe("an address", () => {
  it.each([
    ["ana@unmsm.edu.pe", "student", 40],
    ["ana@alumnos.upch.edu.pe", "student", 40],
    ["user@example.com", "free", 10],
    ["ana@xedu.pe", "free", 10],
    ["ana@edu.pe", "free", 10],
    ["ana@x.edu.pe.evil.com", "free", 10],
    ["x.edu.pe@gmail.com", "free", 10],
  ])("such as %s gets the %s plan", async (email, plan, total) => {
    expect(await join(email)).toMatchObject({ email, plan, quota: { used: 0, total } });
  });

  it("is one account whatever its case, tag or Gmail dots, and its codes go where it was proven", async () => {
    const { id } = await join("luis.paz@gmail.com");
    for (const spelling of ["LuisPaz+x@Gmail.com", "l.u.i.spaz@googlemail.com"]) {
      expect(await join(spelling)).toMatchObject({ id, email: "luis.paz@gmail.com" });
      expect(api.mails.at(-1).to).toBe("luis.paz@gmail.com");
    }
    expect((await join("luis.paz@uni.edu.pe")).id).not.toBe((await join("luispaz@uni.edu.pe")).id);
  });

  it("is stored as the mailbox that received the code", async () => {
    const { body } = await verify("rosa@uni.edu.pe", await askCode("rosa+x@uni.edu.pe"));
    expect((await api.clientFor(body.token).get("/account")).body.email).toBe("rosa+x@uni.edu.pe");
  });

  it("is checked again at each sign-in", async () => {
    const { id, email } = await join();
    await api.db.update(users).set({ student: true }).where(eq(users.id, id));
    expect((await join(email)).plan).toBe("free");
  });
});

describe("a code", () => {
  it("arrives in Spanish text and HTML, and neither it nor the token is stored", async () => {
    const email = anAddress();
    const code = await askCode(email);
    const { subject, text, html } = api.mails.at(-1);
    expect(subject).toBe(`${code} es tu código de Sustento`);
    for (const body of [text, html])
      expect(body).toMatch(RegExp(`${code}.*Vence en 10 minutos`, "s"));
    expect(JSON.stringify(await api.db.select().from(emailCodes))).not.toContain(`"${code}"`);

    const { token, userId } = (await verify(email, code)).body;
    expect(JSON.stringify(await api.db.select().from(sessions))).not.toContain(token);
    expect(await api.db.select().from(consents).where(eq(consents.userId, userId))).toEqual([
      { userId, version: CONSENT_VERSION, acceptedAt: expect.any(Date) },
    ]);
  });

  it("works once, even when sent ten times at once", async () => {
    const email = anAddress();
    const code = await askCode(email);
    const replies = await times(10, () => verify(email, code));
    expect(replies.map(errorOf).sort()).toEqual([...Array(9).fill("code_expired"), undefined]);
  });

  it("survives a resend, but not ten minutes, and proves no other address", async () => {
    const [early, late] = [anAddress(), anAddress()];
    const lateCode = await askCode(late);
    const first = await askCode(early);
    await askCode(early);
    expect(errorOf(await verify(anAddress(), first))).toBe("code_expired");
    api.advanceClock(8 * MINUTE_MS);
    expect((await verify(early, first)).status).toBe(200);
    expect(errorOf(await verify(late, lateCode))).toBe("code_expired");
  });

  it("takes five tries, however many arrive at once", async () => {
    const email = anAddress();
    const code = await askCode(email);
    const errors = (await times(20, () => verify(email, other(code)))).map(errorOf);
    expect(errors.filter((error) => error === "code_wrong")).toHaveLength(5);
    expect(errorOf(await verify(email, code))).toBe("too_many_attempts");
    expect((await verify(email, await askCode(email))).status).toBe(200);
  });

  it("is refused for a day after fifteen wrong guesses, while sign-ins go on", async () => {
    const user = await join();
    for (let round = 0; round < 3; round++) {
      const code = await askCode(user.email);
      await times(5, () => verify(user.email.replace("@", `+${round}@`), other(code)));
    }
    expect((await verify(user.email, await askCode(user.email))).body.error).toEqual({
      code: "too_many_attempts",
      message: "Demasiados intentos con este correo. Vuelve a probar en 24 horas.",
    });
    expect((await user.get("/account")).status).toBe(200);
    api.advanceClock(DAY_MS);
    expect((await join(user.email)).id).toBe(user.id);
  });
});

describe("sending", () => {
  it("replies the same whether or not the address has an account", async () => {
    const { email } = await join();
    api.advanceClock(MINUTE_MS);
    const replies = async (address) =>
      [await send(address), await send(address), await verify(address, other(lastCode()))].map(
        ({ status, body }) => ({ status, body }),
      );
    expect(await replies(email)).toEqual(await replies(anAddress()));
  });

  it("allows a mailbox one a minute, five an hour and ten a day", async () => {
    async function mailedOver(minutes) {
      const before = api.mails.length;
      for (let minute = 0; minute < minutes; minute++) {
        await times(3, (tag) => send(`bombed+${tag}@example.com`));
        api.advanceClock(MINUTE_MS);
      }
      return api.mails.length - before;
    }
    expect(await mailedOver(1)).toBe(1);
    expect(await mailedOver(6)).toBe(4);
    api.advanceClock(HOUR_MS);
    expect(await mailedOver(6)).toBe(5);
    api.advanceClock(HOUR_MS);
    expect(await mailedOver(1)).toBe(0);
    api.advanceClock(1000 * Number((await send("bombed@example.com")).headers.get("Retry-After")));
    expect(await mailedOver(1)).toBe(1);
  });

  it.each(["CODES_PER_IP_HOURLY", "CODES_HOURLY"])("stops at %s", async (cap) => {
    await api.db.delete(rateLimits);
    api.services.settings = { ...settings, [cap]: 2 };
    const replies = await times(4, () => send(anAddress()));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 429, 429]);
  });

  it("costs the address nothing when the mail server refuses", async () => {
    const email = anAddress();
    const smtp = vi.spyOn(api.services.mailer, "send").mockRejectedValue(new MailError());
    for (let attempt = 0; attempt < 11; attempt++) expect((await send(email)).status).toBe(503);
    smtp.mockRestore();
    expect((await send(email)).status).toBe(200);
  });
});

describe("a sign-in", () => {
  it("ends on signing out, on that phone only", async () => {
    const phone = await join();
    const tablet = await join(phone.email);
    expect((await phone.delete("/auth/session")).status).toBe(204);
    expect((await phone.get("/account")).status).toBe(401);
    expect((await tablet.get("/account")).status).toBe(200);
  });

  it("lasts 180 days, and is then purged with the records of its code", async () => {
    const user = await join();
    api.advanceClock(179 * DAY_MS);
    await purgeSignInRecords.run(api.services, {});
    expect((await user.get("/account")).status).toBe(200);
    api.advanceClock(DAY_MS);
    expect((await user.get("/account")).status).toBe(401);
    await purgeSignInRecords.run(api.services, {});
    for (const table of [sessions, emailCodes, codeEvents])
      expect(await api.db.$count(table)).toBe(0);
  });
});
