import { createRouter } from "../lib/router";

export const queryRoutes = createRouter();
