import type { Context } from "hono";
import { html } from "hono/html";
import type { ContentfulStatusCode } from "hono/utils/http-status";
import { t } from "../i18n";
import { STYLESHEET_PATH } from "./stylesheet";

/** What `html` returns: whatever is put into it is escaped. */
export type Markup = ReturnType<typeof html>;

export interface Page {
  /** Chat previews show it and cannot be revoked, so it never holds a user's words. */
  title: string;
  body: Markup;
  status?: ContentfulStatusCode;
  indexable?: boolean;
}

const HEADERS = {
  "Cache-Control": "no-store",
  "Referrer-Policy": "no-referrer",
  "Content-Security-Policy":
    "default-src 'none'; style-src 'self'; font-src 'self'; img-src data:; form-action 'self'; base-uri 'none'; frame-ancestors 'none'",
};

export async function sendPage(
  context: Context,
  { title, body, status = 200, indexable }: Page,
): Promise<Response> {
  const robots = indexable ? "all" : "noindex, nofollow, noarchive";
  const document = await html`<!doctype html>
    <html lang="es-PE">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <meta name="robots" content="${robots}" />
        <title>${title} · ${t("pages:brand")}</title>
        <meta property="og:site_name" content="${t("pages:brand")}" />
        <meta property="og:title" content="${title}" />
        <meta property="og:description" content="${t("pages:tagline")}" />
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="${STYLESHEET_PATH}" />
      </head>
      <body>
        <header class="brand">
          <span class="mark" aria-hidden="true">[S]</span>${t("pages:brand")}
        </header>
        <main>${body}</main>
      </body>
    </html>`;
  return context.html(document, status, { ...HEADERS, "X-Robots-Tag": robots });
}
