import { pathFields, validationTexts, type Endpoint } from "@sustento/shared";
import type { HonoRequest } from "hono";
import { z } from "zod";
import { t } from "../../i18n";
import { ApiError, notFound } from "../../lib/api-error";

const UNSTORABLE = /[\0\p{Cs}]/u;
const MAX_NESTING = 12;
const anyObject = z.looseObject({});

function invalid(message: string): ApiError {
  return new ApiError(400, "invalid_request", message);
}

// PostgreSQL refuses NUL and lone surrogates in any text.
function refuseUnstorable(_key: string, value: unknown): unknown {
  if (typeof value === "string" && UNSTORABLE.test(value))
    throw invalid(t("common:errors.invalid_characters"));
  return value;
}

function nestsWithin(levels: number, value: unknown): boolean {
  if (typeof value !== "object" || value === null) return true;
  return levels > 0 && Object.values(value).every((inner) => nestsWithin(levels - 1, inner));
}

async function readBody(request: HonoRequest): Promise<object> {
  const body = await request
    .text()
    .then((text) => anyObject.parse(JSON.parse(text || "{}")))
    .catch(() => {
      throw invalid(t("common:errors.invalid_json"));
    });
  if (!nestsWithin(MAX_NESTING, body)) throw invalid(t("common:errors.too_nested"));
  return body;
}

function hasText(key: string): key is keyof typeof validationTexts {
  return Object.hasOwn(validationTexts, key);
}

function refusalOf({ message, path }: z.core.$ZodIssue): ApiError {
  return invalid(
    hasText(message)
      ? t(`validation:${message}`)
      : t("common:errors.invalid_field", { field: path.join(".") }),
  );
}

export async function readInput(
  endpoint: Endpoint,
  request: HonoRequest<string>,
): Promise<unknown> {
  const sent = endpoint.method === "post" ? await readBody(request) : request.query();
  const { data, error } = endpoint.input.safeParse({ ...sent, ...request.param() });
  const issue = error?.issues[0];
  if (!issue) {
    JSON.stringify(data, refuseUnstorable);
    return data;
  }
  throw pathFields(endpoint).includes(issue.path.join(".")) ? notFound() : refusalOf(issue);
}

/** One field of a web form. */
export function readField(schema: z.ZodType<string>, typed: string): string {
  const { data = "", error } = schema.safeParse(typed);
  if (error?.issues[0]) throw refusalOf(error.issues[0]);
  return data;
}
