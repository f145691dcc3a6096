import { queryEndpoints } from "@sustento/shared";
import { readChanges } from "../history/changes";
import { createRouter } from "../lib/router";
import { readQuery } from "../queries/read";
import { removeQuery } from "../queries/remove";
import { reportAnswer } from "../queries/report";
import { submitQuery } from "../queries/submit";
import { handle } from "./support/handle";
import { streamQuery } from "./support/stream-query";

export const queryRoutes = createRouter();

handle(queryRoutes, queryEndpoints.submit, ({ services, userId, input }) =>
  submitQuery(services, userId, input),
);

handle(queryRoutes, queryEndpoints.read, async ({ services, userId, input, context }) => {
  const query = await readQuery(services, userId, input.id);
  const wantsEvents = context.req.header("Accept")?.includes("text/event-stream");
  return wantsEvents ? streamQuery(context, query) : query;
});

handle(queryRoutes, queryEndpoints.remove, ({ services, userId, input }) =>
  removeQuery(services, userId, input.id),
);

handle(queryRoutes, queryEndpoints.report, ({ services, userId, input }) =>
  reportAnswer(services, userId, input),
);

handle(queryRoutes, queryEndpoints.changes, ({ services, userId, input }) =>
  readChanges(services.db, userId, input.cursor),
);
