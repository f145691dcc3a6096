import type { Foundation } from "../services";
import { createEuropePmc } from "./europepmc/source";
import type { Literature } from "./literature-source";
import { createPubMed } from "./pubmed/source";
import { sharedTurns } from "./pubmed/turns";

export function connectLiterature(foundation: Foundation): Literature {
  return {
    pubmed: createPubMed(foundation, sharedTurns(foundation)),
    europepmc: createEuropePmc(foundation),
  };
}
