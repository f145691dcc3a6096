import type { Page } from "@playwright/test";
import type { ApiUser } from "../../support/api-client";

/** Writes where the browser's token store reads, from a page of the app's origin. */
export async function storeCredentials(page: Page, { token, userId }: ApiUser) {
  await page.route("**/blank", (route) => route.fulfill({ contentType: "text/html" }), {
    times: 1,
  });
  await page.goto("/blank");
  await page.evaluate(`new Promise((resolve) => {
    const opening = indexedDB.open("sustento-secrets");
    opening.onupgradeneeded = () => opening.result.createObjectStore("values");
    opening.onsuccess = () => {
      const writing = opening.result.transaction("values", "readwrite");
      writing.objectStore("values").put(${JSON.stringify({ token, userId })}, "credentials");
      writing.oncomplete = () => resolve();
    };
  })`);
}
