import { pathFields, validationTexts, type Endpoint } from "@sustento/shared";
import type { HonoRequest } from "hono";
import { z } from "zod";
import { t } from "../../i18n";
import { ApiError, notFound } from "../../lib/api-error";

const UNSTORABLE = /[\0\p{Cs}]/u;

function invalid(message: string): ApiError {
  return new ApiError(400, "invalid_request", message);
}

// PostgreSQL refuses NUL and lone surrogates in any text.
function refuseUnstorable(_key: string, value: unknown): unknown {
  if (typeof value === "string" && UNSTORABLE.test(value))
    throw invalid(t("common:errors.invalid_characters"));
  return value;
}

async function readBody(request: HonoRequest): Promise<object> {
  const text = await request.text();
  try {
    return z.looseObject({}).parse(JSON.parse(text || "{}"));
  } catch {
    throw invalid(t("common:errors.invalid_json"));
  }
}

function hasText(key: string): key is keyof typeof validationTexts {
  return Object.hasOwn(validationTexts, key);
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
  const field = issue.path.join(".");
  if (pathFields(endpoint).includes(field)) throw notFound();
  throw invalid(
    hasText(issue.message)
      ? t(`validation:${issue.message}`)
      : t("common:errors.invalid_field", { field }),
  );
}
