import { readFileSync } from "node:fs";
import path from "node:path";
import { serveStatic } from "@hono/node-server/serve-static";
import { serveOnLoopback } from "@sustento/dev-server/loopback";
import { Hono } from "hono";
import { EXPORT_FOLDER } from "./export-app";

/** Serves the exported app at every path, telling it where its API is. */
export function serveApp(apiUrl: string) {
  const page = readFileSync(path.join(EXPORT_FOLDER, "index.html"), "utf8").replace(
    "</head>",
    `<meta name="api-url" content="${apiUrl}"></head>`,
  );
  return serveOnLoopback(
    new Hono()
      .on("GET", ["/_expo/*", "/assets/*", "/favicon.ico"], serveStatic({ root: EXPORT_FOLDER }))
      .get("*", (context) => context.html(page)),
  );
}
