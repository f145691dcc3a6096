import type { Span } from "./span";

const { raw } = String;

const NUMBER_SIGN = raw`(?:[ .:#=°º-]|n(?:ro|umero|um|o)?\b|es\b){0,8}`;
const DOCUMENT = raw`d\.?n\.?i|documento(?: de identidad)?|c\.?e|carnet?(?: de extranjeria)?|pasaporte|ptp|cpp|ruc|cui|cnv|cmp|sis|autogenerado|poliza|afiliad[oa]|asegurad[oa]|codigo|cel(?:ular)?|tel(?:efono|f)?|tlf|fono|whats?app?|wsp`;
const RECORD = raw`n?h\.? ?cl?|historia(?: clinica)?|expediente|ficha|registro`;
const PLACE = raw`cama|camilla|cuna|habitacion|box`;
const UNIT = raw`(?:u|ui|iu|unidades|ufc|copias|cel\w*|plaquetas|leucocitos|hematies|[mnpu]?g|mcg|ml|mm|cm|grados|casos|personas|habitantes|pacientes|soles|anos|meses|semanas|dias|horas|veces)\b|[/%°]|x ?mm`;
const NO_UNIT = raw`(?!\w|[.,]\d| ?(?:${UNIT}))`;
const MONTH = raw`(?:ene|feb|mar|abr|may|jun|jul|ago|sep|set|oct|nov|dic)[a-z]{0,7}`;
const STREET = raw`av(?:enida|da)?|jr|jiron|calle|pasaje|ps?je|prolongacion|malecon|carretera`;
const ESTATE = raw`urb|urbanizacion|aa\.? ?hh|asentamiento humano|caserio`;
const PLACE_WORD = raw`(?!(?:con|y|que|tiene|presenta|por|para|en|sin|desde|hace)\b)[a-z0-9]{1,20}\b`;

// Each pattern is a label, which stays, and then the detail. All repeats are bounded.
const DETAILS = [
  raw`(\b)[\w.+-]{1,64}@[\w-]{1,63}(?:\.[\w-]{1,63}){0,5}`,
  raw`(\b(?:${DOCUMENT})${NUMBER_SIGN})[a-z]{0,3}\d(?:[ .-]?\d){4,10}(?:[a-z]\w{0,10})?${NO_UNIT}`,
  raw`(\b(?:${RECORD})${NUMBER_SIGN})(?:[a-z]{1,3}-?)?\d{2,12}(?:[-/.]\w{1,10}){0,3}${NO_UNIT}`,
  raw`(\b(?:${PLACE})${NUMBER_SIGN})(?:[a-z]-?)?\d{1,4}(?:-?[a-z]|-\d{1,3})?${NO_UNIT}`,
  raw`()\+ ?\d{2}(?:[ ()-]{0,2}\d){7,11}`,
  raw`(\b)9\d\d(?:[ .-]\d{3}[ .-]?\d{3}|(?:[ -]\d\d){3})${NO_UNIT}`,
  raw`()(?:\(0?\d\d?\) ?|\b0\d\d?[ -])\d{3}[ -]?\d{3,4}\b`,
  raw`(\b)(?:\d\d?[/.-][01]?\d[/.-](?:19|20)\d\d|(?:19|20)\d\d-\d\d-\d\d)\b`,
  raw`(\b(?:nacid[oa]|nacio|naci|nacimiento|f\.? ?n(?:ac)?)(?:[ .:]|el\b|es\b){1,6})(?:\d\d?[/.-]\d\d?[/.-]\d{2,4}|\d\d?(?: de |[ /-])${MONTH}(?:(?: del? |[ /-])\d{2,4})?)`,
  raw`(\b(?:${STREET})\b\.? ?)(?:${PLACE_WORD}\.? ){1,5}${NUMBER_SIGN}\d{2,5}${NO_UNIT}`,
  raw`(\b(?:(?:${ESTATE}|avenida|jiron|ps?je)\b\.?|jr\.) ?)${PLACE_WORD}(?: ${PLACE_WORD}){0,3}`,
  raw`(\b(?:mza?|manzana)\.? )\w{1,3},? (?:lote|lte?)\.? ?\d{1,3}`,
  raw`(\b(?:dpto|depto|mza?)\.? )[a-z]?\d{0,4}\b`,
  raw`(\b(?:(?:direccion|domicilio) ?: ?|domiciliad[oa] en ))${PLACE_WORD}(?:\.? ${PLACE_WORD}){0,7}`,
].map((pattern) => new RegExp(pattern, "g"));

// Counts this long are round or carry a unit; anything else may be a document or a phone.
const BARE_NUMBER = new RegExp(raw`(\b)(?:\d{7,20}|\d\d[ .]\d{3}[ .]\d{3})(?<!000)${NO_UNIT}`, "g");

const HARMLESS = new RegExp(
  [
    raw`\bpmids?${NUMBER_SIGN}\d{1,9}(?:(?:, ?| y )\d{1,9}){0,20}`,
    raw`\b10\.\d{4,9}/\S{1,100}`,
    raw`\b(?:ncbi\.nlm\.nih\.gov|europepmc\.org)/\S{1,100}`,
    raw`\b(?:carga viral|plaquetas|hematies|recuento)(?: de| en|:)? \d{1,9}`,
    raw`\b\d[.,]\d{4,20}`,
    raw`\b(?:bloqueo|nodo|fistula|canal|conduccion|malformacion|disociacion) av\b`,
    raw`\b(?:situacion de|en la) calle(?= (?:de|con|y)\b)`,
  ].join("|"),
  "g",
);

/** Numbers, e-mails, dates and addresses in folded text. */
export function findDetails(folded: string): Span[] {
  const text = folded.replace(HARMLESS, (match) => "~".repeat(match.length));
  return [...DETAILS, BARE_NUMBER]
    .flatMap((pattern) => Array.from(text.matchAll(pattern)))
    .map(({ index, 0: whole, 1: label = "" }) => ({
      start: index + label.length,
      end: index + whole.length,
    }))
    .filter(({ start, end }) => end > start);
}
