import type { Paper, Sentence } from "@sustento/shared";
import { remembered } from "../glossary/remembered";
import { citedNumbers } from "./cited-numbers";
import { evidenceFrom } from "./evidence";
import { matchPassages, supportingPassage } from "./match-passages";
import type { EvidencedClaim } from "./meaning";
import { misplacesFigures } from "./misplaced-figures";
import { isAboutSomethingElse } from "./other-subject";
import { readClaim, sourceStates, type Claim } from "./read-claim";
import { readSource, type ReadSource } from "./read-source";
import { isReversed } from "./reversal";
import { misstatesSignificance } from "./significance";

type Fault = "figures" | "meaning";
export type Examined = (Sentence & EvidencedClaim) | { dropped: Fault };

/** What a sentence's evidence may take beyond the closest passage of each source. */
const EVIDENCE_TOKENS = 170;

/** "Un ensayo halló A [1], pero otro halló B [2]" holds two claims, each with its own source. */
function citedParts(sentence: string): string[] {
  const parts = sentence.split(/(?<=\[\d+\])(?!\[)(?=.*\[\d+\])/);
  // In "Un ensayo [1] y una cohorte [2] hallaron A", the words after the last marker are of both.
  const endsInMarker = /\[\d+\]\W*$/.test(sentence);
  const hasLoneMarker = parts.some((part) => part.trim().split(" ").length < 4);
  return endsInMarker && !hasLoneMarker ? parts : [sentence];
}

function faultOf(claim: Claim, sources: ReadSource[]): Fault | null {
  const areStated = claim.figures.every((figure) =>
    sources.some((source) => sourceStates(source, figure)),
  );
  if (!areStated || misplacesFigures(claim, sources)) return "figures";
  const faults = [isAboutSomethingElse, misstatesSignificance, isReversed];
  return faults.some((hasFault) => hasFault(claim, sources)) ? "meaning" : null;
}

/** All that code can tell of a sentence with valid markers, and what the model needs for the rest. */
export function examinerOf(papers: Paper[]): (sentence: string) => Examined {
  const claimOf = remembered(readClaim);
  const read: ReadSource[] = [];
  const sourcesOf = (text: string): ReadSource[] =>
    citedNumbers(text).flatMap((number) => {
      const paper = papers[number - 1];
      return paper ? (read[number] ??= readSource(paper, number)) : [];
    });

  return (text) => {
    const parts = citedParts(text);
    for (const part of parts) {
      const fault = faultOf(claimOf(part), sourcesOf(part));
      if (fault) return { dropped: fault };
    }
    const cited = sourcesOf(text).map((source) => {
      const claim = claimOf(parts.filter((part) => sourcesOf(part).includes(source)).join(" "));
      const matches = matchPassages(claim, source);
      const passage = supportingPassage(claim, matches, source);
      return { claim, source, matches, passage, isLocated: passage !== null };
    });
    return {
      text,
      citations: cited.map(({ source, passage }) => ({
        number: source.number,
        passage: passage && { start: passage.start, end: passage.end },
      })),
      evidence: cited.map((each) => evidenceFrom(each, EVIDENCE_TOKENS / cited.length)).join(" "),
    };
  };
}
