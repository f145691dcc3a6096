import { html } from "hono/html";
import { CALLS, FAULTS, type Call, type Fault, type Faults } from "../faults/faults";
import { layout, type Markup } from "./layout";

const CALL_NAMES: Record<Call, string> = {
  pubmed: "PubMed",
  europepmc: "Europe PMC",
  plan: "Model: search plan",
  draft: "Model: draft",
  check: "Model: meaning check",
  mail: "SMTP",
};

const FAULT_NAMES: Record<Fault, string> = {
  no_hits: "finds nothing",
  unsupported_sentence: "adds an unsupported sentence",
  uncited: "cites no source",
  outage: "is down",
  error_in_200: "reports an error inside HTTP 200",
  http_429: "answers 429",
  http_500: "answers 500",
  garbage: "answers garbage",
  half_body: "breaks off halfway",
  silence: "never answers (timeout)",
  slow: "is slow",
};

function choice(call: Call, current: Fault | null): Markup {
  const options = FAULTS[call].map(
    (fault) =>
      html`<option value="${fault}" ${fault === current && "selected"}>
        ${FAULT_NAMES[fault]}
      </option>`,
  );
  return html`<label>
    ${CALL_NAMES[call]}
    <select name="${call}">
      <option value="">works</option>
      ${options}
    </select>
  </label>`;
}

export function faultsPage(faults: Faults, outcome = ""): Markup {
  return layout(
    "Failures",
    html`<p role="status"><strong>${outcome}</strong></p>
      <p>These act on the stand-ins only, until you change them or restart.</p>
      <form method="post" action="/faults">
        ${CALLS.map((call) => choice(call, faults.next(call)))}
        <button>Apply</button>
      </form>
      <h2>Retract a paper</h2>
      <form method="post" action="/retractions">
        <label>PMID <input name="pmid" inputmode="numeric" required /></label>
        <button>Retract</button>
      </form>`,
  );
}
