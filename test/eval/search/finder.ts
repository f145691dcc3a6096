import { findSources } from "@sustento/api/answering/find-sources";
import { createLogger } from "@sustento/api/lib/logger";
import { createEuropePmc } from "@sustento/api/literature/europepmc/source";
import { createPubMed } from "@sustento/api/literature/pubmed/source";
import { connectModel } from "@sustento/api/model/connect";
import type { LanguageModel } from "@sustento/api/model/language-model";
import type { LiteratureServer } from "@sustento/dev-server/literature/server";
import { testSettings } from "../../../apps/api/test/support/settings";

export const realModel = () =>
  connectModel({ settings: testSettings(process.env), logger: createLogger("silent") });

/** Plans these concepts for any question. */
export const modelPlanning = (concepts: string[][]): Pick<LanguageModel, "json"> => ({
  json: async (prompt) => prompt.schema.parse({ concepts }),
});

/** A plan with no usable term leaves the glossary on its own. */
export const NO_MODEL = modelPlanning([[]]);

/** The product's own search, through its real adapters, against a local literature server. */
export function findOn(
  server: LiteratureServer,
  model: Pick<LanguageModel, "json">,
  question: string,
) {
  const settings = testSettings({
    PUBMED_URL: server.pubmedUrl,
    EUROPEPMC_URL: server.europePmcUrl,
    // Quality is measured here, however slow the machine.
    PLAN_TIMEOUT_MS: "600000",
    LITERATURE_PATIENCE_MS: "600000",
  });
  const clock = { now: () => new Date() };
  const literature = {
    pubmed: createPubMed({ settings, clock }, async () => {}),
    europepmc: createEuropePmc({ settings, clock }),
  };
  return findSources(
    { settings, logger: createLogger("silent"), model, literature },
    { question, earlierQuestion: null, filters: {} },
    new AbortController().signal,
  );
}
