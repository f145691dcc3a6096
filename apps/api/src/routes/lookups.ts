import { lookupEndpoints } from "@sustento/shared";
import { createRouter } from "../lib/router";
import { lookUp } from "../literature/lookup/look-up";
import { handle } from "./support/handle";

export const lookupRoutes = createRouter();

handle(lookupRoutes, lookupEndpoints.find, ({ services, userId, input }) =>
  lookUp(services, userId, input.text),
);
