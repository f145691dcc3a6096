import { cleanText } from "@sustento/shared";
import { decodeHTMLStrict } from "entities";

// Only known tags go: abstracts hold a bare "<", as in "P<0.001 and age >65".
function tags(names: string): RegExp {
  return new RegExp(`</?(?:${names})(?: [\\w:-]+=(?:"[^"<>]*"|'[^'<>]*')){0,8} ?/?>`, "gi");
}

const BLOCK_TAG = tags("p|br|div|sec|abstract|title|h[1-6]|ul|ol|li|list|list-item|table|t[rdh]");
const INLINE_TAG = tags(
  "[abiu]|em|strong|bold|italic|underline|sc|scp|small|span|sup|sub|inf|ext-link|uri|xref|" +
    "named-content|styled-content|inline-formula|math|mml:[a-z]+",
);
const SCRIPT = /<(sup|sub)>((?:[^<]|<\/?(?:i|b|italic|bold)>){0,80})<\/\1>/gi;
const SIGNED_NUMBER = /^[-+−–]? ?\d+(?:[.,]\d+)?$/;
const ORDINAL_ENDING = /^(?:st|nd|rd|th)$/;

/** True of 10⁹ and m², but not of 2ⁿᵈ, CD4⁺, ¹⁸F or a trademark sign. */
function isExponent(before: string, raised: string): boolean {
  if (/\d\s?$/.test(before)) return /[\p{L}\p{N}]/u.test(raised) && !ORDINAL_ENDING.test(raised);
  return /[\p{L})]$/u.test(before) && SIGNED_NUMBER.test(raised);
}

/** Flattening must never join digits into a figure that the paper does not state. */
function flattenScripts(markup: string): string {
  return markup.replace(SCRIPT, (whole, tag: string, content: string, at: number) => {
    const text = content.replace(INLINE_TAG, "");
    const before = markup.slice(Math.max(0, at - 20), at).replace(INLINE_TAG, "");
    const gap = /\d$/.test(text) && /\d/.test(markup.charAt(at + whole.length)) ? " " : "";
    if (tag.toLowerCase() === "sup" && isExponent(before, text.trim())) {
      return `^${text.trimStart()}${gap}`;
    }
    return `${/\d$/.test(before) && /^\d/.test(text) ? "_" : ""}${text}${gap}`;
  });
}

function withoutMarkup(markup: string): string {
  return flattenScripts(decodeHTMLStrict(markup)).replace(BLOCK_TAG, " ").replace(INLINE_TAG, "");
}

/** One line of plain text from a field whose tags may be raw or escaped. */
export function plainText(markup: string): string {
  const text = /[<&]/.test(markup) ? withoutMarkup(markup) : markup;
  return cleanText(text).replace(/\s{2,}|[^\S ]/g, " ");
}

export function firstYear(date: string | null | undefined): number | null {
  const year = date?.match(/\b[12]\d{3}\b/)?.[0];
  return year ? Number(year) : null;
}
