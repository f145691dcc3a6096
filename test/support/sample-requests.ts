import { randomUUID } from "node:crypto";

/** Valid values for the text fields whose rules the OpenAPI document cannot state. */
const TEXTS = { code: "123456", referralCode: "ZZZZ2222" };

/** Values of a JSON schema, one for each branch of its unions. `pick` supplies ids and addresses. */
function samplesOf(document, schema, field: string, pick): unknown[] {
  const of = (inner, name = field) => samplesOf(document, inner, name, pick);
  if (schema.$ref) return of(document.components.schemas[schema.$ref.split("/").at(-1)]);
  const branches = schema.oneOf ?? schema.anyOf;
  if (branches) return branches.flatMap((branch) => of(branch));
  if (schema.enum || "const" in schema) return [schema.enum?.at(-1) ?? schema.const];
  switch ([schema.type].flat()[0]) {
    case "object": {
      const fields = Object.entries(schema.properties ?? {}).map(
        ([name, inner]) => [name, of(inner, name)] as const,
      );
      const length = Math.max(1, ...fields.map(([, values]) => values.length));
      return Array.from({ length }, (_, index) =>
        Object.fromEntries(fields.map(([name, values]) => [name, values[index % values.length]])),
      );
    }
    case "array":
      return of(schema.items).map((item) => [item]);
    case "string":
      if (schema.format === "uri") return ["https://example.com/"];
      return [pick(field, schema.format) ?? TEXTS[field] ?? "99000101"];
    case "integer":
    case "number":
      return [schema.minimum ?? 1];
    case "boolean":
      return [false];
    default:
      return [null];
  }
}

/** Requests to one operation that name each of `ids`, in each place where an id can go. */
export function sampleRequests(document, path: string, operation, { ids, email }) {
  const schema = operation.requestBody?.content["application/json"].schema;
  const idFields = new Set<string>();

  function bodiesWith(id?: string, only?: string) {
    return samplesOf(document, schema, "", (field, format) => {
      if (field === "email") return email;
      if (format !== "uuid") return undefined;
      idFields.add(field);
      return id && (!only || field === only) ? id : randomUUID();
    });
  }

  const uuids = ids.filter((id) => id.includes("-"));
  const bodies = schema
    ? [
        ...bodiesWith(),
        ...uuids.flatMap((id) => [undefined, ...idFields].flatMap((only) => bodiesWith(id, only))),
      ]
    : [undefined];
  const paths = new Set(ids.map((id) => path.replace(/\{\w+\}/g, id)));
  const texts = new Set(bodies.map((body) => JSON.stringify(body)));
  return [...paths].flatMap((filled) => [...texts].map((body) => ({ path: filled, body })));
}
