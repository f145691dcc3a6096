import { queryEndpoints } from "@sustento/shared";
import { readChanges } from "../history/changes";
import { createRouter } from "../lib/router";
import { followQuery } from "../queries/follow";
import { readQuery, requireOwnQuery } from "../queries/read";
import { removeQuery } from "../queries/remove";
import { reportAnswer } from "../queries/report";
import { submitQuery } from "../queries/submit";
import { eventStream, wantsEvents } from "./support/event-stream";
import { handle } from "./support/handle";

export const queryRoutes = createRouter();

handle(queryRoutes, queryEndpoints.submit, ({ services, userId, input }) =>
  submitQuery(services, userId, input),
);

handle(queryRoutes, queryEndpoints.read, async ({ services, userId, input, context }) => {
  if (!wantsEvents(context)) return readQuery(services, userId, input.id);
  await requireOwnQuery(services, userId, input.id);
  return eventStream(context, (lastId, signal) => followQuery(services, input.id, lastId, signal));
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
