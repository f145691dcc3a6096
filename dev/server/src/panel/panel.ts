import { enqueue } from "@sustento/api/jobs/job";
import { Hono, type MiddlewareHandler } from "hono";
import { CALLS, FAULTS } from "../faults/faults";
import { LOOPBACK } from "../loopback";
import type { DevStack } from "../stack";
import { faultsPage } from "./faults-page";
import { inboxPage } from "./inbox-page";

/** Another site open in the developer's browser may neither read codes nor switch faults. */
const ownPagesOnly: MiddlewareHandler = async (context, next) => {
  const { hostname, origin } = new URL(context.req.url);
  const isOurs =
    [LOOPBACK, "localhost"].includes(hostname) &&
    (context.req.header("Origin") ?? origin) === origin;
  return isOurs ? next() : context.text("Forbidden", 403);
};

/** The developer's pages: the inbox, and the switches that make the stand-ins fail. */
export function createPanel({ inbox, faults, literature, services }: DevStack): Hono {
  return new Hono()
    .use(ownPagesOnly)
    .get("/", (context) => context.html(inboxPage(inbox.mails)))
    .get("/mails.json", (context) => context.json(inbox.mails.toReversed()))
    .get("/faults", (context) => context.html(faultsPage(faults)))
    .post("/faults", async (context) => {
      const form = await context.req.parseBody();
      for (const call of CALLS) {
        faults.set(call, FAULTS[call].find((fault) => fault === form[call]) ?? null);
      }
      return context.html(faultsPage(faults, "Applied."));
    })
    .post("/retractions", async (context) => {
      const pmid = new URLSearchParams(await context.req.text()).get("pmid")?.trim() ?? "";
      if (!literature.retract(pmid)) {
        return context.html(faultsPage(faults, `No record has the PMID ${pmid}.`), 404);
      }
      await enqueue(services.db, "start-retraction-round", {}, 1);
      return context.html(faultsPage(faults, `Retracted ${pmid}. Saved papers are being checked.`));
    });
}
