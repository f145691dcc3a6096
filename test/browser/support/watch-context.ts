import type { BrowserContext } from "@playwright/test";

// Chromium itself logs every refusal and failed request, however well the app handles it.
const NETWORK_LOG = /^Failed to load resource/;

/** Collects console warnings and errors, uncaught errors, and requests to anyone but us. */
export async function watchContext(context: BrowserContext, apiUrl: string, appUrl: string) {
  const problems: string[] = [];
  context.on("weberror", (event) => problems.push(`uncaught: ${event.error().stack}`));
  context.on("console", (message) => {
    const isApiRefusal =
      NETWORK_LOG.test(message.text()) && message.location().url.startsWith(apiUrl);
    if (["error", "warning"].includes(message.type()) && !isApiRefusal) {
      problems.push(`console: ${message.text()} (${message.location().url})`);
    }
  });
  await context.route(
    (url) => ![apiUrl, appUrl].includes(url.origin),
    (route) => {
      problems.push(`outside request: ${route.request().url()}`);
      return route.abort();
    },
  );
  return problems;
}
