import { billingEndpoints } from "@sustento/shared";
import { readBilling, reportPurchase, takeNotification } from "../billing/purchases";
import { createRouter } from "../lib/router";
import { handle } from "./support/handle";

export const billingRoutes = createRouter();

handle(billingRoutes, billingEndpoints.read, ({ services, userId }) =>
  readBilling(services, userId),
);

handle(billingRoutes, billingEndpoints.report, async ({ services, userId, input }) => ({
  status: await reportPurchase(services, userId, input),
}));

handle(billingRoutes, billingEndpoints.appleNotification, async ({ services, input }) => {
  await takeNotification(services, "apple", input.signedPayload);
  return {};
});
