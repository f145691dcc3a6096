// @peculiar/x509 does not load without it.
import "reflect-metadata";
import { createHash } from "node:crypto";
import { BasicConstraintsExtension, X509Certificate } from "@peculiar/x509";
import { compactVerify, decodeJwt, decodeProtectedHeader, importX509 } from "jose";
import { z } from "zod";

// Apple's root also stands behind certificates that any developer can get. These mark the store's.
const RECEIPT_SIGNER = "1.2.840.113635.100.6.11.1";
const DEVELOPER_RELATIONS_AUTHORITY = "1.2.840.113635.100.6.2.1";

const der = z.base64().transform((text) => Buffer.from(text, "base64"));
const headerSchema = z.object({ x5c: z.tuple([der, der, der]) });
const payloadSchema = z.looseObject({ signedDate: z.int() });

async function issued(
  issuer: X509Certificate,
  child: X509Certificate,
  date: Date,
): Promise<boolean> {
  return child.issuer === issuer.subject && child.verify({ publicKey: issuer.publicKey, date });
}

/** The payload of a JWS that the App Store signed, by a chain that was valid then. Else it throws. */
export async function openSignedData(jws: string, rootFingerprint: string): Promise<unknown> {
  const { x5c } = headerSchema.parse(decodeProtectedHeader(jws));
  if (createHash("sha256").update(x5c[2]).digest("hex") !== rootFingerprint)
    throw new Error("The chain ends in another root");

  const leaf = new X509Certificate(x5c[0]);
  const intermediate = new X509Certificate(x5c[1]);
  const payload = payloadSchema.parse(decodeJwt(jws));
  const signedAt = z.date().parse(new Date(payload.signedDate));
  const trusted =
    leaf.getExtension(RECEIPT_SIGNER) &&
    intermediate.getExtension(DEVELOPER_RELATIONS_AUTHORITY) &&
    intermediate.getExtension(BasicConstraintsExtension)?.ca &&
    (await issued(new X509Certificate(x5c[2]), intermediate, signedAt)) &&
    (await issued(intermediate, leaf, signedAt));
  if (!trusted) throw new Error("The chain is not the App Store's");

  await compactVerify(jws, await importX509(leaf.toString("pem"), "ES256"), {
    algorithms: ["ES256"],
  });
  return payload;
}
