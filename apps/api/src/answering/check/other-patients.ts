import { foldText } from "@sustento/shared";
import { anyOf } from "./word-list";

const CHILDREN =
  "child pa?ediatric infan neonat newborn adolescen boys girls babies youth school toddler";
const WOMEN = String.raw`wom[ae]n female girls mother maternal pregnan menopaus breast ovar uter cervi
  partum ca?esarean vagin endometri hysterect`;
const MEN = String.raw`\bm[ae]n\b \bmale boys \bsex\b gender prostat erectile`;
const HEART = String.raw`(?:cardi|vascular|coronary|heart|\bc[vh]d?\b)`;
const cancerOf = (site: string): string =>
  `(?:cancer|carcinoma|tumor(?:es)?)_(?:del?_)?(?:${site})`;

/**
 * How a claim names patients or what befell them, and the signs of them in an abstract. Where a group often goes
 * unnamed, as adults do, its absence counts only beside the signs of a rival group.
 */
const PATIENTS: [spanish: string, signs: string, rival?: string][] = [
  [
    "nin[oa]s pediatric[oa]s? lactantes escolares adolescentes",
    String.raw`${CHILDREN} lactat breastf preterm student juvenile under-?(?:5|five)
      \b(?:1?\d[_-]years?|months?)[_-](?:old|of_age) age[ds]?_\D{0,12}1?\d\b`,
  ],
  ["recien_nacidos neonatos", "neonat newborn infan preterm prematur bab(?:y|ies) birth"],
  [
    "gestantes embarazadas",
    String.raw`pregnan gestation matern mother natal partum labou?r\b eclampsia obstetric parturi
      ca?esarean trimester parous gravid`,
  ],
  [
    "ancian[oa]s (?:adultos|personas)_mayores(?!_de)",
    String.raw`elder older geriatr senior nursing_home \b[6-9]\d(?:\.\d)?\+?[_-][y(] \bage\D{0,16}[6-9]\d`,
  ],
  [
    "adult[oa]s",
    String.raw`adult \b(?:wo)?men\b mother parent elder \b(?:1[89]|[2-9]\d)_years`,
    CHILDREN,
  ],
  ["hombres varones", MEN, WOMEN],
  ["mujeres", String.raw`${WOMEN} \bsex\b gender %\)?_(?:were_)?m(?:ale|en)`, MEN],
  [
    String.raw`diabet\w+_(?:mellitus_)?(?:de_)?tipo_1 dm1`,
    String.raw`type[_-]?[1i]\b \bt1d \biddm (?<!non-?)insulin-dependent`,
    String.raw`type[_-]?(?:2|ii)\b t2d niddm`,
  ],
  [
    String.raw`diabet\w+_(?:mellitus_)?(?:de_)?tipo_2 dm2`,
    String.raw`(?:type[_-]?|and_|or_)(?:2|ii)\b t2d niddm non-?insulin`,
    String.raw`type[_-]?[1i]\b t1d gestational_diabetes`,
  ],
  ["diabetes diabetic[oa]s", String.raw`diabet dm\b t[12]d glyca?em a1c`],
  ["tuberculos(?:is|[oa]s?) tbc?", String.raw`tubercul tb\b ltbi`],
  ["vih sida", String.raw`hiv \baids\b immunodeficiency plwh antiretroviral`],
  [
    "(?:mortalidad|muertes?)_cardiovascular(?:es)?",
    String.raw`${HEART}.{0,50}(?:mortality|death) (?:mortality|death|died|fatal).{0,50}${HEART}`,
  ],
  ["dengue", "dengue denv"],
  ["malaria paludismo", "malari plasmodium falciparum vivax"],
  ["covid", "covid sars-cov coronavirus"],
  ["influenza", String.raw`influenza \bflu\b h\dn\d`],
  ["leishmaniasis", "leishman kala-azar"],
  ["hepatitis_b", "hepatitis_b hbv hbsag"],
  ["hepatitis_c", "hepatitis_(?:b_(?:and|or)_)?c hcv"],
  ["asma asmatic[oa]s", "asthma wheez"],
  ["epoc", "copd obstructive emphysema chronic_bronchitis"],
  ["esquizofrenia", "schizo"],
  ["alzheimer", String.raw`alzheimer \bad\b`],
  ["parkinson", String.raw`parkinson \bpd\b`],
  ["migrana", "migrain"],
  ["crohn", "crohn"],
  ["colitis_ulcerosa", String.raw`ulcerative \buc\b`],
  ["artritis_reumatoidea?", String.raw`rheumatoid \bra\b`],
  [cancerOf("mama|mamario"), "breast mamm mastect"],
  [cancerOf("colon|recto|colorrectal"), String.raw`colon rect(?:al|um) \bm?crc`],
  [cancerOf("pulmon|pulmonar"), "lung pulmonary sclc bronch"],
  [cancerOf("prostata"), "prostat"],
  [cancerOf("estomago|gastrico"), "gastric stomach gastrect"],
  [cancerOf("cuello_uterino|cervix|cervical"), "cervi"],
  [cancerOf("ovario"), "ovar"],
  [cancerOf("pancreas"), "pancrea"],
  [cancerOf("endometrio"), "endometri uter"],
  [cancerOf("higado|hepatico|hepatocelular"), "liver hepat hcc"],
  [cancerOf("esofago"), "esophag"],
  [cancerOf("vejiga"), "bladder urothel"],
  [cancerOf("rinon|renal"), "kidney renal rcc"],
  [cancerOf("tiroides"), "thyroid"],
];

const SPECIES = /(?<=\b[A-Z]\. )[a-z]{4,}\b/g;
const GROUPS = PATIENTS.map(([spanish, signs, rival = "."]) => ({
  name: new RegExp(`\\b${anyOf(spanish)}\\b`),
  sign: new RegExp(anyOf(signs), "i"),
  rival: new RegExp(anyOf(rival), "i"),
}));

export function namesOtherPatients(claim: string, sourceTexts: string[]): boolean {
  const folded = foldText(claim);
  const texts = sourceTexts.map(foldText);
  const species = claim.match(SPECIES) ?? [];
  if (species.some((name) => texts.every((text) => !text.includes(name)))) return true;
  return GROUPS.some(
    ({ name, sign, rival }) =>
      name.test(folded) && texts.every((text) => !sign.test(text) && rival.test(text)),
  );
}
