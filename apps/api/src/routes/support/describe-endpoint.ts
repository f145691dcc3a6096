import type { RouteConfig } from "@hono/zod-openapi";
import { errorReplySchema, fillPath, pathFields, type Endpoint } from "@sustento/shared";
import { z } from "zod";

export const BEARER_SCHEME = "bearer";

function asJson(schema: z.ZodType): { content: { "application/json": { schema: z.ZodType } } } {
  return { content: { "application/json": { schema } } };
}

export function describeEndpoint(endpoint: Endpoint): RouteConfig {
  const inPath = pathFields(endpoint);
  const fields = Object.entries<z.ZodType>(endpoint.input.shape);
  const params = z.object(Object.fromEntries(fields.filter(([name]) => inPath.includes(name))));
  const rest = z.object(Object.fromEntries(fields.filter(([name]) => !inPath.includes(name))));
  return {
    method: endpoint.method,
    path: fillPath(endpoint, (field) => `{${field}}`),
    summary: endpoint.summary,
    security: endpoint.access === "user" ? [{ [BEARER_SCHEME]: [] }] : [],
    request: endpoint.method === "post" ? { params, body: asJson(rest) } : { params, query: rest },
    responses: {
      ...(endpoint.reply instanceof z.ZodVoid
        ? { 204: { description: "Done" } }
        : { 200: { description: "Done", ...asJson(endpoint.reply) } }),
      default: { description: "Refused", ...asJson(errorReplySchema) },
    },
  };
}
