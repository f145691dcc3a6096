import { createRouter } from "../lib/router";

export const thesisRoutes = createRouter();
