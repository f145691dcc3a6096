import { anyOf } from "../word-list";

export interface Unit {
  kind: string;
  /** In the kind's base unit, so that 1 g equals 1000 mg. */
  size: number;
}

export interface Measure {
  unit: Unit | null;
  /** What it is measured per: the kg of mg/kg, or the dl of mg/dl. */
  per: Unit | null;
  timesADay: number | null;
}

const NAMES: [spellings: string, kind: string, size: number][] = [
  ["puntos?_porcentual(?:es)? percentage[_-]points? % por_ciento per_?cent", "percent", 1],
  ["mm_?(?:de_)?hg", "pressure", 1],
  ["kgs? kilos? kilogram(?:o|me)?s?", "mass", 1e3],
  ["g gr gm gram(?:o|me)?s?", "mass", 1],
  ["mgs? mill?igram(?:o|me)?s?", "mass", 1e-3],
  ["[μµu]g mcg mug microg microgram(?:o|me)?s?", "mass", 1e-6],
  ["ng nanogramo?s?", "mass", 1e-9],
  ["pg", "mass", 1e-12],
  ["l lit(?:ro|er|re)s?", "volume", 1],
  ["dl decilit(?:ro|er|re)s?", "volume", 0.1],
  ["ml cc mill?ilit(?:ro|er|re)s?", "volume", 1e-3],
  ["[μµu]l microl mm\\^?[3³] microlit(?:ro|er|re)s?", "volume", 1e-6],
  ["mmol meq mill?imoles?", "amount", 1e-3],
  ["[μµu]mol micromol(?:es)? mumol", "amount", 1e-6],
  ["nmol", "amount", 1e-9],
  ["iu ui u international_units? unidades_internacionales", "activity", 1],
  ["m\\^?[2²] m\\(2\\) square_met(?:er|re) metro_cuadrado", "area", 1],
  ["km", "length", 1e3],
  ["m msnm met(?:ro|er|re)s?", "length", 1],
  ["cm centimet(?:ro|er|re)s?", "length", 0.01],
  ["mm mill?imet(?:ro|er|re)s?", "length", 1e-3],
  ["s secs? seconds? segundos?", "time", 1 / 86_400],
  ["mins? minut[eo]s?", "time", 1 / 1440],
  ["h hrs? hours? hourly horas?", "time", 1 / 24],
  ["d days? dias?", "time", 1],
  ["wks? weeks? semanas?", "time", 7],
  ["mos? months? mes(?:es)?", "time", 365 / 12],
  ["yrs? years? anos?", "time", 365],
  ["veces vez times fold", "times", 1],
  [
    `pa[ct]iente?s participante?s subjects sujetos adulto?s children nin[oa]s infants lactantes women
    mujeres men hombres varones gestantes persona?s people individu(?:al|o)s neonat[eo]s volunteers`,
    "people",
    1,
  ],
];
const UNITS = NAMES.map(([, kind, size]) => ({ kind, size }));
/** Its group n matches the name of unit n. */
const UNIT = new RegExp(
  `^[ -]?(?:${NAMES.map(([names]) => `(${anyOf(names)})`).join("|")})(?![a-z])`,
);

const UNIT_START = new RegExp(
  `(?:(?<![a-z'’/])|(?=%))(?=${anyOf(NAMES.map(([names]) => names).join(" "))}(?![a-z]))`,
  "g",
);

const PER = /^ ?(?:\/|per |por )/;
const INVERSE = /^\^?\(?-1\)?/;
const PERIODS: [RegExp, number][] = [
  [/dia|day|daily|\/ ?d/, 1],
  [/seman|week|wk/, 7],
  [/mes|mensual|month/, 365 / 12],
];
const FREQUENCY = new RegExp(
  String.raw`\b(?:cada|every|q) ?(?<every>\d+) ?(?<interval>[hdswm][a-z]*)|` +
    String.raw`(?:\b(?<times>\d+)[ -](?:veces|vez|times?)[ -]?)?` +
    anyOf(String.raw`(?:/_?|\b(?:al?|a_la|por|per|cada|each|every)[_-])(?:d|dia|day|semana|week|wk|mes|month)
      \bdiari[oa]s? \bdiariamente \bdaily \bsemanal(?:es|mente)? \bweekly \bmensual(?:es)? \bmonthly`) +
    String.raw`\b(?! \d+\b(?! ?[mg]))`,
  "g",
);

export interface Frequency {
  timesADay: number;
  start: number;
  end: number;
  /** Said with a number, as "cada 8 horas" is and "diario" is not. */
  isCounted: boolean;
}

export function unitAt(text: string): { unit: Unit; rest: string } | null {
  const [name = "", ...groups] = UNIT.exec(text) ?? [];
  const unit = UNITS[groups.findIndex(Boolean)];
  return unit ? { unit, rest: text.slice(name.length) } : null;
}

export function frequenciesIn(text: string): Frequency[] {
  return [...text.matchAll(FREQUENCY)].flatMap(({ 0: words, index: start, groups = {} }) => {
    const interval = unitAt(groups.interval ?? "")?.unit;
    const days = groups.every
      ? interval?.kind === "time" && Number(groups.every) * interval.size
      : PERIODS.find(([name]) => name.test(words))?.[1];
    if (!days) return [];
    const timesADay = Number(groups.times ?? 1) / days;
    return { timesADay, start, end: start + words.length, isCounted: /\d/.test(words) };
  });
}

/** The measure that `text` opens with, written as mg/kg/day, mg por kg or mg kg-1. */
export function measureAt(text: string): Measure {
  const first = unitAt(text);
  const measure: Measure = { unit: first?.unit ?? null, per: null, timesADay: null };
  let rest = first?.rest ?? "";
  for (;;) {
    const next = unitAt(rest.replace(PER, "").replace(/^ ?[.·x] ?/, ""));
    if (!next || !(PER.test(rest) || INVERSE.test(next.rest))) return measure;
    if (next.unit.kind === "time") measure.timesADay = 1 / next.unit.size;
    else measure.per = next.unit;
    rest = next.rest.replace(INVERSE, "");
  }
}

/** Every measure that a folded text names, with a number or without. */
export function measuresIn(text: string): Measure[] {
  return Array.from(text.matchAll(UNIT_START), ({ index }) =>
    measureAt(text.slice(index, index + 30)),
  );
}
