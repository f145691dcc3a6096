import { EMERGENCY_LINES, EMERGENCY_NUMBERS, emergencyKind } from "@sustento/shared";
import { html } from "hono/html";
import { t } from "../i18n";
import type { Markup } from "./layout";

export function emergencyAdvice(question: string): Markup | null {
  const kind = emergencyKind(question);
  if (!kind) return null;
  const lines = EMERGENCY_LINES[kind].map((line) => {
    const number = EMERGENCY_NUMBERS[line];
    return html`<a class="link" href="tel:${number}">${t(`advice:lines.${line}`, { number })}</a>`;
  });
  return html`<section class="notice tone-bad">
    <h2>${t(`advice:${kind}.title`)}</h2>
    <p>${t(`advice:${kind}.body`)}</p>
    <div class="row">${lines}</div>
  </section>`;
}
