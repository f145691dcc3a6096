import { splitAtMarkers } from "@sustento/shared";

export function citedNumbers(sentence: string): number[] {
  const numbers = splitAtMarkers(sentence).filter((part) => typeof part === "number");
  return [...new Set(numbers)].sort((a, b) => a - b);
}

export function withoutMarkers(sentence: string): string {
  return sentence.replace(/ ?\[\d+\]/g, "");
}
