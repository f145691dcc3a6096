import { createRouter } from "../lib/router";

export const authRoutes = createRouter();
