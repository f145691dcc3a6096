import type { Meaning } from "./entries";

// Only endings that no given name or surname has: Carolina and Medina must not become drugs.
const ENDINGS: [RegExp, string][] = [
  [/(mab|nib|coxib|parib|ciclib|zomib|pril|sartan|olol|vir|xaban|gatran|triptan|setron)$/, "$1"],
  [/(lukast|prost|afil|cept|penem|bactam|azepam|azolam|racetam|oxicam|terol|gepant|entan)$/, "$1"],
  [/(statin|gliptin|gliflozin|parin|rubicin|platin|fungin|mectin|oxacin|relin|profen)[ao]$/, "$1"],
  [/(dipin|azepin|apin|oxetin|tidin|cain|vudin|tabin|azin|amin|idin|olin|fin)[ao]$/, "$1e"],
  [/(tid|amid|azid|semid|onid|prid|azon|ason|olon|idon|odon|teron|enon)a$/, "$1e"],
  [/micina$/, "mycin"],
  [/cilina$/, "cillin"],
  [/ciclina$/, "cycline"],
  [/([ao]zol)$/, "$1e"],
  [/(dron|brat|sulf|fosf|acet)ato$/, "$1ate"],
  [/(itis|osis|iasis|lisis|centesis|desis|genesis|[^aeiou]oma)$/, "$1"],
  [/(emia|uria|algia|penia|plasia|plejia|fobia|fagia|cardia|nesia|tonia|estesia|malacia)$/, "$1"],
  [/(tom|scop|graf|plast|terap|pat|metr|pex|trof|megal|trips)ias?$/, "$1y"],
  [/rragia$/, "rrhagia"],
  [/orrea$/, "orrhea"],
];

const ROOTS: [RegExp, string][] = [
  [/^hi(?=per|po|dr|ster)/, "hy"],
  [/^es(?=[cptf])/, "s"],
  [/^dis/, "dys"],
  [/^poli/, "poly"],
  [/^cef(?=al|az)/, "ceph"],
  [/^rin/, "rhin"],
  [/inmun/, "immun"],
  [/linf/, "lymph"],
  [/oftalm/, "ophthalm"],
  [/faring/, "pharyng"],
  [/laring/, "laryng"],
  [/fisi/, "physi"],
  [/(?<=ne|ence|eso|gra|tro|mor|fos|^s)f|f(?=leb|oto|obia|agia|osf|osph)/g, "ph"],
  [/(?<=ar)t(?=r)|(?<=pa)t(?=y)|t(?=erap|romb|orac|erm)|(?<=li)t(?=ias|o)|(?<=es)t(?=esia)/g, "th"],
  [/tiroid/, "thyroid"],
  [/(?<=^m|om)i(?=o|el|co)|(?<=c)i(?=st|to)|(?<=^p)i(?=el|o)|(?<=l)i(?=sis$)|(?<=^cr)i(?=o)/g, "y"],
  [/eritr/, "erythr"],
  [/psic/, "psych"],
  [/bron(c|qu)/, "bronch"],
  [/c(?=ondr|ole[cds]|olang)/, "ch"],
  [/qu(?=erat)/, "k"],
  [/plejia/, "plegia"],
];

const SHORTEST = 9;

/** The English of a drug or Greco-Latin term that the glossary lacks, by its regular spelling. */
export function cognateOf(word: string): Meaning | undefined {
  const rule = word.length >= SHORTEST && ENDINGS.find(([ending]) => ending.test(word));
  if (!rule) return undefined;
  const plain = word.replace(...rule);
  const greek = ROOTS.reduce((text, [from, to]) => text.replace(from, to), plain);
  return { english: [...new Set([greek, plain])], weight: 0.9 };
}
