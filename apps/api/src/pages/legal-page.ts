import { inviteBonus, MONTHLY_ALLOWANCE, PAGE_PATHS } from "@sustento/shared";
import { html } from "hono/html";
import { CONSENT_VERSION } from "../accounts/consent";
import { t } from "../i18n";
import type { Settings } from "../settings";
import { longDate } from "./dates";
import type { Markup, Page } from "./layout";

export const LEGAL_PAGES = ["terms", "privacy", "credits", "complaints"] as const;

interface Section {
  heading: string;
  paragraphs: string[];
  link?: { label: string; url: string };
}

function operatorOf({
  OPERATOR_NAME,
  OPERATOR_RUC: ruc,
  OPERATOR_ADDRESS: address,
}: Settings): string {
  return [OPERATOR_NAME, ruc && t("legal:ruc", { ruc }), address && t("legal:address", { address })]
    .filter(Boolean)
    .join(", ");
}

function sectionCard({ heading, paragraphs, link }: Section): Markup {
  return html`<section class="card">
    <h2>${heading}</h2>
    ${paragraphs.map((paragraph) => html`<p>${paragraph}</p>`)}
    ${link && html`<a class="link" href="${link.url}">${link.label}</a>`}
  </section>`;
}

export function legalPage(settings: Settings, name: (typeof LEGAL_PAGES)[number]): Page {
  const title = t(`legal:${name}.title`);
  const sections: Section[] = t(`legal:${name}.sections`, {
    returnObjects: true,
    ...MONTHLY_ALLOWANCE,
    perInvite: inviteBonus(1),
    inviteCap: inviteBonus(Infinity),
    operator: operatorOf(settings),
    contact: settings.CONTACT_EMAIL,
    processors: settings.DATA_PROCESSORS ?? t("legal:processorsOnRequest"),
  });
  const others = LEGAL_PAGES.filter((other) => other !== name).map(
    (other) => html`<a class="link" href="${PAGE_PATHS[other]}">${t(`legal:${other}.title`)}</a>`,
  );
  return {
    title,
    indexable: true,
    body: html`
      <div class="hero">
        <h1>${title}</h1>
        <p>${t("legal:since", { date: longDate(`${CONSENT_VERSION}T12:00:00Z`) })}</p>
      </div>
      ${sections.map(sectionCard)}
      <nav class="row fine" aria-label="${t("legal:navigation")}">
        ${others}
        <a class="link" href="${PAGE_PATHS.deleteAccount}">${t("pages:deletion.title")}</a>
      </nav>
    `,
  };
}
