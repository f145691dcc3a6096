/** The words of a text that lists them with spaces or line breaks between. */
export function wordList(words: string): Set<string> {
  return new Set(words.trim().split(/\s+/));
}

/** A pattern's source that matches any of the listed patterns, in which `_` is a space. */
export function anyOf(patterns: string): string {
  return `(?:${[...wordList(patterns)].join("|").replaceAll("_", " ")})`;
}
