import type { Span } from "./span";
import { looksMedical, ORDINARY } from "./word-kinds";

/** A form's field: `PACIENTE: APELLIDO APELLIDO, NOMBRE`. */
const NAME_FIELD =
  /\b((?:paciente|pa?cte|pte|nombres?(?: completo)?|apellidos?|usuari[oa]) ?: ?)[a-z]{2,20}(?:,? [a-z]{1,20}){0,6}/g;
/** A list's row: `APELLIDO APELLIDO NOMBRE DNI`. */
const NAME_ROW = /^[a-z]{3,20}(?:,? [a-z]{3,20}){1,4}(?=,? dni\b)/gm;
const INITIALS =
  /\b((?:[Pp]aciente|PACIENTE|[Ii]niciales|Sra?\.?):? )(?:[A-Z]\. ?){1,3}[A-Z]\b\.?/g;
const PARTICLE = /^(?:de|del|la|los)$/;

/** A field holds a name up to its first ordinary word, unless it opens like a diagnosis. */
function namesInFields(folded: string): Span[] {
  return Array.from(folded.matchAll(NAME_FIELD)).flatMap(({ 0: field, 1: label = "", index }) => {
    const start = index + label.length;
    let end = start;
    for (const { 0: word, index: at } of field.slice(label.length).matchAll(/[a-z]+/g)) {
      if (at > 0 && PARTICLE.test(word)) continue;
      if (ORDINARY.has(word) || (at === 0 && looksMedical(word))) break;
      end = start + at + word.length;
    }
    return end > start ? [{ start, end }] : [];
  });
}

function namesInRows(folded: string): Span[] {
  return Array.from(folded.matchAll(NAME_ROW))
    .filter(([row]) => !row.split(/,? /).some((word) => ORDINARY.has(word)))
    .map(({ 0: row, index }) => ({ start: index, end: index + row.length }));
}

function initials(text: string): Span[] {
  return Array.from(text.matchAll(INITIALS), ({ 0: whole, 1: label = "", index }) => ({
    start: index + label.length,
    end: index + whole.length,
  }));
}

/** Names as forms and lists lay them out, however uncommon. */
export function findNamesInForms(text: string, folded: string): Span[] {
  return [...namesInFields(folded), ...namesInRows(folded), ...initials(text)];
}
