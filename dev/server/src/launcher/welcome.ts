import type { Settings } from "@sustento/api/settings";
import type { DevStack } from "../stack";

interface Addresses {
  appPort: number;
  lanHost: string;
  panelUrl: string;
  corpusFile?: string;
}

export function welcomeText(stack: DevStack, addresses: Addresses): string {
  const { appPort, lanHost, panelUrl, corpusFile } = addresses;
  const shown = (name: keyof Settings & `${string}_URL`, standIn: string): string => {
    const url = stack.services.settings[name] ?? "";
    return url === stack.environment[name] ? standIn : new URL(url).host;
  };
  const records = `stand-in, serving ${corpusFile ?? "fictional sample records"}`;
  const phone =
    lanHost === "localhost"
      ? "this machine is on no network"
      : `exp://${lanHost}:${appPort} in Expo Go, or http://${lanHost}:${appPort}`;
  return `
Sustento is running. Ctrl-C ends it.

  Open         http://localhost:${appPort}  (the first load takes a moment)
  On a phone   ${phone}

  Test logins  medica@example.com         Gratis
               interno@ejemplo.edu.pe     Estudiante
               Any other address works too.
  Codes go to  ${shown("SMTP_URL", `this terminal and ${panelUrl}`)}
  Failures     ${panelUrl}/faults

  API          ${stack.apiUrl}
  PubMed       ${shown("PUBMED_URL", records)}
  Europe PMC   ${shown("EUROPEPMC_URL", records)}
  Model        ${shown("MODEL_URL", "stand-in, which drafts from the sample records alone")}
`;
}
