export interface Row {
  measure: string;
  figure: string;
  target: string;
  outcome: "met" | "missed" | "not measured";
  /** Missing it fails the run. */
  mustHold?: boolean;
}

export interface EvalContext {
  /** The absolute path of the folder that holds wire/, eval/ and cases/. */
  dataFolder: string;
  /** Whether MODEL_URL names a real model. Without one, its rows are `notMeasured`. */
  hasModel: boolean;
}

/** The default export of each file in parts/. */
export type Part = (context: EvalContext) => Row[] | Promise<Row[]>;

export function outcomeOf(isMet: boolean): Row["outcome"] {
  return isMet ? "met" : "missed";
}

export function notMeasured(measure: string, target: string): Row {
  return { measure, figure: "needs MODEL_URL", target, outcome: "not measured" };
}

export function table(rows: Row[]) {
  const header = ["Measure", "Figure", "Target", "Outcome"];
  const body = rows.map(({ measure, figure, target, outcome, mustHold }) => [
    measure,
    figure,
    mustHold ? `${target} (must hold)` : target,
    outcome,
  ]);
  const widths = header.map((_, at) => Math.max(...[header, ...body].map((row) => row[at].length)));
  return [header, widths.map((width) => "-".repeat(width)), ...body]
    .map((cells) => `| ${cells.map((cell, at) => cell.padEnd(widths[at])).join(" | ")} |`)
    .join("\n");
}
