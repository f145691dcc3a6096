import { createRouter } from "../lib/router";

export const shareRoutes = createRouter();
