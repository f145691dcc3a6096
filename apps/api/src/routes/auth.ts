import { authEndpoints, IDENTITY_PROVIDERS } from "@sustento/shared";
import { sendCode } from "../accounts/codes/send-code";
import { spendFromNetwork } from "../accounts/network-limit";
import { endSignIn } from "../accounts/sessions";
import { signInByCode } from "../accounts/sign-in-by-code";
import { signInByPlatform, startPlatformSignIn } from "../accounts/sign-in-by-platform";
import { createRouter } from "../lib/router";
import { findInviterId } from "../referrals/referral-codes";
import { handle } from "./support/handle";

export const authRoutes = createRouter();

handle(authRoutes, authEndpoints.sendCode, ({ services, input, context }) =>
  sendCode(services, { ...input, purpose: "sign_in", clientAddress: context.var.clientAddress }),
);

handle(authRoutes, authEndpoints.verifyCode, ({ services, input, context }) =>
  signInByCode(services, input, context.var.clientAddress),
);

handle(authRoutes, authEndpoints.providers, ({ services }) =>
  Promise.resolve({ providers: IDENTITY_PROVIDERS.filter((name) => services.identities[name]) }),
);

handle(authRoutes, authEndpoints.nonce, async ({ services, input, context }) => {
  await spendFromNetwork(services, "platform-sign-in", context.var.clientAddress);
  return startPlatformSignIn(services, input.provider);
});

handle(authRoutes, authEndpoints.platform, ({ services, input }) =>
  signInByPlatform(services, input),
);

handle(authRoutes, authEndpoints.checkInvite, async ({ services, input, context }) => {
  await spendFromNetwork(services, "check-invite", context.var.clientAddress);
  return { exists: (await findInviterId(services.db, input.code)) !== undefined };
});

handle(authRoutes, authEndpoints.signOut, ({ services, tokenHash }) =>
  endSignIn(services, tokenHash),
);
