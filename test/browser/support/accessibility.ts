import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

async function seriousProblems(page: Page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

/** Looks again while it fails, because text that is fading in lacks contrast for a moment. */
export async function expectAccessible(page: Page) {
  await expect.poll(() => seriousProblems(page), { timeout: 20_000 }).toEqual([]);
}
