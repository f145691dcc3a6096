import { APP_SCHEME } from "@sustento/shared";
import { html } from "hono/html";
import { t } from "../i18n";
import type { Settings } from "../settings";
import type { Markup } from "./layout";

/** Uses the app's own scheme, since Safari keeps a link to the same site in Safari. */
export function openInAppButton(path: string): Markup {
  return html`<a class="button" href="${APP_SCHEME}:/${path}">${t("pages:openInApp")}</a>`;
}

export function storeButtons({ APP_STORE_URL, PLAY_STORE_URL }: Settings): Markup {
  return html`
    ${APP_STORE_URL && html`<a class="button tinted" href="${APP_STORE_URL}">${t("pages:appStore")}</a>`}
    ${PLAY_STORE_URL && html`<a class="button tinted" href="${PLAY_STORE_URL}">${t("pages:playStore")}</a>`}
  `;
}
