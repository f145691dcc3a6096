import { stemsOf } from "../glossary/stems";
import { coverage, hasStem, presence, type Concept } from "./concepts";
import { namesOtherPatients } from "./other-patients";
import type { Claim } from "./read-claim";
import type { ReadSource } from "./read-source";
import { anyOf } from "./word-list";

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

function namesDrug(source: ReadSource, drug: Concept): boolean {
  const [name = ""] = drug.english;
  if (SHORT_NAMES[name]?.test(source.text)) return true;
  return drug.wordings
    .flat()
    .some((stem) => stem.length > 2 && !SALTS.includes(stem) && hasStem(source.stems, stem));
}

/** One missing term may be a synonym that the glossary lacks; several are another paper's. */
function isOffTopic({ concepts }: Claim, sources: ReadSource[]): boolean {
  const stems = sources.flatMap((source) => source.stems);
  const topics = concepts.filter(({ weight, isDrug }) => weight >= 0.5 && !isDrug);
  const missing = topics.filter((topic) => presence(topic, stems) === 0);
  return missing.length >= 2 && coverage(topics, stems) <= 0.5;
}

/** Whether the claim names a drug or a group that no cited source does, or is on another topic. */
export function isAboutSomethingElse(claim: Claim, sources: ReadSource[]): boolean {
  const hasOtherDrug = claim.concepts.some(
    (concept) =>
      concept.isDrug &&
      !DRUG_CLASS.test(concept.english[0] ?? "") &&
      !sources.some((source) => namesDrug(source, concept)),
  );
  const texts = sources.map(({ text }) => text);
  return hasOtherDrug || namesOtherPatients(claim.text, texts) || isOffTopic(claim, sources);
}
