import { foldText } from "@sustento/shared";
import type { Language } from "./figures/number-words";
import { anyOf } from "./word-list";

/** `some` is an effect whose direction is not said. */
export type Stance = "none" | "some" | "down" | "up" | "better" | "worse";

const words = (patterns: string): RegExp => new RegExp(`\\b${anyOf(patterns)}\\b`);

const CUES: Record<Language, Record<Stance | "doubt", RegExp>> = {
  es: {
    doubt: words(
      `inciert[oa] insuficiente inferioridad no_(?:fue|es|resulto)_inferior no_(?:esta_claro|se_sabe|solo) tendencia`,
    ),
    none: words(`(?:no|tampoco|ni)_(?:se_)?(?:hubo|hay|fue|fueron|es|son|t(?:uvo|iene|uvieron)_(?:un_)?(?:efecto|impacto)|(?!tuv|present|necesit|requir|recib)[a-z]+(?:aron|ieron|ujo|ujeron)|reduce|aument[oa]|mejor[oa]|disminuy[oe]|asoci[oa]|mostro|demostro|observo|hallo|encontro|difirio|cambio|modifico|altero|afecto|acorto|previno|previene|protegio|retraso|elevo|alivio|prolongo|alcanzo|logro|supero)
      no_significativ[oa]s? sin_(?:diferencias?|cambios?|efecto|beneficio|significacion|aumentar|reducir|afectar)
      similar(?:es)? comparables? parecid[oa]s? equivalentes? igual(?:es)? tan_[a-z]+_como ningun[oa]?_(?:efecto|diferencia|beneficio|cambio|de)`),
    down: words(`redu(?:jo|jeron|cen?|ccion|cciones) disminu(?:yo|yeron|yen?|cion) bajaron descen(?:so|dio) acort(?:o|aron|a)
      previno previnieron previenen?
      (?<!al_)menos(?!_del?_\\d) menor(?:es)?(?!_(?:de|a)_\\d) mas_(?:baj|cort)[oa]s?`),
    up: words(`aument(?:o|aron|an?) increment(?:o|aron|an?) elev(?:o|aron|a) subio prolong(?:o|aron)
      (?<!(?:adultos?|personas|depresion|depresivo|cirugia|sangrado|hemorragia|cardiovasculares)_)mayor(?:es)?(?!_(?:de|a)_\\d)
      mas_(?:alt[oa]s?|larg[oa]s?|frecuentes?|comun(?:es)?) (?:hubo|caus[oa]|produjo|provoco|tuvo|tuvieron|presentaron|con|de|a)_mas(?!_de)`),
    better: words(
      "mejor(?:o|aron|an?|ia|es)? superior(?:es)? mas_(?:efica(?:z|ces)|efectiv[oa]s?)",
    ),
    worse: words("empeor(?:o|aron|an?) peor(?:es)?"),
    some: words("significativ(?:[oa]s?|amente) alivi(?:o|aron) se_asoci(?:o|aron)"),
  },
  en: {
    doubt:
      words(`whether uncertain unclear insufficient non-?inferior(?:ity)? not_(?:inferior|only) trend tended than_(?:the_)?(?:anticipated|expected|predicted)
      hypothesi[sz]ed? aim(?:ed|s)? to_(?:determine|assess|evaluate|compare|investigate|examine)`),
    none: words(`(?<!(?:versus|vs\\.?|compared_(?:to|with)|than|or)_(?:the_)?)no
      (?<!(?:who|that|which|those|patients)_(?:[a-z]+_)?)not(?!_(?:included|eligible|enrolled))
      not_(?:show|find|reveal|demonstrate|confirm|differ) neither nor none non-?significant(?:ly)? insignificant similar(?:ly(?!,))? comparable equivalent
      equal(?:ly)? same unchanged unaffected failed_to as_effective without_(?:an?y?_)?(?:significant|[a-z]+ing)`),
    down: words(`reduc(?:e[ds]?|ing|tions?) decreas(?:e[ds]?|ing) lower(?:ed|s|ing)? less(?!_than_[\\d.]) fewer fell
      declin(?:e[ds]?|ing) shorte(?:r|ned|ns) smaller diminished dropped attenuated prevent(?:ed|s)? protective`),
    up: words(`increas(?:e[ds]?|ing) higher greater(?!_than_\\d) more(?!_than_\\d|_effective) rose raised elevat(?:ed|ions?)
      longer larger prolonged excess`),
    better: words("improv(?:e[ds]?|ing|ements?) better superior more_effective"),
    worse: words("worse(?:ned|ning)? poorer deteriorat(?:ed|ion)"),
    some: words("significant(?:ly)? associated effective relieved"),
  },
};
/** A negation that the cues do not know may still undo the words after it. */
const OTHER_DENIAL =
  words(`no(?!,) ni tampoco nunca ningun[oa]? apenas poc[oa] igualmente falta descart[a-z]+
  sin_(?:evidencia|pruebas|que|llegar|alcanzar|una?|mayor|menor|aumento|reduccion|mejoria)`);
const DIRECTIONS = ["down", "up", "better", "worse"] as const;

/** What a clause says happened: no effect, or a change in these directions. Empty when unclear. */
export function stancesOf(clause: string, language: Language): Stance[] {
  const cues = CUES[language];
  const text = foldText(clause.replace(/\bbajó/g, "redujo"));
  if (cues.doubt.test(text)) return [];
  // In "significantly better than those not treated", the negation is not the finding's.
  const denial = cues.none.exec(text);
  if (denial) return /significa/.test(text.slice(0, denial.index)) ? ["some", "none"] : ["none"];
  if (language === "es" && OTHER_DENIAL.test(text)) return [];
  const directions = DIRECTIONS.filter((direction) => cues[direction].test(text));
  return directions.length === 0 && cues.some.test(text) ? ["some"] : directions;
}

const CLAUSE_BREAK: Record<Language, RegExp> = {
  es: /;(?![^()]*\))|,? (?:pero|aunque|salvo|excepto|mientras que) |,? (?=sin \p{L}+r )|, y | y (?=no |a ningun)/u,
  en: /;(?![^()[\]]{0,200}[)\]])|,? (?:but|whereas|while|although|though|despite|except) |,? (?=without |with no |and (?:no|did not|there) )/,
};

export function clausesOf(sentence: string, language: Language): string[] {
  return sentence.split(CLAUSE_BREAK[language]);
}
