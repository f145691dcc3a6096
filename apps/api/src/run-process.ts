import { isDatabaseOutage, queries } from "@sustento/db";
import { refuseToStart } from "./lib/refuse-to-start";
import { realServices } from "./real-services";
import type { Running } from "./server";
import type { Services } from "./services";
import { readSettings } from "./settings";

const SHUTDOWN_MARGIN_MS = 10_000;

async function checkDatabase({ db }: Services): Promise<void> {
  try {
    await db.select().from(queries).limit(0);
  } catch (error) {
    refuseToStart(
      error,
      isDatabaseOutage(error)
        ? "Sustento cannot reach its database: check DATABASE_URL."
        : "The database is not up to date: run `npm run db:migrate`.",
    );
  }
}

function stopOnSignal({ settings, logger }: Services, running: Running): void {
  let stopping: Promise<void> | undefined;
  async function stop(): Promise<void> {
    logger.info("stopping");
    const longestAnswerMs = settings.SEARCH_TIMEOUT_MS + settings.DRAFT_TIMEOUT_MS;
    setTimeout(() => {
      logger.error("gave up on a clean stop");
      process.exit(1);
    }, longestAnswerMs + SHUTDOWN_MARGIN_MS);
    await running.stop();
    process.exit(0);
  }
  // npm and process supervisors can each pass on the same signal.
  for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => void (stopping ??= stop()));
}

/** The life of a production process: settings, real services, `start`, and a graceful stop. */
export async function runProcess(
  start: (services: Services) => Promise<Running & { port?: number }>,
): Promise<void> {
  try {
    const services = realServices(readSettings(process.env));
    // graphile-worker does not await the write that completes a job, so a database outage would
    // otherwise end the process.
    process.on("unhandledRejection", (err) =>
      services.logger.error({ err }, "unhandled rejection"),
    );
    await checkDatabase(services);
    const running = await start(services);
    stopOnSignal(services, running);
    services.logger.info({ port: running.port }, running.port ? "listening" : "working");
  } catch (error) {
    refuseToStart(error);
  }
}
