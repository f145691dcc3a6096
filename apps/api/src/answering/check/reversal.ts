import { stemsOf } from "../glossary/stems";
import { spellOut } from "./acronyms";
import { armsIn } from "./arms";
import { conceptsOf, coverage, presence, type Concept } from "./concepts";
import type { Claim } from "./read-claim";
import type { ReadSource } from "./read-source";
import { stancesOf, type Stance } from "./stance";

const SPANISH_BREAK =
  /;(?![^()]*\))|,? (?:pero|aunque|mientras que) |,? (?=sin \p{L}+r )|, y | y (?=no )/u;
const ENGLISH_BREAK =
  /;(?![^()[\]]{0,200}[)\]])|,? (?:but|whereas|while|although|though|despite) |, and |,? (?=without |with no )/;
const OPPOSITE: Record<Stance, Stance | null> = {
  down: "up",
  up: "down",
  better: "worse",
  worse: "better",
  none: null,
};
const SIGNIFICANT = /\bsignificant|\bp ?(?:< ?0?[.·]0|= ?0?[.·]0[0-4])/i;
/** How much of a claim a clause must hold to be about the same thing. */
const SAME_MATTER = 0.6;

interface Clause {
  text: string;
  stems: string[];
  stances: Stance[];
  isConclusion: boolean;
}

function findingsOf(source: ReadSource): Clause[] {
  return source.passages
    .filter(({ section }) => ["results", "conclusions", "unlabelled"].includes(section))
    .flatMap(({ text, section }) =>
      text.split(ENGLISH_BREAK).map((clause) => ({
        text: clause,
        stems: stemsOf(spellOut(clause, source.acronyms)),
        stances: stancesOf(clause, "en"),
        isConclusion: section === "conclusions",
      })),
    );
}

function contradicts(finding: Clause, claimed: Stance[], isSameWayRound: boolean): boolean {
  const [ours, theirs] = [claimed[0], finding.stances[0]];
  if (!ours || !theirs || ours === theirs) return false;
  if (theirs === "none") return true;
  // A difference that is not called significant may rightly be reported as none.
  if (ours === "none") return SIGNIFICANT.test(finding.text) || finding.isConclusion;
  const isPlain = claimed.length === 1 && finding.stances.length === 1;
  return isPlain && isSameWayRound && OPPOSITE[ours] === theirs;
}

function isClauseReversed(clause: string, findings: Clause[]): boolean {
  const claimed = stancesOf(clause, "es");
  if (claimed.length === 0) return false;
  // The drug and the disease are all over an abstract: the outcome tells its findings apart.
  const subjects = conceptsOf(clause)
    .filter(({ isReport, weight }) => !isReport && weight > 0.1)
    .map((concept): Concept => {
      const mentions = findings.filter(({ stems }) => presence(concept, stems) === 1).length;
      return { ...concept, weight: 1 / Math.sqrt(Math.max(1, mentions)) };
    });
  const scores = findings.map(({ stems }) => coverage(subjects, stems));
  const best = Math.max(...scores);
  if (subjects.length < 2 || best < SAME_MATTER) return false;

  const arms = conceptsOf(clause);
  const [ourFirst] = armsIn(stemsOf(clause), arms);
  const rivals = findings.filter(
    ({ stances }, at) =>
      scores[at] === best || (stances.length > 0 && (scores[at] ?? 0) >= best * 0.75),
  );
  const stated = rivals.filter(({ stances }) => stances.length > 0);
  return (
    stated.some((finding) => coverage(subjects, finding.stems) === best) &&
    // "Lower with A than with B" agrees with "higher with B than with A".
    stated.every((finding) =>
      contradicts(finding, claimed, armsIn(finding.stems, arms)[0] === ourFirst),
    )
  );
}

/** Whether every finding that a clause of the claim is clearly about says the opposite of it. */
export function isReversed(claim: Claim, sources: ReadSource[]): boolean {
  const findings = sources.flatMap(findingsOf);
  return claim.text.split(SPANISH_BREAK).some((clause) => isClauseReversed(clause, findings));
}
