import { html } from "hono/html";
import type { Page } from "./layout";

export function messagePage(status: Page["status"], title: string, text: string): Page {
  return {
    status,
    title,
    body: html`<div class="card centered">
      <h1>${title}</h1>
      <p>${text}</p>
    </div>`,
  };
}
