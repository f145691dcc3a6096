import { test as base, expect } from "@playwright/test";
import type { ApiUser } from "../../support/api-client";
import { startTestStack, type TestStack } from "../../support/test-stack";
import { storeCredentials } from "./credentials";
import { controlNetwork } from "./network";
import { serveApp } from "./serve-app";
import { watchContext } from "./watch-context";

export { expect };
export { DENGUE, METFORMIN, newEmail } from "../../support/api-client";
export { expectAccessible } from "./accessibility";
export { touchDrag } from "./touch";

interface TestFixtures {
  /** Opens the app at `path` as a user who has signed in through the API. */
  openAs(user: ApiUser, path?: string): Promise<void>;
  /** Signs in, by default with a new address, and opens Ask. */
  signIn(email?: string): Promise<ApiUser>;
  network: Awaited<ReturnType<typeof controlNetwork>>;
  /** Must be empty when the test ends. */
  problems: string[];
}

export const test = base.extend<TestFixtures, { stack: TestStack; appUrl: string }>({
  stack: [
    // Playwright reads a fixture's needs from this pattern, so it must be there even when empty.
    // eslint-disable-next-line no-empty-pattern
    async ({}, use) => {
      const stack = await startTestStack();
      await use(stack);
      await stack.stop();
    },
    { scope: "worker" },
  ],
  appUrl: [
    async ({ stack }, use) => {
      const server = await serveApp(stack.apiUrl);
      await use(server.url);
      await server.stop();
    },
    { scope: "worker" },
  ],
  baseURL: ({ appUrl }, use) => use(appUrl),
  problems: [
    async ({ context, stack, appUrl }, use) => {
      const problems = await watchContext(context, stack.apiUrl, appUrl);
      await use(problems);
      await stack.reset();
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
  network: async ({ context, stack }, use) => use(await controlNetwork(context, stack.apiUrl)),
  openAs: ({ page }, use) =>
    use(async (user, path = "/") => {
      await storeCredentials(page, user);
      await page.goto(path);
    }),
  signIn: ({ stack, openAs }, use) =>
    use(async (email) => {
      const user = await stack.newUser(email);
      await openAs(user);
      return user;
    }),
});
