import { generateKeyPair } from "jose";
import { beforeEach, describe, expect, test } from "vitest";
import { createAppleVerifier } from "../../src/billing/apple/verifier";
import { connectStores } from "../../src/billing/connect";
import { startTestApi } from "../support/api";
import { testSettings } from "../support/settings";
import {
  aNotification,
  APP,
  aTransaction,
  AUTHORITY,
  createSigner,
  day,
  INTERMEDIATE_MARKER,
  rootFingerprint,
  sign,
} from "./app-store";
import { customersOf } from "./customer";
import { startPlayServer } from "./play-server";

const api = await startTestApi();
const play = await startPlayServer();
const user = await customersOf(api, "apple")();
const { privateKey: strangersKey } = await generateKeyPair("ES256");

const bought = (fields = {}) => aTransaction({ appAccountToken: user.id, ...fields });
const signedWith = async (flaws) => (await createSigner(flaws))(bought());
const notify = async (signedPayload: string) =>
  (await api.nobody.post("/billing/apple/notifications", { signedPayload })).status;

async function altered(part: number, fields: object) {
  const parts = (await sign(bought())).split(".");
  const original = JSON.parse(Buffer.from(parts[part], "base64url").toString());
  const forged = Buffer.from(JSON.stringify({ ...original, ...fields })).toString("base64url");
  return parts.with(part, forged).join(".");
}

describe("under a trusted root", () => {
  beforeEach(() => {
    api.services.stores = { apple: createAppleVerifier({ ...APP, rootFingerprint }) };
  });

  test.each(
    Object.entries({
      "text that is no JWS": () => "recibo",
      "an altered payload": () => altered(1, { expiresDate: day(900) }),
      "no algorithm": () => altered(0, { alg: "none" }),
      "no chain": () => altered(0, { x5c: [] }),
      "a signature by another key": () => sign(bought(), strangersKey),
      "a leaf made by a stranger": () => signedWith({ leaf: { signingKey: strangersKey } }),
      "a leaf that names another issuer": () => signedWith({ leaf: { issuer: "CN=Other" } }),
      "a leaf for another purpose": () => signedWith({ leaf: { extensions: [] } }),
      "a leaf expired at signing": () => signedWith({ leaf: { notAfter: new Date(day(-11)) } }),
      "an intermediate made by a stranger": () =>
        signedWith({ intermediate: { signingKey: strangersKey } }),
      "an intermediate for another purpose": () =>
        signedWith({ intermediate: { extensions: [AUTHORITY] } }),
      "an intermediate that is no authority": () =>
        signedWith({ intermediate: { extensions: [INTERMEDIATE_MARKER] } }),
      "another app's purchase": () => sign(bought({ bundleId: "pe.otra.app" })),
      "another product": () => sign(bought({ productId: "something_else" })),
      "an Xcode purchase": () => sign(bought({ environment: "Xcode" })),
      "a LocalTesting purchase": () => sign(bought({ environment: "LocalTesting" })),
    }),
  )("%s is refused", async (_name, receipt) => {
    expect(await user.report(receipt())).toBe("purchase_invalid");
    expect(await user.plan()).toBe("free");
  });

  test("a refunded or expired receipt grants nothing", async () => {
    expect(await user.report(sign(bought({ revocationDate: day(-1) })))).toBe("ended");
    expect(await user.report(sign(bought({ expiresDate: day(0) })))).toBe("ended");
    expect(await user.plan()).toBe("free");
  });

  test("each part of a notification is verified", async () => {
    const { originalTransactionId, signedDate } = bought();
    const renewal = { originalTransactionId, signedDate, autoRenewStatus: 1 };
    for (const data of [
      { appAppleId: 1 },
      { bundleId: "pe.otra.app" },
      { signedTransactionInfo: await sign(bought({ originalTransactionId }), strangersKey) },
      { signedRenewalInfo: await sign(renewal, strangersKey) },
      { signedRenewalInfo: await sign({ ...renewal, originalTransactionId: "1" }) },
    ]) {
      const payload = await aNotification("SUBSCRIBED", bought({ originalTransactionId }), {
        data,
      });
      expect(await notify(payload)).toBe(422);
    }
    expect(await user.plan()).toBe("free");
  });
});

describe("with production's verifiers", () => {
  const connect = (environment) =>
    connectStores({ ...api.services, settings: testSettings(environment) });

  test("a flawless chain under another root, a made-up token and a dev receipt grant nothing", async () => {
    api.services.stores = connect({ APPLE_APP_ID: String(APP.appId), ...play.environment });
    expect((await user.get("/billing")).body.stores).toEqual(["apple", "google"]);
    expect(await notify(await aNotification("SUBSCRIBED", bought()))).toBe(422);
    for (const receipt of [await sign(bought()), "made-up.token", `a1 until ${day(30)}`]) {
      for (const store of ["apple", "google", "local", "constructor"]) {
        expect(await user.report(receipt, store)).toBe("purchase_invalid");
      }
    }
    expect(await user.plan()).toBe("free");
  });

  test("stores are off without their settings", async () => {
    api.services.stores = connect({});
    expect((await user.get("/billing")).body.stores).toEqual([]);
    expect(await user.report(play.sell(), "google")).toBe("purchase_invalid");
    expect(await notify(await aNotification("SUBSCRIBED", bought()))).toBe(404);
  });

  test.each([
    ["GOOGLE_PLAY_CLIENT_EMAIL", ""],
    ["GOOGLE_PLAY_PRIVATE_KEY", ""],
    ["GOOGLE_PLAY_PRIVATE_KEY", "service-account.json"],
    ["APPLE_APP_ID", "pe.sustento.app"],
  ])("%s set to '%s' stops the start, by name", (name, value) => {
    expect(() => connect({ ...play.environment, [name]: value })).toThrow(name);
  });
});
