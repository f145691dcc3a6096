import { foldText } from "@sustento/shared";
import { stemsOf } from "../glossary/stems";
import { coverage, hasStem, type Concept } from "./concepts";
import type { Claim } from "./read-claim";
import type { ReadSource } from "./read-source";
import { anyOf } from "./word-list";

/** The stems of international drug names, for those that the glossary lacks. */
const DRUG_NAME = new RegExp(
  `.{3}${anyOf(`mab nib coxib pril sartan olol[oa]? [^ei]vir xaban gatran triptan setron lukast afil
    penem azepam azolam oxicam statina gliptina gliflozina glutida glitazona parina rubicina platino
    oxacin[oa] profeno dipin[oa] oxetina tidina caina micina cilina ciclina azol dronato`)}$`,
);
/** A claim may rightly call its source's drug by its class, which code cannot know. */
const DRUG_CLASS = new RegExp(
  `^anti|${anyOf(`ic oid ant ive tor ssor blocker therapy agent antibody prophylaxis lysis`)}$|` +
    `^${anyOf(`statin insulin heparin penicillin cephalosporin carbapenem beta-lactam macrolide
      fluoroquinolone aminoglycoside tetracycline polymyxin artemisinin thiazide nitrate fibrate
      triptan nsaid ssri benzodiazepine amphetamine sulfonylurea thiazolidinedione glp-1 inotrope
      bisphosphonate estrogen progestin androgen prostaglandin gonadotropin anthracycline vaccine
      vitamin multivitamin immunoglobulin deworming chelation saline dextrose medicinal_plant`)}$`,
);
const SALTS = stemsOf("acid ácido sulfate sulfato sodium oral de of supplementation");
/** What abstracts write without defining it. */
const SHORT_NAMES: Record<string, RegExp | undefined> = {
  aspirin: /\bASA\b/,
  isoniazid: /\b(INH|IPT|\dHP?R?)\b/,
  rifampicin: /\b(RIF|RMP|RR-TB)\b/,
  methotrexate: /\bMTX\b/,
  hydrochlorothiazide: /\bHCTZ?\b/,
  zidovudine: /\b(AZT|ZDV)\b/,
  fluorouracil: /\b5-?FU\b/,
  "magnesium sulfate": /\bMgSO/,
  "trimethoprim-sulfamethoxazole": /\bTMP\b/,
  levodopa: /\bL-dopa\b/i,
  levothyroxine: /thyroxine|\bL-?T4\b/i,
  iron: /\b(Fe|[Ff]err(ous|ic))\b/,
};

const CHILDREN =
  /child|pa?ediatric|infan|neonat|newborn|adolescen|\b(boys|girls|babies|youths?)\b|school|toddler/i;
const WOMEN =
  /\b(wom[ae]n|females?|girls|mothers?|maternal)\b|pregnan|menopaus|breast|ovar|uter|cervi|partum|ca?esarean|vagin|endometri|hysterect/i;
const MEN = /\b(m[ae]n|males?|boys|sex|gender)\b|prostat|erectile/i;

/** A claim's group is another than the source's when the source has no `sign` of it, and a `rival`'s. */
const GROUPS: { name: RegExp; sign: RegExp; rival?: RegExp }[] = [
  {
    name: /\b(nin[oa]s|pediatric[oa]s?|lactantes|escolares|adolescentes)\b/,
    sign: new RegExp(
      `${CHILDREN.source}|lactat|preterm|student|\\b(1?\\d[ -]years?|months?)[ -](old|of age)|aged? \\D{0,12}1?\\d\\b`,
      "i",
    ),
  },
  {
    name: /\b(recien nacidos|neonatos)\b/,
    sign: /neonat|newborn|infan|preterm|prematur|bab(y|ies)|birth/i,
  },
  {
    name: /\b(gestantes|embarazadas)\b/,
    sign: /pregnan|gestation|matern|mother|natal|partum|labou?r\b|eclampsia|obstetric|parturi|ca?esarean|trimester|parous/i,
  },
  {
    name: /\b(ancian[oa]s|(adultos|personas) mayores(?! de))\b/,
    sign: /elder|older|geriatr|senior|nursing home|\b[6-9]\d(\.\d)?\+?[ -](y|\()|\baged?\D{0,15}[6-9]\d/i,
  },
  {
    name: /\badult[oa]s\b/,
    sign: new RegExp(`adult|\\b(wo)?men\\b|mother|parent|elder|\\b(1[89]|[2-9]\\d) years`, "i"),
    rival: CHILDREN,
  },
  { name: /\b(hombres|varones)\b/, sign: MEN, rival: WOMEN },
  {
    name: /\bmujeres\b/,
    sign: new RegExp(`${WOMEN.source}|\\b(sex|gender)|% (were )?m(ale|en)`, "i"),
    rival: MEN,
  },
  {
    name: /\bdiabetes (mellitus )?(de )?tipo 1\b|\bdm1\b/,
    sign: /type[ -]?(1|I)\b|\bT1D|\bIDDM|(?<!non-?)insulin-dependent/i,
    rival: /type[ -]?(2|II)\b|T2D|NIDDM/i,
  },
  {
    name: /\bdiabetes (mellitus )?(de )?tipo 2\b|\bdm2\b/,
    sign: /(type[ -]?|and |or )(2|II)\b|T2D|NIDDM|non-?insulin/i,
    rival: /type[ -]?(1|I)\b|T1D|gestational diabetes/i,
  },
];

function isDrug({ spanish, english: [name = ""], weight }: Concept): boolean {
  return weight === 1
    ? !DRUG_CLASS.test(name)
    : DRUG_NAME.test(foldText(spanish)) && !/s$/.test(spanish);
}

function namesDrug(source: ReadSource, drug: Concept): boolean {
  const [name = ""] = drug.english;
  if (SHORT_NAMES[name]?.test(source.text)) return true;
  return drug.wordings
    .flat()
    .some((stem) => stem.length > 2 && !SALTS.includes(stem) && hasStem(source.stems, stem));
}

/** Whether the claim names a drug or a group that no cited source does, or is on another topic. */
export function isAboutSomethingElse(claim: Claim, sources: ReadSource[]): boolean {
  const hasOtherDrug = claim.concepts.some(
    (concept) => isDrug(concept) && !sources.some((source) => namesDrug(source, concept)),
  );
  const hasOtherGroup = GROUPS.some(
    ({ name, sign, rival }) =>
      name.test(foldText(claim.text)) &&
      sources.every(({ text }) => !sign.test(text) && (rival?.test(text) ?? true)),
  );
  const topics = claim.concepts.filter(({ weight }) => weight >= 0.5);
  const stems = sources.flatMap((source) => source.stems);
  return hasOtherDrug || hasOtherGroup || (topics.length >= 3 && coverage(topics, stems) < 0.25);
}
