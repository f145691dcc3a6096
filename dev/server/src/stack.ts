import { realServices } from "@sustento/api/real-services";
import { startServer } from "@sustento/api/server";
import type { Services } from "@sustento/api/services";
import { readSettings, type Environment } from "@sustento/api/settings";
import { localStores } from "./local-store";
import { LOOPBACK } from "./loopback";
import { startStandIns, type StandInOptions, type StandIns } from "./stand-ins";

export interface DevStackOptions extends StandInOptions {
  /** Settings, which win over the stand-ins'. DATABASE_URL must name a migrated database. */
  environment: Environment;
  services?: Partial<Services>;
}

export interface DevStack extends StandIns {
  apiUrl: string;
  services: Services;
}

/** The real API with its real adapters, talking to the stand-ins. */
export async function startDevStack(options: DevStackOptions): Promise<DevStack> {
  const standIns = await startStandIns(options);
  const defaults = { ...standIns.environment, PORT: "0", PUBLIC_URL: `http://${LOOPBACK}` };
  const settings = readSettings({ ...defaults, ...options.environment });
  const services = { ...realServices(settings), stores: localStores(), ...options.services };
  const server = await startServer(services);
  const apiUrl = `http://${LOOPBACK}:${server.port}`;
  // A free port is known only once the server listens.
  if (!options.environment.PUBLIC_URL) settings.PUBLIC_URL = apiUrl;
  return {
    ...standIns,
    apiUrl,
    services,
    async stop() {
      // The stand-ins go first, so that the API has no held or silent answer to wait for.
      await standIns.stop();
      await server.stop();
    },
  };
}
