import { z } from "zod";
import { baseUrlSetting } from "../lib/setting-types";

export const literatureSettings = {
  PUBMED_URL: baseUrlSetting.default("https://eutils.ncbi.nlm.nih.gov/entrez/eutils"),
  EUROPEPMC_URL: baseUrlSetting.default("https://www.ebi.ac.uk/europepmc/webservices/rest"),
  NCBI_API_KEY: z.string().optional(),
};
