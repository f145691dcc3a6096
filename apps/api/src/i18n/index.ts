import { adviceTexts, evidenceTexts, validationTexts } from "@sustento/shared";
import { createInstance } from "i18next";
import accounts from "./es/accounts.json";
import billing from "./es/billing.json";
import common from "./es/common.json";
import legal from "./es/legal.json";
import lookups from "./es/lookups.json";
import pages from "./es/pages.json";
import queries from "./es/queries.json";
import thesis from "./es/thesis.json";

const es = {
  accounts,
  billing,
  common,
  legal,
  lookups,
  pages,
  queries,
  thesis,
  advice: adviceTexts,
  evidence: evidenceTexts,
  validation: validationTexts,
};

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: typeof es;
  }
}

const i18n = createInstance();
// Texts stay plain here; pages and mails escape them as they build their HTML.
await i18n.init({
  lng: "es",
  defaultNS: "common",
  resources: { es },
  interpolation: { escapeValue: false },
});

export const t = i18n.t;
