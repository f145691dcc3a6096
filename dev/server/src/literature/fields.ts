import { QueryError, type Term } from "./boolean-query";
import type { Criterion } from "./catalogue";
import { typesOf, type StoredRecord } from "./record";
import { hasPhrase } from "./text-index";

type Field = (text: string) => Criterion;
type Test = (record: StoredRecord) => boolean;

const isFree: Test = ({ pmcid, source }) => pmcid !== undefined || source === "PPR";
const hasAbstract: Test = ({ abstract }) => abstract.length > 0;

function oneOf(valuesOf: (record: StoredRecord) => (string | undefined)[]): Field {
  return (text) => {
    const wanted = text.toLowerCase();
    return {
      accepts: (record) => valuesOf(record).some((value) => value?.toLowerCase() === wanted),
    };
  };
}

function yesOrNo(test: Test): Field {
  return (text) => ({ accepts: (record) => test(record) === (text.toLowerCase() === "y") });
}

const words: Field = (text) => ({ words: text });
const id = oneOf((record) => [record.id]);
const doi = oneOf((record) => [record.doi]);
const pmcid = oneOf((record) => [record.pmcid]);
const type = oneOf(typesOf);
const mesh = oneOf((record) => record.mesh);
const anywhere: Field = (text) => ({ ...words(text), ...mesh(text) });
const affiliation: Field = (text) => ({
  accepts: (record) => record.affiliation !== undefined && hasPhrase(record.affiliation, text),
});

/** One year, a range in either database's notation, or `last 5 years`. */
const years: Field = (text) => {
  const recent = /last (\d+) years/i.exec(text)?.[1];
  const [from = NaN, to = text.includes("*") ? Infinity : from] = recent
    ? [new Date().getFullYear() - Number(recent), Infinity]
    : (text.match(/\d{4}/g) ?? []).map(Number);
  return { accepts: ({ year }) => year !== undefined && year >= from && year <= to };
};

const PUBMED_SUBSETS = new Map<string, Test>([
  ["hasabstract", hasAbstract],
  ["hasretractionin", ({ notice }) => notice === "retraction"],
  ["hasexpressionofconcernin", ({ notice }) => notice === "concern"],
  ["free full text", isFree],
]);

function subsetOr(otherwise: Field): Field {
  return (text) => {
    const accepts = PUBMED_SUBSETS.get(text.toLowerCase());
    return accepts ? { accepts } : otherwise(text);
  };
}

// The live services overlook what they don't know. Refusing it shows a misspelt field at once.
function refuse(name: string): never {
  throw new QueryError(`The stand-in does not know "${name}"`);
}

function interpreter(fields: Record<string, Field>): (term: Term) => Criterion {
  return ({ field, text }) => fields[field]?.(text) ?? refuse(field);
}

export const interpretPubMedTerm = interpreter({
  "": subsetOr(anywhere),
  tiab: words,
  mh: mesh,
  pt: type,
  dp: years,
  ad: affiliation,
  sb: subsetOr(refuse),
  pmid: id,
  pmcid,
  aid: doi,
});

export const interpretEuropePmcTerm = interpreter({
  "": anywhere,
  title_abs: words,
  kw: mesh,
  pub_type: type,
  pub_year: years,
  aff: affiliation,
  open_access: yesOrNo(isFree),
  has_free_fulltext: yesOrNo(isFree),
  has_abstract: yesOrNo(hasAbstract),
  src: oneOf((record) => [record.source]),
  ext_id: id,
  pmcid,
  doi,
});
