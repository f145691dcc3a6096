import { thesisEndpoints } from "@sustento/shared";
import { createRouter } from "../lib/router";
import { editCollection } from "../thesis/edit-collection";
import { mailCollection } from "../thesis/mail-collection";
import { thesisChanges } from "../thesis/thesis-changes";
import { handle } from "./support/handle";

export const thesisRoutes = createRouter();

handle(thesisRoutes, thesisEndpoints.apply, ({ services, userId, input }) =>
  editCollection(services, userId, input.operation),
);

handle(thesisRoutes, thesisEndpoints.changes, ({ services, userId, input }) =>
  thesisChanges(services.db, userId, input.cursor),
);

handle(thesisRoutes, thesisEndpoints.mail, async ({ services, userId, input }) => ({
  email: await mailCollection(services, userId, input.id),
}));
