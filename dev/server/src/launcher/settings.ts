import type { Environment } from "@sustento/api/settings";
import { z } from "zod";
import { LaunchError } from "./launch-error";
import { lanAddress } from "./network";

export type Mode = "stand-ins" | "live";

const port = z.coerce.number("must be a port number").int().min(0).max(65535);

const launchSchema = z.object({
  DATABASE_URL: z
    .url({ protocol: /^postgres(ql)?$/, error: "must look like the one in .env.example" })
    .default("postgres://postgres@localhost:5432/sustento"),
  PORT: port.default(3000),
  APP_PORT: port.default(8081),
  PANEL_PORT: port.default(8025),
  LAN_HOST: z.hostname().default(() => lanAddress() ?? "localhost"),
  CORPUS_FILE: z.string().optional(),
});

export type LaunchSettings = z.infer<typeof launchSchema>;

export function readLaunchSettings(given: Environment): LaunchSettings {
  const { data, error } = launchSchema.safeParse(given);
  if (data) return data;
  const problems = error.issues.map(({ path, message }) => `${path.join(".")} (${message})`);
  throw new LaunchError(`Check these settings: ${problems.join(", ")}.`);
}

/** The developer's own settings. One that is present but undefined turns its stand-in off. */
export function chosenSettings(mode: Mode, environment: Environment): Environment {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  if ((mode === "live" || given.MODEL_URL) && !(given.MODEL_URL && given.MODEL_NAME)) {
    throw new LaunchError("Set both MODEL_URL and MODEL_NAME in .env, as in .env.example.");
  }
  return {
    ...(mode === "live" && { PUBMED_URL: undefined, EUROPEPMC_URL: undefined }),
    // Only the stand-in may be asked faster than NCBI allows.
    ...((mode === "live" || given.PUBMED_URL) && { NCBI_REQUESTS_PER_SECOND: undefined }),
    ...given,
  };
}
