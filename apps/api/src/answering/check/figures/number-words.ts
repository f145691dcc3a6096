import { wordList } from "../word-list";

export type Language = "es" | "en";

/** Words in counting order, with a number's other spellings after a slash. */
function counting(words: string, first: number, step: number): [string, number][] {
  return [...wordList(words)].flatMap((spellings, index) =>
    spellings.split("/").map((word): [string, number] => [word, first + index * step]),
  );
}

const VALUES: Record<Language, Map<string, number>> = {
  en: new Map([
    ...counting(
      `zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen
      fifteen sixteen seventeen eighteen nineteen`,
      0,
      1,
    ),
    ...counting("twenty thirty forty fifty sixty seventy eighty ninety hundred", 20, 10),
    ...Object.entries({ thousand: 1e3, million: 1e6, billion: 1e9 }),
  ]),
  es: new Map([
    ...counting(
      `cero un/uno/una dos tres cuatro cinco seis siete ocho nueve diez once doce trece catorce
      quince dieciseis diecisiete dieciocho diecinueve veinte veintiun/veintiuno/veintiuna veintidos
      veintitres veinticuatro veinticinco veintiseis veintisiete veintiocho veintinueve`,
      0,
      1,
    ),
    ...counting("treinta cuarenta cincuenta sesenta setenta ochenta noventa cien/ciento", 30, 10),
    ...counting(
      "doscient trescient cuatrocient quinient seiscient setecient ochocient novecient",
      200,
      100,
    ).flatMap(([stem, value]) => counting(`${stem}os/${stem}as`, value, 0)),
    ...Object.entries({ mil: 1e3, millon: 1e6, millones: 1e6 }),
  ]),
};

/** Whether `value` can be the next word of a number so far worth `total`: not so in "two three". */
function extend(total: number, value: number, language: Language): number | null {
  if (value >= 1000 || (value === 100 && language === "en")) {
    const multiplier = total % value;
    return multiplier > 0 ? total - multiplier + multiplier * value : null;
  }
  const place = 10 ** String(value).length;
  return total >= 20 && total % place === 0 ? total + value : null;
}

function runInDigits(run: string, language: Language): string {
  const numbers: (number | string)[] = [];
  for (const [, gap = "", word = ""] of run.matchAll(/( and | y |[ -]|^)([a-z]+)/g)) {
    const value = VALUES[language].get(word) ?? 0;
    const total = numbers.at(-1);
    const longer = typeof total === "number" ? extend(total, value, language) : null;
    if (longer === null) numbers.push(gap, value);
    else numbers.splice(-1, 1, longer);
  }
  return numbers.join("");
}

function runPattern(language: Language): RegExp {
  const word = `(?:${[...VALUES[language].keys()].join("|")})(?:\\b|(?=fold))`;
  return new RegExp(
    `\\b(?!(?<=por )cien|(?<=\\d )[mb]il)${word}(?:(?: and | y |[ -])${word}){0,9}`,
    "g",
  );
}

const RUNS = { es: runPattern("es"), en: runPattern("en") };
const COUNTED_BY_ONE = /^ (de cada|vez|tercio|cuarto|(sol[oa] )?(hora|dia|semana|mes|ano|gramo)\b)/;

/** Rewrites the number words of a folded text in digits. */
export function withDigits(text: string, language: Language): string {
  return text.replace(RUNS[language], (run: string, at: number) => {
    const after = text.slice(at + run.length, at + run.length + 20);
    const isArticle = /^un[oa]?$/.test(run) && !COUNTED_BY_ONE.test(after);
    return isArticle ? run : runInDigits(run, language);
  });
}
