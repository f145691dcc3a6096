import { MONTHLY_ALLOWANCE, PAGE_PATHS } from "@sustento/shared";
import { html } from "hono/html";
import { t } from "../i18n";
import type { Settings } from "../settings";
import { openInAppButton, storeButtons } from "./app-buttons";
import type { Page } from "./layout";

/** Says nothing of who invites, nor whether the code exists. */
export function invitePage(settings: Settings, code: string): Page {
  return {
    title: t("pages:invite.title"),
    body: html`
      <div class="hero">
        <p class="overline">${t("pages:invite.title")}</p>
        <h1>${t("pages:tagline")}</h1>
        <p>${t("pages:invite.pitch", MONTHLY_ALLOWANCE)}</p>
      </div>
      <div class="card centered">
        <h2 class="overline">${t("pages:invite.code")}</h2>
        <p class="code">${code}</p>
        <p>${t("pages:invite.how")}</p>
      </div>
      ${openInAppButton(`${PAGE_PATHS.invite}/${code}`)} ${storeButtons(settings)}
      <p class="fine">${t("evidence:disclaimer")}</p>
    `,
  };
}
