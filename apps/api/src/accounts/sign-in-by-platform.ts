import type { authEndpoints, IdentityProvider, ParsedInputOf, ReplyOf } from "@sustento/shared";
import { t } from "../i18n";
import { ApiError } from "../lib/api-error";
import type { Services } from "../services";
import { hashAddress, lockAddress } from "./addresses";
import { admit, register } from "./admit";
import type { Identity, IdentityVerifier } from "./identity-verifier";
import { obtainSealedGrant } from "./platform/grants";
import { issueLinkTicket, lockLinkedUser, saveLink } from "./platform/links";
import { issueNonce, spendNonce } from "./platform/nonces";
import { findUserByAddress } from "./users";

function providerUnavailable(): ApiError {
  return new ApiError(503, "unavailable", t("accounts:errors.provider_unavailable"));
}

function refused(reason: "identity_refused" | "identity_without_email"): ApiError {
  return new ApiError(400, "identity_refused", t(`accounts:errors.${reason}`));
}

function verifierOf({ identities }: Services, provider: IdentityProvider): IdentityVerifier {
  const verifier = identities[provider];
  if (!verifier) throw new ApiError(404, "not_found", t("accounts:errors.provider_unavailable"));
  return verifier;
}

async function identify(
  services: Services,
  provider: IdentityProvider,
  idToken: string,
): Promise<Identity> {
  const identity = await verifierOf(services, provider)
    .verify(idToken)
    .catch((err: unknown) => {
      services.logger.warn({ err, provider }, "identity keys not fetched");
      throw providerUnavailable();
    });
  if (!identity || !(await spendNonce(services, identity.nonce))) throw refused("identity_refused");
  return identity;
}

export async function startPlatformSignIn(
  services: Services,
  provider: IdentityProvider,
): Promise<ReplyOf<typeof authEndpoints.nonce>> {
  const { audience } = verifierOf(services, provider);
  return { audience, nonce: await issueNonce(services) };
}

export async function signInByPlatform(
  services: Services,
  {
    provider,
    idToken,
    authorizationCode,
    ...arrival
  }: ParsedInputOf<typeof authEndpoints.platform>,
): Promise<ReplyOf<typeof authEndpoints.platform>> {
  const { subject, email, emailProven } = await identify(services, provider, idToken);
  const sealedGrant = await obtainSealedGrant(services, provider, authorizationCode);
  const link = { provider, subject, sealedGrant };

  return services.db.transaction(async (tx) => {
    if (email) await lockAddress(tx, hashAddress(services.settings, email));
    let user = await lockLinkedUser(tx, link);
    if (!user) {
      if (!email) throw refused("identity_without_email");
      // Addresses change hands, so no provider's word opens an account that already exists.
      if (!emailProven || (await findUserByAddress(tx, email))) {
        const linkTicket = await issueLinkTicket(services, link, email);
        return { status: "code_needed", email, linkTicket };
      }
      user = await register(tx, services, email);
    }
    await saveLink(tx, user.id, link);
    return { status: "signed_in", ...(await admit(tx, services, user, arrival)) };
  });
}
