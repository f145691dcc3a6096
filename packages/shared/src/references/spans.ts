/** A stretch of one reference. The preview, plain text and RTF are all made from these. */
export interface Span {
  text: string;
  italic: boolean;
}

/** Empty parts vanish, along with the punctuation that would have joined them. */
export type Part = string | Span[];

export function italic(text: string): Span[] {
  return text ? [{ text, italic: true }] : [];
}

function spansOf(part: Part): Span[] {
  if (typeof part !== "string") return part;
  return part ? [{ text: part, italic: false }] : [];
}

export function plainText(spans: readonly Span[]): string {
  return spans.map((span) => span.text).join("");
}

export function joined(separator: string, ...parts: Part[]): Span[] {
  const spans = parts
    .filter((part) => part.length > 0)
    .flatMap((part, index) => [...spansOf(index > 0 ? separator : ""), ...spansOf(part)]);
  const merged: Span[] = [];
  for (const span of spans) {
    const last = merged.at(-1);
    if (last?.italic === span.italic) last.text += span.text;
    else merged.push({ ...span });
  }
  return merged;
}

/** Closes each part with a full stop, unless its own punctuation already does. */
export function sentences(...parts: Part[]): Span[] {
  const closed = parts.map((part) =>
    /[^.?!]$/.test(plainText(spansOf(part))) ? joined("", part, ".") : part,
  );
  return joined(" ", ...closed);
}
