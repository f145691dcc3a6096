import { PAGE_PATHS, referralCodeSchema } from "@sustento/shared";
import { getMimeType } from "hono/utils/mime";
import { t } from "../i18n";
import { createRouter } from "../lib/router";
import { androidAssetLinks, appleAppSiteAssociation } from "../pages/app-links";
import { FONT_FILES, FONTS_PATH } from "../pages/fonts";
import { invitePage } from "../pages/invite-page";
import { sendPage } from "../pages/layout";
import { LEGAL_PAGES, legalPage } from "../pages/legal-page";
import { messagePage } from "../pages/message-page";
import { sharedAnswerPage } from "../pages/shared-answer-page";
import { STYLESHEET } from "../pages/stylesheet";
import { findSharedAnswer } from "../sharing/shared-answer";
import { deletionPageRoutes } from "./deletion-page";

const KEPT_FOR_GOOD = { "Cache-Control": "public, max-age=31536000, immutable" };

export const pageRoutes = createRouter();

pageRoutes.get(`${PAGE_PATHS.sharedAnswer}/:id`, async (context) => {
  // Chats take the punctuation that follows a link for part of it.
  const id = context.req.param("id").replace(/\W.*/s, "");
  const answer = await findSharedAnswer(context.var.services, id);
  return sendPage(
    context,
    answer
      ? sharedAnswerPage(id, answer)
      : messagePage(404, t("evidence:shareUnavailable"), t("pages:shared.gone")),
  );
});

pageRoutes.get(`${PAGE_PATHS.invite}/:code`, (context) => {
  const code = referralCodeSchema.safeParse(context.req.param("code")).data;
  return sendPage(
    context,
    code
      ? invitePage(context.var.services.settings, code)
      : messagePage(404, t("pages:invite.brokenTitle"), t("pages:invite.broken")),
  );
});

pageRoutes.get(PAGE_PATHS.complaints, async (context, next) => {
  const book = context.var.services.settings.COMPLAINTS_BOOK_URL;
  return book ? context.redirect(book) : next();
});

for (const name of LEGAL_PAGES) {
  pageRoutes.get(PAGE_PATHS[name], (context) =>
    sendPage(context, legalPage(context.var.services.settings, name)),
  );
}

pageRoutes.route("/", deletionPageRoutes);

pageRoutes.get("/.well-known/apple-app-site-association", (context) =>
  context.json(appleAppSiteAssociation(context.var.services.settings)),
);

pageRoutes.get("/.well-known/assetlinks.json", (context) =>
  context.json(androidAssetLinks(context.var.services.settings)),
);

pageRoutes.get("/assets/pages.css", (context) =>
  context.body(STYLESHEET, 200, { ...KEPT_FOR_GOOD, "Content-Type": "text/css; charset=utf-8" }),
);

pageRoutes.get(`${FONTS_PATH}/:name`, (context) => {
  const name = context.req.param("name");
  const font = FONT_FILES.get(name);
  if (!font) return context.notFound();
  context.header("Content-Type", getMimeType(name));
  return context.body(font, 200, KEPT_FOR_GOOD);
});

// A reader gets a page, never JSON; and an outage must not read as a revoked link.
pageRoutes.onError((err, context) => {
  context.var.services.logger.error({ err }, "page failed");
  return sendPage(
    context,
    messagePage(503, t("pages:troubleTitle"), t("common:errors.unavailable")),
  );
});
