import drugClasses from "../glossary/data/drug-classes.json";
import { lookUpEnglish } from "../glossary/entries";
import { isTopic, narrowsSearch, type Concept } from "./concept";

const MEMBERS = new Map<string, string>(Object.entries(drugClasses));

function plainOutcome(concept: Concept): string[] {
  const head = lookUpEnglish(concept.terms[0]?.split(" ").at(-1) ?? "");
  const isOutcome = head && narrowsSearch(head) && !isTopic(head) && !head.role;
  return isOutcome && !isTopic(concept) ? head.english : [];
}

/**
 * Adds the words that papers use instead. A trial of sertraline may never say "SSRI", and one that
 * counted deaths by infarction may never say "cardiovascular mortality".
 */
export function widened(concept: Concept): Concept {
  const members = concept.terms.flatMap((term) => MEMBERS.get(term)?.split("|") ?? []);
  return {
    ...concept,
    terms: [...new Set([...concept.terms, ...members, ...plainOutcome(concept)])],
  };
}
