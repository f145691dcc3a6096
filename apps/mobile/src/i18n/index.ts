import { adviceTexts, evidenceTexts, validationTexts } from "@sustento/shared";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import account from "./es/account.json";
import answer from "./es/answer.json";
import ask from "./es/ask.json";
import common from "./es/common.json";
import history from "./es/history.json";
import legal from "./es/legal.json";
import plans from "./es/plans.json";
import sharing from "./es/sharing.json";
import signIn from "./es/signIn.json";
import thesis from "./es/thesis.json";

const es = {
  account,
  answer,
  ask,
  common,
  history,
  legal,
  plans,
  sharing,
  signIn,
  thesis,
  advice: adviceTexts,
  evidence: evidenceTexts,
  validation: validationTexts,
};

// With this, a key that has no Spanish text is a type error.
declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: typeof es;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: "es",
  defaultNS: "common",
  resources: { es },
  interpolation: { escapeValue: false },
});
