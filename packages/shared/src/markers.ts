/** A checked sentence in reading order: its words as strings, and each `[n]` as the number n. */
export function splitAtMarkers(sentence: string): (string | number)[] {
  return sentence
    .split(/\[(\d+)\]/)
    .map((part, index) => (index % 2 === 1 ? Number(part) : part))
    .filter((part) => part !== "");
}
