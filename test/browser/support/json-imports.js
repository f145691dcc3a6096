/** A module hook that adds the import attribute which Node asks of JSON and bundlers do not. */
export async function resolve(specifier, context, nextResolve) {
  const resolved = await nextResolve(specifier, context);
  return resolved.url.endsWith(".json")
    ? { ...resolved, importAttributes: { type: "json" } }
    : resolved;
}
