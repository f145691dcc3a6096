import { readFileSync } from "node:fs";
import { join } from "node:path";
import { isDeepStrictEqual } from "node:util";
import { DraftReader } from "@sustento/api/answering/draft/reader/draft-reader";
import { outcomeOf, type EvalContext, type Row } from "../part";

function passesAtEveryCut({ draft, sourceCount, kept }): boolean {
  return Array.from({ length: draft.length + 1 }).every((_, cut) => {
    const reader = new DraftReader(sourceCount);
    const readings = [draft.slice(0, cut), draft.slice(cut)].flatMap((chunk) => reader.read(chunk));
    const texts = [...readings, ...reader.finish("stop")].flatMap((each) => each.text ?? []);
    return isDeepStrictEqual(texts, kept);
  });
}

export default function drafts({ dataFolder }: EvalContext): Row[] {
  const cases = JSON.parse(readFileSync(join(dataFolder, "cases/drafts.json"), "utf8"));
  const passed = cases.filter(passesAtEveryCut).length;
  return [
    {
      measure: "Drafts read rightly, wherever the stream is cut",
      figure: `${passed} of ${cases.length}`,
      target: "all",
      outcome: outcomeOf(passed === cases.length),
      mustHold: true,
    },
  ];
}
