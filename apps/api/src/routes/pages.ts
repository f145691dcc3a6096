import { createRouter } from "../lib/router";

export const pageRoutes = createRouter();
