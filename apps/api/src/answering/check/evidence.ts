import { estimateTokens } from "../../model/estimate-tokens";
import { spellOut } from "./acronyms";
import { asData, titleAsData } from "./as-data";
import { sum, type Match } from "./match-passages";
import type { ReadSource } from "./read-source";

const MAX_PASSAGES = 3;
/** About one telling concept. */
const WORTH_ADDING = 0.45;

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

/**
 * What the model reads of a source to judge a claim: its title and its closest passages, more of
 * them when code could not tell which one the claim rests on.
 */
export function evidenceFrom(
  { source, matches, isLocated }: { source: ReadSource; matches: Match[]; isLocated: boolean },
  tokens: number,
): string {
  const chosen = matches.slice(0, 1);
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
  const titled = `"${titleAsData(source.title.text)}" ${asData(text)}`;
  return `[${source.number}] ${spellOut(titled, source.acronyms)}`;
}
