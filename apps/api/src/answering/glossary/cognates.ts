import type { Meaning, Standing } from "./subjects";

type Rule = [RegExp, string];

// No given name or surname ends like these: Carolina and Medina must not become drugs.
const DRUG_ENDINGS: Rule[] = [
  [/(mab|nib|coxib|parib|ciclib|zomib|pril|sartan|olol|vir|xaban|gatran|triptan|setron)$/, "$1"],
  [/(lukast|prost|afil|cept|penem|bactam|azepam|azolam|racetam|oxicam|terol|gepant)o?$/, "$1"],
  [/(statin|gliptin|gliflozin|parin|rubicin|platin|fungin|mectin|oxacin|relin|profen)[ao]$/, "$1"],
  [
    /(dipin|azepin|apin|oxetin|tidin|cain|vudin|tabin|azin|amin|idin|orfin|ilin(?<!cilin))[ao]$/,
    "$1e",
  ],
  [/(tid|amid|[ai]zid|semid|sonid|glinid|prid|azon|ason|olon|idon|odon|teron|enon)a$/, "$1e"],
  [/micina$/, "mycin"],
  [/cilina$/, "cillin"],
  [/ciclina$/, "cycline"],
  [/([ao]zol)$/, "$1e"],
  [/(dron|br|sulf|fosf|acet|con|itr)ato$/, "$1ate"],
];
const PROCEDURE_ENDINGS: Rule[] = [
  [/(tom|scop|graf|plast|terap|metr|pex|trips)ias?$/, "$1y"],
  [/(centesis|desis|feresis)$/, "$1"],
];
const PROBLEM_ENDINGS: Rule[] = [
  [/(itis|osis|iasis|lisis|genesis|(?:in|st|rc|gi|br|en|el)oma)$/, "$1"],
  [/(emia|uria|algia|penia|plasia|plejia|fobia|fagia|cardia|nesia|estesia|malacia|ctasia)$/, "$1"],
  [/(pat|trof|megal)ias?$/, "$1y"],
  [/rragia$/, "rrhagia"],
  [/orrea$/, "orrhea"],
];
const LEARNED_ENDINGS: Rule[] = [
  [/cion(?:es)?$/, "tion"],
  [/idad(?:es)?$/, "ity"],
  [/logia$/, "logy"],
  [/(ic|ism)[oa]s?$/, "$1"],
  [/(iv|oid)[oae]s?$/, "$1e"],
  [/(ar|or)i[oa]s?$/, "$1y"],
  [/asas?$/, "ase"],
  [/((?:c|i|n|r|t|id)al|[uo]lar|ble)(?:e?s)?$/, "$1"],
];

/** A learned word's spelling is a guess, so it may order the results but never narrows them. */
const GUESS: Standing = { weight: 0.35 };
const FAMILIES: [Rule[], Standing][] = [
  [DRUG_ENDINGS, { weight: 1, role: "intervention" }],
  [PROCEDURE_ENDINGS, { weight: 0.9, role: "intervention" }],
  [PROBLEM_ENDINGS, { weight: 0.9, role: "problem" }],
  [LEARNED_ENDINGS, GUESS],
];

const GREEK_SPELLINGS: Rule[] = [
  [/hi(?=per|po|dr|ster|al|gr)/, "hy"],
  [/^es(?=[cptf])/, "s"],
  [/^(d|pol|s)i(?=s[^etp]|n[adot]|(?<=poli))/, "$1y"],
  [/^r(?=ino|euma|abdo)/, "rh"],
  [/^neum/, "pneum"],
  [/^taqui/, "tachy"],
  [/^bradi/, "brady"],
  [/inmun/, "immun"],
  [/linf/, "lymph"],
  [/oftalm/, "ophthalm"],
  [/faring/, "pharyng"],
  [/laring/, "laryng"],
  [/fisi/, "physi"],
  [/yeyun/, "jejun"],
  [/quimio/, "chemo"],
  [/cines/, "kines"],
  [/(?<=ne|ce|eso|gra|tro|mor|fos|^s)f|f(?=leb|oto|obia|agia|osf|armac|eres)/g, "ph"],
  [
    /(?<=ar)t(?=r)|(?<=pa)t(?=y|ic)|t(?=erap|romb|orac|erm[io])|(?<=li)t(?=ias|o)|(?<=es)t(?=esi)|(?<=^or)t(?=o)/g,
    "th",
  ],
  [/tiroid/, "thyroid"],
  [
    /(?<=^m|om)i(?=o|el|co)|(?<=c)i(?=st|to)|(?<=^p)i(?=el|o|lor)|(?<=l)i(?=sis$|tic$)|(?<=^cr)i(?=o|pt)/g,
    "y",
  ],
  [/eritr/, "erythr"],
  [/psic/, "psych"],
  [/bron(?:c|qu)/, "bronch"],
  [/traque/, "trache"],
  [/c(?=ondr|ole[cds]|olang|rom[oa]|rono|olin)/, "ch"],
  [/qu(?=erat)/, "k"],
  [/plejia/, "plegia"],
];

const SHORTEST = 8;
/** A gene, a receptor or a trial drug: `cyp2c19`, `il6`, `mva85a`. */
const CODE = /^[a-z]{2,5}\d{1,2}(?:[a-z]\d{0,2})?$/;

/** The English of a term that the glossary lacks, by the regular spelling of its kind. */
export function cognateOf(word: string, mayBeAName: boolean): Meaning | undefined {
  if (CODE.test(word)) return { english: [word], ...GUESS };
  if (word.length < SHORTEST) return undefined;
  for (const [endings, standing] of FAMILIES) {
    const rule = endings.find(([ending]) => ending.test(word));
    if (!rule || (mayBeAName && standing === GUESS)) continue;
    const plain = word.replace(...rule);
    const greek = GREEK_SPELLINGS.reduce((text, spelling) => text.replace(...spelling), plain);
    return { english: [...new Set([greek, plain])], ...standing };
  }
  return undefined;
}
