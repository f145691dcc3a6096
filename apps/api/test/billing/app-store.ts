import "reflect-metadata";
import { createHash, randomUUID } from "node:crypto";
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from "@peculiar/x509";
import { PRO_PRODUCT_ID } from "@sustento/shared";
import { generateKeyPair, SignJWT } from "jose";

export const APP = { bundleId: "pe.sustento.app", appId: 1234567890 };

const START = Date.now();
export const day = (days: number) => START + days * 86_400_000;

const marker = (oid: string) => new Extension(oid, false, Uint8Array.of(5, 0));

async function certify(subject: string, algorithm: string, issuer, fields) {
  const keys = await generateKeyPair(algorithm);
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.certificate.subject ?? subject,
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    signingAlgorithm: { name: "ECDSA", hash: "SHA-384" },
    notBefore: new Date(day(-400)),
    notAfter: new Date(day(400)),
    ...fields,
  });
  return { keys, certificate };
}

export const AUTHORITY = new BasicConstraintsExtension(true);
export const INTERMEDIATE_MARKER = marker("1.2.840.113635.100.6.2.1");

const root = await certify("CN=Test root", "ES384", null, { extensions: [AUTHORITY] });
export const rootFingerprint = createHash("sha256")
  .update(Buffer.from(root.certificate.rawData))
  .digest("hex");

/** Signs as the App Store does, under the tests' root. `flaws` overrides a certificate's fields. */
export async function createSigner(flaws: { intermediate?: object; leaf?: object } = {}) {
  const intermediate = await certify("CN=Test intermediate", "ES384", root, {
    extensions: [AUTHORITY, INTERMEDIATE_MARKER],
    ...flaws.intermediate,
  });
  const leaf = await certify("CN=Test receipts", "ES256", intermediate, {
    extensions: [marker("1.2.840.113635.100.6.11.1")],
    ...flaws.leaf,
  });
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString("base64"));
  return (payload, key = leaf.keys.privateKey) =>
    new SignJWT(payload).setProtectedHeader({ alg: "ES256", x5c }).sign(key);
}

export const sign = await createSigner();

export function aTransaction(fields = {}) {
  return {
    originalTransactionId: randomUUID(),
    bundleId: APP.bundleId,
    environment: "Production",
    productId: PRO_PRODUCT_ID,
    purchaseDate: day(-10),
    expiresDate: day(20),
    signedDate: day(-10),
    ...fields,
  };
}

export const STATUS = { active: 1, expired: 2, billingRetry: 3, grace: 4, revoked: 5 };

export async function aNotification(
  notificationType: string,
  transaction,
  { at = transaction.signedDate, status = STATUS.active, renewal = {}, data = {} } = {},
) {
  const { originalTransactionId, environment } = transaction;
  const renewalInfo = { originalTransactionId, environment, autoRenewStatus: 1, ...renewal };
  return sign({
    notificationType,
    notificationUUID: randomUUID(),
    signedDate: at,
    data: {
      bundleId: APP.bundleId,
      appAppleId: APP.appId,
      environment,
      status,
      signedTransactionInfo: await sign({ ...transaction, signedDate: at }),
      signedRenewalInfo: await sign({ ...renewalInfo, signedDate: at }),
      ...data,
    },
  });
}
