import type { Paper, Sentence } from "@sustento/shared";
import { asData } from "./as-data";
import { citedNumbers } from "./cited-numbers";
import type { EvidencedClaim } from "./meaning";

export type Examined = (Sentence & EvidencedClaim) | { dropped: "figures" | "meaning" };

export function examinerOf(papers: Paper[]): (text: string) => Examined {
  return (text) => {
    const numbers = citedNumbers(text);
    return {
      text,
      citations: numbers.map((number) => ({ number, passage: null })),
      evidence: numbers.map((n) => `[${n}] ${asData(papers[n - 1]?.abstract ?? "")}`).join(" "),
    };
  };
}
