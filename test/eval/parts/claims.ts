import { meaningPrompt } from "@sustento/api/answering/check/meaning";
import { examinedClaims, share } from "../claims/data";
import { NO_LIMIT, realModel } from "../claims/real-model";
import { notMeasured, outcomeOf, type EvalContext, type Row } from "../part";

const CHANGED_FIGURES = ["changed_number", "changed_unit_or_dose"];
const WITH_MODEL = "Wrong claims dropped, with the model";

const dropTarget = (percent: number) => `at least ${percent}%, losing at most 5%`;

function dropRow(measure: string, percent: number, claims, isDropped): Row {
  const wrong = claims.filter(({ label }) => label !== "supported");
  const right = claims.filter(({ label }) => label === "supported");
  const [caught, lost] = [wrong, right].map((some) => some.filter(isDropped).length);
  return {
    measure,
    figure: `${share(caught, wrong.length)}, losing ${share(lost, right.length)}`,
    target: dropTarget(percent),
    outcome: outcomeOf(100 * caught >= percent * wrong.length && lost <= 0.05 * right.length),
  };
}

/** A true claim that code drops, or gives no passage, counts as a miss. */
function passageRow(claims): Row {
  const right = claims.filter(({ label }) => label === "supported");
  const located = right.filter(({ examined }) => examined.citations?.[0].passage);
  const hits = located.filter(({ examined, evidence, abstract }) => {
    const { start, end } = examined.citations[0].passage;
    return evidence.some(
      (words) => abstract.indexOf(words) < end && abstract.indexOf(words) + words.length > start,
    );
  });
  return {
    measure: "Right supporting passage",
    figure: `${share(hits.length, right.length)}; ${located.length - hits.length} wrong`,
    target: "at least 90%",
    outcome: outcomeOf(hits.length >= 0.9 * right.length),
  };
}

async function modelRow(claims): Promise<Row> {
  const { model } = realModel();
  const kept = new Set();
  for (const claim of claims.filter(({ examined }) => !examined.dropped)) {
    const { supported } = await model.json(meaningPrompt([claim.examined]), NO_LIMIT);
    if (supported[0]) kept.add(claim);
  }
  return dropRow(WITH_MODEL, 90, claims, (claim) => !kept.has(claim));
}

export default async function claimsPart({ dataFolder, hasModel }: EvalContext): Promise<Row[]> {
  const claims = examinedClaims(dataFolder);
  const byCode = ({ examined }) => examined.dropped;
  const ofFigures = claims.filter(
    ({ label, kind }) => label === "supported" || CHANGED_FIGURES.includes(kind),
  );
  return [
    dropRow("Changed figures, doses and units dropped by code alone", 80, ofFigures, byCode),
    dropRow("Wrong claims dropped by code alone", 90, claims, byCode),
    hasModel ? await modelRow(claims) : notMeasured(WITH_MODEL, dropTarget(90)),
    passageRow(claims),
  ];
}
