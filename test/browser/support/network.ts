import type { BrowserContext } from "@playwright/test";

/** Cuts the app off from its API. Its own files still load, as an installed app's do. */
export async function controlNetwork(context: BrowserContext, apiUrl: string) {
  let state = "online";
  await context.route(`${apiUrl}/**`, (route) =>
    state === "offline" ? route.abort("internetdisconnected") : route.fallback(),
  );
  const become = (next: string) => async () => {
    state = next;
    for (const page of context.pages()) {
      await page.evaluate((name) => dispatchEvent(new Event(name)), next);
    }
  };
  return { goOffline: become("offline"), goOnline: become("online") };
}
