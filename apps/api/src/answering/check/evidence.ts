import { estimateTokens } from "../../model/estimate-tokens";
import { spellOut } from "./acronyms";
import { asData, titleAsData } from "./as-data";
import { matchPassages, sum, type Match } from "./match-passages";
import { readClaim, type Claim } from "./read-claim";
import type { ReadSource } from "./read-source";
import { clausesOf } from "./stance";

const MAX_PASSAGES = 3;
/** About one telling concept. */
const WORTH_ADDING = 0.45;

const TELLS_FACTS =
  /\b(?:19|20)\d\d\b|meta.?an[aá]lisis|revisi[oó]n|gu[ií]a|aleatoriz|observacional|de casos?\b|pre-?(?:print|publica|impres|cl[ií]nic)|animal|preocupaci/i;

interface Cited {
  claim: Claim;
  source: ReadSource;
  matches: Match[];
  isLocated: boolean;
}

/** The passage that holds most of what the chosen ones lack, such as who was studied. */
function bestAddition(chosen: Match[], matches: Match[]): Match | undefined {
  const gain = ({ points }: Match): number =>
    sum(
      points.map((point, at) =>
        chosen.some((each) => (each.points[at] ?? 0) >= point) ? 0 : point,
      ),
    );
  const [best] = matches.toSorted((a, b) => gain(b) - gain(a));
  return best && gain(best) >= WORTH_ADDING ? best : undefined;
}

/** Outside the budget: the model would rightly reject a figure or a finding that it is not shown. */
function indispensable({ claim, source, matches }: Cited): Match[] {
  const chosen = matches.slice(0, 1);
  for (const figure of claim.figures) {
    const states = ({ figures }: Match): boolean => figures.includes(figure);
    if (!chosen.some(states)) chosen.push(...matches.filter(states).slice(0, 1));
  }
  const clauses = clausesOf(claim.text, "es");
  const ofClauses = (clauses.length > 1 ? clauses : []).map(
    (clause) => matchPassages(readClaim(clause), source).find(({ score }) => score > 0)?.passage,
  );
  return [...new Set([...chosen, ...matches.filter(({ passage }) => ofClauses.includes(passage))])];
}

/**
 * What the model reads of a source to judge a claim: its title and its closest passages, more of
 * them when code could not tell which one the claim rests on.
 */
export function evidenceFrom(cited: Cited, tokens: number): string {
  const { claim, source, matches, isLocated } = cited;
  const chosen = indispensable(cited).slice(0, MAX_PASSAGES + 1);
  while (chosen.length < MAX_PASSAGES) {
    const left = tokens - sum(chosen.map(({ passage }) => estimateTokens(passage.text)));
    const fitting = matches.filter(
      (match) => !chosen.includes(match) && estimateTokens(match.passage.text) <= left,
    );
    const next = bestAddition(chosen, fitting) ?? (isLocated ? undefined : fitting[0]);
    if (!next) break;
    chosen.push(next);
  }
  const passages = chosen.map(({ passage }) => passage).sort((a, b) => a.start - b.start);
  const text = passages.map((passage) => passage.text).join(" ");
  const facts = source.facts && TELLS_FACTS.test(claim.text) ? ` (${source.facts})` : "";
  const titled = `"${titleAsData(source.title.text)}"${facts} ${asData(text)}`;
  return `[${source.number}] ${spellOut(titled, source.acronyms)}`;
}
