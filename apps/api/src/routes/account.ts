import { accountEndpoints } from "@sustento/shared";
import { changeEmail, sendChangeCode } from "../accounts/change-email";
import { deleteAccount } from "../accounts/delete-account";
import { exportData } from "../accounts/export-data";
import { spendFromNetwork } from "../accounts/network-limit";
import { readAccount } from "../accounts/read-account";
import { createRouter } from "../lib/router";
import { enterInviteCode } from "../referrals/accept-invite";
import { handle } from "./support/handle";

export const accountRoutes = createRouter();

handle(accountRoutes, accountEndpoints.read, ({ services, userId }) =>
  readAccount(services, userId),
);

handle(accountRoutes, accountEndpoints.remove, ({ services, userId }) =>
  deleteAccount(services, userId),
);

handle(accountRoutes, accountEndpoints.exportData, ({ services, userId }) =>
  exportData(services, userId),
);

handle(
  accountRoutes,
  accountEndpoints.acceptInvite,
  async ({ services, userId, input, context }) => {
    await spendFromNetwork(services, "check-invite", context.var.clientAddress);
    await enterInviteCode(services.db, userId, input.referralCode);
    return readAccount(services, userId);
  },
);

handle(accountRoutes, accountEndpoints.sendEmailCode, ({ services, userId, input, context }) =>
  sendChangeCode(services, { ...input, userId, clientAddress: context.var.clientAddress }),
);

handle(
  accountRoutes,
  accountEndpoints.changeEmail,
  async ({ services, userId, input, context }) => {
    await changeEmail(services, { ...input, userId, clientAddress: context.var.clientAddress });
    return readAccount(services, userId);
  },
);
