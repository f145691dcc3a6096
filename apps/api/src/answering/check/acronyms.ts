const DEFINED = /[([]([A-Za-z][\w-]{0,8}[A-Z][\w-]{0,3}?)s?[)\];,]/g;
const LONGEST_NAME = 90;

/** The shortest end of `words` that holds the acronym's letters in order, from a word's start. */
function nameSpelling(acronym: string, words: string): string | null {
  const letters = acronym.toLowerCase().match(/[a-z]/g) ?? [];
  const lower = words.toLowerCase();
  let at = lower.length;
  for (const [index, letter] of [...letters.entries()].reverse()) {
    do at = at > 0 ? lower.lastIndexOf(letter, at - 1) : -1;
    while (index === 0 && at > 0 && /[a-z]/.test(lower.charAt(at - 1)));
    if (at < 0) return null;
  }
  const name = words.slice(at).trim();
  return name.split(" ").length <= letters.length + 3 && !/[.;:()]/.test(name) ? name : null;
}

/** What each acronym stands for, from where a text defines it: "acute kidney injury (AKI)". */
export function acronymsOf(text: string): Map<string, string> {
  const names = new Map<string, string>();
  for (const { 1: acronym = "", index } of text.matchAll(DEFINED)) {
    const name = nameSpelling(acronym, text.slice(Math.max(0, index - LONGEST_NAME), index));
    if (name && !names.has(acronym)) names.set(acronym, name);
  }
  return names;
}

const WELL_KNOWN = /^(CI|[ROH]R|S?MD|SD|RCT|IQR|BMI|HIV|ICU)$/;

/** Spells each acronym out at its first use, since `text` is read apart from its definition. */
export function spellOut(text: string, acronyms: Map<string, string>): string {
  if (![...acronyms.keys()].some((acronym) => text.includes(acronym))) return text;
  const lower = text.toLowerCase();
  const seen = new Set<string>();
  return text.replace(/[\w-]+/g, (word) => {
    const name = acronyms.get(word) ?? acronyms.get(word.replace(/s$|-[a-z]+$/, ""));
    if (!name || seen.has(name) || WELL_KNOWN.test(word)) return word;
    seen.add(name);
    return lower.includes(name.toLowerCase()) ? word : `${word} (${name})`;
  });
}
