import { PAGE_PATHS } from "@sustento/shared";
import { html } from "hono/html";
import { t } from "../i18n";
import type { ApiError } from "../lib/api-error";
import type { Markup, Page } from "./layout";

export interface DeletionForm {
  step: "address" | "code";
  email: string;
  refusal?: ApiError;
}

function addressFields(email: string): Markup {
  return html`
    <label class="overline" for="email">${t("pages:deletion.email")}</label>
    <input
      id="email"
      name="email"
      inputmode="email"
      autocomplete="email"
      value="${email}"
      required
    />
    <button class="button">${t("pages:deletion.send")}</button>
  `;
}

function codeFields(email: string): Markup {
  return html`
    <p>${t("pages:deletion.sent", { email })}</p>
    <input type="hidden" name="email" value="${email}" />
    <label class="overline" for="code">${t("pages:deletion.code")}</label>
    <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required />
    <button class="button danger">${t("pages:deletion.confirm")}</button>
    <a class="link" href="${PAGE_PATHS.deleteAccount}">${t("pages:deletion.startAgain")}</a>
  `;
}

export function deletionPage({ step, email, refusal }: DeletionForm): Page {
  return {
    title: t("pages:deletion.title"),
    status: refusal?.status,
    body: html`
      <div class="hero">
        <h1>${t("pages:deletion.title")}</h1>
        <p>${t("pages:deletion.intro")} ${t("pages:deletion.erased")}</p>
      </div>
      <p class="notice tone-caution">${t("pages:deletion.subscription")}</p>
      <form class="card" method="post">
        ${refusal && html`<p class="notice tone-bad" role="alert">${refusal.message}</p>`}
        ${step === "address" ? addressFields(email) : codeFields(email)}
      </form>
      <a class="link fine" href="${PAGE_PATHS.privacy}">${t("pages:deletion.kept")}</a>
    `,
  };
}
