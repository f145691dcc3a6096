import { authEndpoints } from "@sustento/shared";
import { sendCode } from "../accounts/codes/send-code";
import { endSignIn } from "../accounts/sessions";
import { signInByCode } from "../accounts/sign-in-by-code";
import { createRouter } from "../lib/router";
import { handle } from "./support/handle";

export const authRoutes = createRouter();

handle(authRoutes, authEndpoints.sendCode, ({ services, input, context }) =>
  sendCode(services, { ...input, purpose: "sign_in", clientAddress: context.var.clientAddress }),
);

handle(authRoutes, authEndpoints.verifyCode, ({ services, input, context }) =>
  signInByCode(services, input, context.var.clientAddress),
);

handle(authRoutes, authEndpoints.signOut, ({ services, tokenHash }) =>
  endSignIn(services, tokenHash),
);
