import type { z } from "zod";

/**
 * One HTTP call, declared once for the API, its OpenAPI document and the app.
 * Fields of `input` named in `path` travel there; the rest form the JSON body of a POST, or else
 * the query string. A `z.void()` reply is a 204.
 */
export interface Endpoint {
  readonly method: "get" | "post" | "delete";
  readonly path: string;
  readonly summary: string;
  readonly access: "public" | "user";
  readonly input: z.ZodObject;
  readonly reply: z.ZodType;
}

export type InputOf<E extends Endpoint> = z.input<E["input"]>;
export type ParsedInputOf<E extends Endpoint> = z.output<E["input"]>;
export type ReplyOf<E extends Endpoint> = z.output<E["reply"]>;

const PATH_FIELD = /:(\w+)/g;

export function pathFields(endpoint: Endpoint): string[] {
  return (endpoint.path.match(PATH_FIELD) ?? []).map((field) => field.slice(1));
}

export function fillPath(endpoint: Endpoint, valueOf: (field: string) => string): string {
  return endpoint.path.replace(PATH_FIELD, (_match, field: string) => valueOf(field));
}
