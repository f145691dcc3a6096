import { readFileSync } from "node:fs";
import { createRequire } from "node:module";

export const FONTS_PATH = "/assets/files";

const FACES = ["outfit/400", "outfit/600", "outfit/700", "inter/400", "inter/600"];
const require = createRequire(import.meta.url);

function readFontsource(file: string): Buffer<ArrayBuffer> {
  return readFileSync(require.resolve(`@fontsource/${file}`));
}

/** Fontsource's own rules. They name `./files/…`, beside our stylesheet. */
export const FONT_RULES = FACES.map((face) => readFontsource(`${face}.css`).toString()).join("\n");

/** Every file that those rules name. */
export const FONT_FILES = new Map(
  [...FONT_RULES.matchAll(/files\/((\w+)-[\w-]+\.woff2?)/g)].map(([path, name, family]) => [
    name,
    readFontsource(`${family}/${path}`),
  ]),
);
