import { z } from "zod";
import { baseUrlSetting, countSetting } from "../lib/setting-types";

export const literatureSettings = {
  PUBMED_URL: baseUrlSetting.default("https://eutils.ncbi.nlm.nih.gov/entrez/eutils"),
  EUROPEPMC_URL: baseUrlSetting.default("https://www.ebi.ac.uk/europepmc/webservices/rest"),
  NCBI_API_KEY: z.string().optional(),
  /** For a rate agreed with NCBI. Otherwise it is 3, or 10 with a key. */
  NCBI_REQUESTS_PER_SECOND: countSetting.max(1000).optional(),
};
