import { OpenAPIHono } from "@hono/zod-openapi";
import type { Services } from "../services";

export interface RequestScope {
  Variables: { services: Services; clientAddress: string };
}

export type Router = OpenAPIHono<RequestScope>;

export function createRouter(): Router {
  return new OpenAPIHono<RequestScope>({ strict: false });
}
