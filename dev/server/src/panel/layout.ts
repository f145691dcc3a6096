import { html } from "hono/html";

export type Markup = ReturnType<typeof html>;

export function layout(title: string, content: Markup): Markup {
  return html`<!doctype html>
    <html lang="en">
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width" />
      <link rel="icon" href="data:," />
      <title>${title} · Sustento development</title>
      <style>
        html {
          color-scheme: light dark;
          font: 16px/1.5 system-ui;
        }
        body {
          max-width: 42rem;
          margin: 2rem auto;
          padding: 0 1rem;
        }
        article {
          border-top: 1px solid GrayText;
        }
        pre {
          font: inherit;
          white-space: pre-wrap;
          overflow-wrap: anywhere;
        }
        label {
          display: flex;
          align-items: center;
          justify-content: space-between;
          gap: 1rem;
          margin-block: 0.75rem;
        }
        select,
        input,
        button {
          font: inherit;
          padding: 0.4rem 0.8rem;
        }
        select,
        input {
          flex: 0 0 50%;
          min-width: 0;
          box-sizing: border-box;
        }
      </style>
      <nav><a href="/">Inbox</a> · <a href="/faults">Failures</a></nav>
      <main>
        <h1>${title}</h1>
        ${content}
      </main>
    </html>`;
}
