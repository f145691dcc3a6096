import { anyOf } from "../word-list";
import type { Language } from "./number-words";
import { plainNumbers } from "./plain-numbers";
import { frequenciesIn, measureAt, unitAt, type Frequency, type Measure } from "./units";

export interface Value {
  amount: number;
  decimals: number;
}

export interface Figure extends Measure {
  /** More than one when the writing is ambiguous: "12.450" is 12450 or 12.45. */
  values: Value[];
  bound: "about" | "above" | "below" | null;
  /** `name` is the 19 of COVID-19, and `level` the 95 of a confidence interval. */
  role: "quantity" | "name" | "level" | "p" | "frequency";
  /** Its unit is the next figure's, as in "5 vs 10 mg", which may be a misreading. */
  sharesUnit: boolean;
  /** The text on either side, folded. */
  before: string;
  after: string;
}

const NUMBER = /(?<![\d.,])[1-9]\d{0,2}(?: \d{3})+(?!\d)|\d+(?:[.,]\d+)*|(?<![\w)])\.\d+/g;
const SCALE = /^ (?:(mil|thousand)|(mill(?:on|ones|ion))|billion)\b/;
const CONTEXT = 80;

const BOUNDS = Object.entries({
  above:
    "mas_de(?:l)? mayor(?:es)?_(?:de|a|que) superior(?:es)?_al? al_menos super(?:o|a|aron) > ≥",
  below: "menos_de(?:l)? menor(?:es)?_(?:de|a|que) inferior(?:es)?_al? < ≤",
  about: "casi cerca_del? alrededor_del? aproximadamente aprox\\. un[oa]s en_torno_al? ~ ≈",
}).map(([bound, words]) => ({
  bound: bound as Figure["bound"],
  pattern: new RegExp(`${anyOf(words)} ?(?:(?:un|el|los|las) )?~?$`),
}));
const NAMED =
  /(?:[a-z]{2}-?|\b[a-wyz]|\b(?:tipo|type|fase|phase|grado|grade|estadio|stage|grupo|group) )$/;
const P_VALUE =
  /\bp\b(?:[ -]values?| for \w+)? ?(?:[=<>≤≥] ?|(?:de|of|or|less than|menor \w+) ){1,3}$/;
const INTERVAL = /\b(?:i\.?c|c\.?i|confianza|confidence|credib)/;
/** What may stand between figures that share the last one's unit, as in "5 vs 10 mg". */
const SHARES_UNIT =
  /^[ ,-]*(?:a|to|y|and|o|or|vs\.?|versus|frente a|compared (?:with|to)|±|\+\/-)? ?-?$/;

function valuesOf(written: string, language: Language): Value[] {
  const grouped = /^[1-9]\d{0,2}([., ])\d{3}(?:\1\d{3})*(?=$|[.,]\d{1,2}$)/.exec(written);
  const plain = grouped ? grouped[0].replace(/\D/g, "") + written.slice(grouped[0].length) : "";
  const parts = written.split(/[., ]/);
  const asIs = parts.length > 2 || written.includes(" ") ? written.split(/[, ]/) : [written];
  const mayBeDecimal = parts.length === 2 && !written.endsWith("000");
  const readings = {
    es: mayBeDecimal && grouped?.[1] !== " " ? [plain, written] : [plain],
    en: { ",": [plain], ".": mayBeDecimal ? [written] : [plain, written] }[grouped?.[1] ?? ""],
  };
  return (grouped ? (readings[language] ?? [plain, ...asIs]) : asIs).map((reading) => ({
    amount: Number(reading.replace(",", ".")),
    decimals: reading.split(/[.,]/)[1]?.length ?? 0,
  }));
}

function roleOf(written: string, before: string, after: string): Figure["role"] {
  const isLevel = INTERVAL.test(before.slice(-16)) || INTERVAL.test(after.slice(0, 14));
  if (/^9[059]$/.test(written) && isLevel && /^ ?(%|per|:)/.test(after)) return "level";
  if (P_VALUE.test(before)) return "p";
  return NAMED.test(before) ? "name" : "quantity";
}

function frequencyFigure({ timesADay }: Frequency): Figure {
  const values = [{ amount: timesADay, decimals: 3 }];
  return {
    values,
    role: "frequency",
    unit: null,
    per: null,
    timesADay,
    bound: null,
    sharesUnit: false,
    before: "",
    after: "",
  };
}

/** Every number of a sentence, in order, with what it measures; then how often doses are given. */
export function readFigures(sentence: string, language: Language): Figure[] {
  const text = plainNumbers(sentence, language);
  const frequencies = frequenciesIn(text);
  const numbers = [...text.matchAll(NUMBER)].filter(
    ({ index }) => !frequencies.some(({ start, end }) => index >= start && index < end),
  );

  const figures: Figure[] = [];
  let nextStart = text.length;
  for (const { 0: written, index } of numbers.reverse()) {
    const [scaleWord = "", thousand, million] =
      SCALE.exec(text.slice(index + written.length)) ?? [];
    const digits = scaleWord ? (thousand ? 3 : million ? 6 : 9) : 0;
    const end = index + written.length + scaleWord.length;
    const before = text.slice(Math.max(0, index - CONTEXT), index);
    const after = text.slice(end, end + CONTEXT);
    const role = roleOf(written, before, after);

    const own = measureAt(after);
    own.timesADay ??=
      frequencies.find(({ start }) => start >= end && start < Math.min(nextStart, end + 25))
        ?.timesADay ?? null;
    own.unit ??=
      unitAt(/\b(?:dia|day|semana|week|mes|month)s? $/.exec(before)?.[0] ?? "")?.unit ?? null;
    const next = figures.at(-1);
    const shares = !own.unit && next?.role === role && SHARES_UNIT.test(text.slice(end, nextStart));
    const { unit, per, timesADay } = shares ? next : own;

    const values = valuesOf(written, language).map(({ amount, decimals }) => ({
      amount: amount * 10 ** digits,
      decimals: decimals - digits,
    }));
    const bound = BOUNDS.find(({ pattern }) => pattern.test(before))?.bound ?? null;
    figures.push({ values, bound, role, unit, per, timesADay, sharesUnit: shares, before, after });
    nextStart = index;
  }
  const stated = frequencies.filter(({ isCounted }) => isCounted || language === "en");
  return [...figures.reverse(), ...stated.map(frequencyFigure)];
}
