const HTTP_FAULTS = [
  "outage",
  "error_in_200",
  "http_429",
  "http_500",
  "garbage",
  "half_body",
  "silence",
  "slow",
] as const;

/** What can go wrong with each outside call. */
export const FAULTS = {
  pubmed: ["no_hits", ...HTTP_FAULTS],
  europepmc: ["no_hits", ...HTTP_FAULTS],
  plan: HTTP_FAULTS,
  draft: ["unsupported_sentence", "uncited", ...HTTP_FAULTS],
  check: HTTP_FAULTS,
  mail: ["outage"],
} as const;

export type Call = keyof typeof FAULTS;
export const CALLS = Object.keys(FAULTS) as Call[];
export type Fault = (typeof FAULTS)[Call][number];
/** A function is asked once for each request. */
type Choice = Fault | null | (() => Fault | null | undefined);

const GROUPS = { literature: ["pubmed", "europepmc"], model: ["plan", "draft", "check"] } as const;

export class Faults {
  readonly #choices = new Map<Call, Choice>();

  set(target: Call | keyof typeof GROUPS, choice: Choice): void {
    const calls = target === "literature" || target === "model" ? GROUPS[target] : [target];
    for (const call of calls) this.#choices.set(call, choice);
  }

  next(call: Call): Fault | null {
    const choice = this.#choices.get(call);
    return (typeof choice === "function" ? choice() : choice) ?? null;
  }

  reset(): void {
    this.#choices.clear();
  }
}
