import { createHash } from "node:crypto";
import { COLOR_SCHEMES, HERO_COLORS as hero, type ColorRoles } from "@sustento/shared";
import { FONT_RULES } from "./fonts";

function variables(roles: ColorRoles): string {
  return Object.entries(roles)
    .map(([role, color]) => `--${role}: ${color};`)
    .join(" ");
}

const tones = ["brand", "good", "caution", "bad", "study"].map(
  (tone) => `.tone-${tone} { color: var(--${tone}); background: var(--${tone}Tint); }`,
);

const BASE = `
:root { ${variables(COLOR_SCHEMES.light)} }
@media (prefers-color-scheme: dark) { :root { ${variables(COLOR_SCHEMES.dark)} } }
* { box-sizing: border-box; margin: 0; }
body { max-width: 680px; margin: auto; padding: 16px 16px 40px; background: var(--canvas); color: var(--text);
  font: 1rem/1.5 Outfit, system-ui, sans-serif; overflow-wrap: anywhere; }
main, .card, .hero { display: flex; flex-direction: column; gap: 12px; }
a { color: var(--brand); }
:focus-visible { outline: 2px solid var(--brand); outline-offset: 2px; }
h1 { font-size: 1.75rem; line-height: 1.15; font-weight: 700; }
h2 { font-size: 1.25rem; font-weight: 600; }
.brand { display: flex; align-items: center; gap: 12px; margin-bottom: 16px; color: var(--brand); font-size: 1.25rem; font-weight: 600; }
.mark { display: grid; place-items: center; width: 40px; height: 40px; border-radius: 14px; color: ${hero.text};
  font-size: 20px; background: linear-gradient(135deg, ${hero.logoGradient.join()}); }
.hero { gap: 8px; padding: 20px; border-radius: 28px; color: ${hero.text};
  background: radial-gradient(70% 70% at 100% 0, ${hero.glowTop}42, transparent),
    radial-gradient(70% 70% at 0 100%, ${hero.glowBottom}4D, transparent),
    linear-gradient(135deg, ${hero.gradient.join()}) ${hero.gradient[1]}; }
.card { padding: 16px; border: 1px solid var(--divider); border-radius: 20px; background: var(--card); }
.overline { font-size: 0.6875rem; font-weight: 700; letter-spacing: 1.2px; text-transform: uppercase; }
main > .overline { margin: 8px 4px -4px; color: var(--faint); }
.reading { font-family: Inter, system-ui, sans-serif; }
.fine { padding: 0 4px; color: var(--secondary); font-size: 0.8125rem; }
.notice { padding: 12px; border-radius: 14px; font-size: 0.875rem; }
.notice a { color: inherit; }
.centered { align-items: center; padding: 48px 24px; text-align: center; }
.link { display: inline-flex; align-items: center; min-width: 44px; min-height: 44px; font-weight: 600; }
.row { display: flex; flex-wrap: wrap; align-items: center; gap: 0 16px; }
.button { display: grid; place-items: center; min-height: 52px; padding: 8px 24px; border: 0; border-radius: 999px; cursor: pointer;
  color: var(--onBrand); background: var(--brand); font: 600 1.0625rem Outfit, system-ui, sans-serif; text-decoration: none; }
.button.tinted { color: var(--brand); background: var(--brandTint); }
.button.danger { background: var(--bad); }
input { min-height: 52px; padding: 0 14px; border: 1px solid var(--fieldEdge); border-radius: 16px; color: inherit; background: none; font: inherit; }
.code { font: 600 2rem Inter, system-ui, sans-serif; letter-spacing: 4px; user-select: all; }
`;

const ANSWER = `
h1.reading { font-size: 1.125rem; line-height: 1.35; font-weight: 600; white-space: pre-line; }
.rail { display: flex; gap: 8px; margin: 0 -16px; padding: 2px 16px 6px; list-style: none; overflow-x: auto;
  scroll-snap-type: x mandatory; scroll-padding: 16px; }
.source { flex: 0 0 min(316px, 88%); gap: 6px; padding: 12px 14px 2px; scroll-snap-align: start; scroll-margin-top: 48px; }
.source h3 { font-size: 0.875rem; line-height: 1.43; font-weight: 600; }
.source .row { margin-top: auto; justify-content: space-between; color: var(--secondary); font-size: 0.8125rem; }
.source:target { border-color: var(--brand); box-shadow: 0 0 0 1px var(--brand); }
.source .returns { display: none; justify-content: start; margin-top: -6px; border-top: 1px solid var(--divider); }
.source:target .returns { display: flex; }
.tags { display: flex; flex-wrap: wrap; align-items: center; gap: 6px; }
.tag { padding: 3px 10px; border-radius: 14px; font-size: 0.75rem; font-weight: 600; }
.number { display: grid; place-items: center; min-width: 28px; min-height: 28px; border-radius: 9px; font-weight: 700; }
.sentence { border-radius: 6px; line-height: 1.56; scroll-margin: 30vh; }
.sentence:first-child { font-weight: 600; }
.sentence:target { background: var(--brandTint); box-shadow: 0 0 0 4px var(--brandTint); }
.sentence a { margin: 0 1px; padding: 2px 4px; border-radius: 6px; font-size: 0.875rem; font-weight: 600; text-decoration: none; }
@media (min-width: 640px) { .rail { display: grid; grid-template-columns: 1fr 1fr; overflow: visible; } }
`;

export const STYLESHEET = [FONT_RULES, BASE, ANSWER, ...tones].join("\n");

/** Named after its content, so that browsers may keep it for good. */
export const STYLESHEET_PATH = `/assets/pages.css?v=${createHash("sha256").update(STYLESHEET).digest("hex").slice(0, 10)}`;
