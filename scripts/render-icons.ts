import { readFileSync } from "node:fs";
import path from "node:path";
import { chromium } from "@playwright/test";
import { HERO_COLORS } from "@sustento/shared";
import { findChromium } from "../test/support/chromium";

const ASSETS = path.join(import.meta.dirname, "../apps/mobile/assets");
const MARK = readFileSync(path.join(ASSETS, "mark.svg"), "utf8");
const GRADIENT = `linear-gradient(135deg, ${HERO_COLORS.logoGradient.join()})`;

// Android may crop an adaptive icon to its central 61%, so the mark is smaller there.
const PICTURES = [
  { name: "icon", size: 1024, ground: GRADIENT, mark: "62%", corners: "0" },
  { name: "adaptive-foreground", size: 1024, ground: "none", mark: "42%", corners: "0" },
  { name: "adaptive-background", size: 432, ground: GRADIENT, mark: "0", corners: "0" },
  { name: "splash", size: 512, ground: GRADIENT, mark: "60%", corners: "32%" },
];

const browser = await chromium.launch({ executablePath: findChromium() });
for (const { name, size, ground, mark, corners } of PICTURES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`
    <style>
      body { margin: 0 }
      div { display: grid; place-items: center; height: 100vh }
      div { background: ${ground}; border-radius: ${corners} }
      svg { width: ${mark} }
    </style>
    <div>${MARK}</div>`);
  await page.screenshot({ path: path.join(ASSETS, `${name}.png`), omitBackground: true });
}
await browser.close();
