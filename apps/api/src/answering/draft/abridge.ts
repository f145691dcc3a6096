import { foldText } from "@sustento/shared";
import { estimateTokens } from "../../model/estimate-tokens";
import { acronymsOf, spellOut } from "../check/acronyms";
import { EFFECT, splitPassages, type Passage, type Section } from "../check/passages";

const WHO =
  /\b(patients|participants|subjects|adults|children|infants|neonates|women|men|people|persons|individuals|volunteers|trials|studies|RCTs)\b/i;
const ENROLLED =
  /\b(randomi[sz]ed|randomly|enrolled|included|recruited|assigned|studied|total of)\b/i;
const COUNT = /\d\d|\b\w+(ty|teen)\b(?<!ity|ety)|\bhundred\b/i;
const HARM = /\b(adverse|side.effects?|toxicit|harms?\b|safe|tolera|complication|discontinu)/i;

const WORTH: Record<Section, number> = {
  conclusions: 5,
  results: 5,
  unlabelled: 3,
  methods: 1,
  background: -8,
  notes: -Infinity,
};
/** So that each source says its essentials before any says more. */
const ESSENTIAL = { conclusion: 40, result: 30, who: 20, harm: 18 };

interface Candidate extends Passage {
  source: number;
  position: number;
  worth: number;
}

function candidatesOf(abstract: string, source: number, concepts: string[][]): Candidate[] {
  const candidates = splitPassages(abstract)
    .map((passage, position) => {
      const folded = foldText(passage.text);
      const named = concepts.filter((terms) => terms.some((term) => folded.includes(term)));
      const relevance = (4 * named.length) / Math.max(1, concepts.length);
      const worth =
        WORTH[passage.section] + relevance + (EFFECT.test(passage.text) ? 2 : 0) - source / 4;
      return { ...passage, source, position, worth };
    })
    .filter(({ section }) => section !== "notes")
    .sort((a, b) => b.worth - a.worth);

  const findings = candidates.filter(({ section }) => WORTH[section] >= WORTH.unlabelled);
  const counted = candidates
    .filter(({ text }) => WHO.test(text) && COUNT.test(text))
    .sort((a, b) => a.start - b.start);
  const who =
    counted.find(({ text }) => ENROLLED.test(text)) ??
    counted.find(({ section }) => section !== "background");
  const essentials = new Map([
    [findings.find(({ text }) => HARM.test(text)), ESSENTIAL.harm],
    [who, ESSENTIAL.who],
    [findings.find(({ section }) => section !== "conclusions"), ESSENTIAL.result],
    [
      findings.find(({ section }) => section === "conclusions") ?? candidates[0],
      ESSENTIAL.conclusion,
    ],
  ]);
  // Each further sentence of a source is worth less, or one long abstract would take all the room.
  return candidates.map((each, place) => ({
    ...each,
    worth: each.worth + (essentials.get(each) ?? -1.5 * Math.log2(place + 1)),
  }));
}

/** Cuts abstracts to whole sentences that together fit `budget` tokens, least useful out first. */
export function abridge(abstracts: string[], searchTerms: string[][], budget: number): string[] {
  const concepts = searchTerms.map((terms) => terms.map(foldText));
  let left = budget;
  const chosen = abstracts
    .flatMap((abstract, source) => candidatesOf(abstract, source, concepts))
    .sort((a, b) => b.worth - a.worth)
    .filter(({ text }) => {
      const cost = estimateTokens(text);
      if (cost > left) return false;
      left -= cost;
      return true;
    })
    .sort((a, b) => a.start - b.start);
  return abstracts.map((abstract, source) => {
    // A gap is shown, so that no sentence is read as following one that it does not.
    const kept = chosen
      .filter((each) => each.source === source)
      .map(({ text, position }, at, all) =>
        position > (all[at - 1]?.position ?? position) + 1 ? `… ${text}` : text,
      );
    return spellOut(kept.join(" "), acronymsOf(abstract));
  });
}
