import type { Environment } from "@sustento/api/settings";
import { Faults } from "./faults/faults";
import {
  startLiteratureServer,
  type LiteratureOptions,
  type LiteratureServer,
} from "./literature/server";
import type { Inbox } from "./mail/inbox";
import { startMailServer } from "./mail/server";
import { startModelServer, type ModelServer } from "./model/server";

export type StandInOptions = Omit<LiteratureOptions, "faults">;

export interface StandIns {
  inbox: Inbox;
  literature: LiteratureServer;
  model: ModelServer;
  faults: Faults;
  /** Every setting that an API needs to run on these, but for DATABASE_URL and PUBLIC_URL. */
  environment: Environment;
  /** Back to sound services: no faults, holds, retractions or recorded requests. */
  reset(): void;
  stop(): Promise<void>;
}

export async function startStandIns(options: StandInOptions = {}): Promise<StandIns> {
  const faults = new Faults();
  const mail = await startMailServer({ faults });
  const literature = await startLiteratureServer({ ...options, faults });
  const model = await startModelServer({ ...options, faults });
  return {
    inbox: mail.inbox,
    literature,
    model,
    faults,
    environment: {
      APP_SECRET: "a-secret-that-only-development-ever-uses",
      SMTP_URL: mail.url,
      MAIL_FROM: "Sustento <hola@sustento.example>",
      CONTACT_EMAIL: "contacto@sustento.example",
      PUBMED_URL: literature.pubmedUrl,
      NCBI_REQUESTS_PER_SECOND: String(options.pubmedPerSecond ?? 100),
      EUROPEPMC_URL: literature.europePmcUrl,
      MODEL_URL: model.url,
      MODEL_NAME: "stand-in",
    },
    reset() {
      for (const part of [faults, literature, model]) part.reset();
    },
    async stop() {
      await Promise.all([mail.stop(), literature.stop(), model.stop()]);
    },
  };
}
