import { shareEndpoints } from "@sustento/shared";
import { t } from "../i18n";
import { ApiError } from "../lib/api-error";
import { createRouter } from "../lib/router";
import { listLinks, openLink, revokeLink } from "../sharing/links";
import { findSharedAnswer } from "../sharing/shared-answer";
import { handle } from "./support/handle";

export const shareRoutes = createRouter();

handle(shareRoutes, shareEndpoints.create, ({ services, userId, input }) =>
  openLink(services, userId, input.queryId),
);

handle(shareRoutes, shareEndpoints.list, ({ services, userId }) => listLinks(services, userId));

handle(shareRoutes, shareEndpoints.revoke, ({ services, userId, input }) =>
  revokeLink(services, userId, input.id),
);

handle(shareRoutes, shareEndpoints.read, async ({ services, input, context }) => {
  context.header("X-Robots-Tag", "noindex");
  const answer = await findSharedAnswer(services, input.id);
  if (!answer) throw new ApiError(404, "share_unavailable", t("evidence:shareUnavailable"));
  return answer;
});
