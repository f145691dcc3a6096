import { accountEndpoints } from "@sustento/shared";
import { readAccount } from "../accounts/read-account";
import { createRouter } from "../lib/router";
import { handle } from "./support/handle";

export const accountRoutes = createRouter();

handle(accountRoutes, accountEndpoints.read, ({ services, userId }) =>
  readAccount(services, userId),
);
