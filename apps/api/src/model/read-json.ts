import { jsonrepair } from "jsonrepair";
import { z } from "zod";
import { ModelError } from "./language-model";

// Not any name will do: "unsupported" would turn every verdict round.
const NEUTRAL_NAME = /^(\d+|results?|answers?|values?|verdicts?|items|terms|claims|output|data)$/i;

/** The JSON in a reply, without the reasoning, preamble and code fence around it. */
function jsonPart(content: string): string {
  const answer = content.split("</think>").at(-1)?.split("<think>")[0] ?? "";
  const [open, close] = answer.includes("{") ? (["{", "}"] as const) : (["[", "]"] as const);
  const start = answer.indexOf(open);
  const end = answer.lastIndexOf(close);
  if (start < 0 || end < start) throw new ModelError("no_json");
  return answer.slice(start, end + 1);
}

/** A server that ignores the schema lets the model rename its only field, or leave it bare. */
function underFirstField(value: unknown, schema: z.ZodType): unknown {
  const [field] = Object.keys(z.toJSONSchema(schema, { io: "input" }).properties ?? {});
  if (!field || typeof value !== "object" || value === null) return value;
  if (
    Object.keys(value).some(
      (name) => !NEUTRAL_NAME.test(name) && !name.toLowerCase().startsWith(field),
    )
  )
    return value;
  const values: unknown[] = Array.isArray(value) ? [value] : Object.values(value);
  return values.length === 1 ? { [field]: values[0] } : value;
}

export function readJson<Reply>(content: string, schema: z.ZodType<Reply>): Reply {
  const value: unknown = JSON.parse(jsonrepair(jsonPart(content)));
  const asWritten = schema.safeParse(value);
  const reply = asWritten.success ? asWritten : schema.safeParse(underFirstField(value, schema));
  if (!reply.success) throw new ModelError("wrong_shape");
  return reply.data;
}
