import { createRouter } from "../lib/router";

export const lookupRoutes = createRouter();
