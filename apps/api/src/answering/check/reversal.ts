import { areArmsInOrder, armsIn } from "./arms";
import { coverage, presence, type Concept } from "./concepts";
import { inContext, isDistinctive } from "./match-passages";
import { readClaim, statesFigure, type Claim } from "./read-claim";
import type { ReadSource, ReadText } from "./read-source";
import { clausesOf, stancesOf, type Stance } from "./stance";

const OPPOSITES = ["down up", "up down", "better worse", "worse better"];
const SIGNIFICANT = /\bsignificant|\bp ?(?:< ?0?[.·]0|= ?0?[.·]0[0-4])/i;
const COMPARES = /\b(than|superior to|inferior to)\b/;
/** How much of a claim a finding must hold to be about the same thing. */
const SAME_MATTER = 0.55;

interface Finding extends ReadText {
  stances: Stance[];
}

function findingsOf(source: ReadSource): Finding[] {
  return source.passages
    .filter(({ section }) => ["results", "conclusions", "unlabelled"].includes(section))
    .flatMap(({ text }) => clausesOf(text, "en"))
    .map((text) => ({ ...source.read(text), stances: stancesOf(text, "en") }));
}

function contradicts(finding: Finding, clause: string, concepts: Concept[]): boolean {
  const [ours = "", theirs = ""] = [stancesOf(clause, "es"), finding.stances].map((each) =>
    each.join(),
  );
  if ([ours, theirs].includes("some,none")) return false;
  if (theirs === "none") return ours !== "none";
  // A difference that is not called significant may rightly be reported as none.
  if (ours === "none")
    return SIGNIFICANT.test(finding.text) && !/\b(both|all|each)\b/i.test(finding.text);

  // "Lower with A than with B" agrees with "higher with B than with A".
  const inOrder = areArmsInOrder(clause, finding.text, concepts);
  if (ours === theirs) return inOrder === false && ours !== "some" && COMPARES.test(finding.text);
  const [ourArm, theirArm] = [clause, finding.text].map((text) => armsIn(text, concepts)[0]);
  const isOneSided = !theirArm && ourArm !== "control" && !COMPARES.test(finding.text);
  return (
    OPPOSITES.includes(`${ours} ${theirs}`) && (inOrder ?? (ourArm === theirArm || isOneSided))
  );
}

function sourceContradicts(source: ReadSource, clause: string): boolean {
  const findings = findingsOf(source);
  const { concepts, figures } = readClaim(clause);
  // The drug and the disease are all over an abstract: the outcome tells its findings apart.
  const subjects = concepts
    .filter(({ isReport, weight }) => !isReport && weight > 0.1)
    .map((concept) => {
      const mentions = findings.filter(({ stems }) => presence(concept, stems) === 1).length;
      return { ...concept, weight: inContext(concept, source).weight / Math.sqrt(mentions || 1) };
    });
  const closeness = ({ stems }: Finding): number => coverage(subjects, stems);
  const against = findings.filter(
    (each) => each.stances.length > 0 && contradicts(each, clause, concepts),
  );
  const [closest] = against.toSorted((a, b) => closeness(b) - closeness(a));
  if (!closest || closeness(closest) < SAME_MATTER) return false;

  // A finding that shares only the title's words with the claim may be about any outcome.
  const shared = subjects.filter((each) => presence(each, closest.stems) > 0);
  const isOnlyTitle = shared.every(
    (each) => presence(each, source.title.stems) >= presence(each, closest.stems),
  );
  if (isOnlyTitle && shared.length < subjects.length) return false;

  // A paper may report both, in two analyses, and then code cannot tell which one is meant.
  const agrees = (finding: Finding): boolean =>
    finding.stances.join() === stancesOf(clause, "es").join() &&
    ((!figures.some(isDistinctive) && closeness(finding) >= closeness(closest) / 2) ||
      subjects.some(
        (each) => !each.isDrug && !shared.includes(each) && presence(each, finding.stems) === 1,
      ));
  const mayBeMeant = (finding: Finding): boolean =>
    figures.some((figure) => isDistinctive(figure) && statesFigure(finding, figure)) ||
    closeness(finding) > closeness(closest) * (finding.stances.length > 0 ? 0.7 : 1) ||
    agrees(finding);
  return !findings.some((each) => !against.includes(each) && mayBeMeant(each));
}

/** Whether every finding that a clause of the claim is clearly about says the opposite of it. */
export function isReversed(claim: Claim, sources: ReadSource[]): boolean {
  const clauses = clausesOf(claim.text, "es");
  return clauses.some((clause) => {
    if (stancesOf(clause, "es").length === 0) return false;
    const against = sources.filter((source) => sourceContradicts(source, clause));
    // A lone clause speaks for all its sources, where several may each rest on a different one.
    return against.length >= (clauses.length === 1 ? 1 : sources.length);
  });
}
