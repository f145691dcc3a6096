import { createRouter } from "../lib/router";

export const billingRoutes = createRouter();
