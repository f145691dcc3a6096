import type { Author } from "../contracts/paper";
import { oneLine, type Field } from "./record";

const AUTHORS_SHOWN = 20;
const ROMAN = ["I", "II", "III", "IV", "V", "VI", "VII", "VIII", "IX"];

/** `JÁ` becomes `J. Á.`, and `J-P` becomes `J.-P.` */
export function dottedInitials(initials: Field): string {
  const letters = oneLine(initials).match(/-?[\p{Lu}\p{Lo}]\p{M}*/gu) ?? [];
  return letters
    .map((letter) => `${letter}.`)
    .join(" ")
    .replace(/ -/g, "-");
}

/** PubMed's `Jr` and `3rd` become `Jr.` and `III`. */
export function generation(suffix: Field): string {
  return oneLine(suffix)
    .replace(/^[JS]r$/, "$&.")
    .replace(/^(\d)(st|nd|rd|th|d)$/, (ordinal, digit: string) => ROMAN[+digit - 1] ?? ordinal);
}

/** `Kelmor, R. W., Jr.` */
export function familyFirst(author: Author): string {
  if ("group" in author) return oneLine(author.group);
  const parts = [
    oneLine(author.family),
    dottedInitials(author.initials),
    generation(author.suffix),
  ];
  return parts.filter(Boolean).join(", ");
}

function initialsFirst(author: Author): string {
  if ("group" in author) return oneLine(author.group);
  return oneLine(
    `${dottedInitials(author.initials)} ${author.family} ${generation(author.suffix)}`,
  );
}

/** Up to twenty authors; of more, the first nineteen and the last. */
export function listedAuthors(authors: readonly Author[]): readonly Author[] {
  if (authors.length <= AUTHORS_SHOWN) return authors;
  return [...authors.slice(0, AUTHORS_SHOWN - 1), ...authors.slice(-1)];
}

function series(authors: readonly Author[], name: (author: Author) => string, and: string): string {
  const names = listedAuthors(authors).map(name);
  const last = names.pop() ?? "";
  if (names.length === 0) return last;
  return names.join(", ") + (authors.length > AUTHORS_SHOWN ? ", . . . " : and) + last;
}

export function apaAuthors(authors: readonly Author[]): string {
  return series(authors, familyFirst, ", & ");
}

/** Editors stand family name first only where they take the authors' place. */
export function apaEditors(editors: readonly Author[], place: "author" | "source"): string {
  if (editors.length === 0) return "";
  const and = editors.length > 2 ? ", & " : " & ";
  const names = place === "author" ? apaAuthors(editors) : series(editors, initialsFirst, and);
  return `${names} ${editors.length > 1 ? "(Eds.)" : "(Ed.)"}`;
}
