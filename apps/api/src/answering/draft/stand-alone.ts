import { foldText } from "@sustento/shared";
import { anyOf } from "../check/word-list";

/** Joins two sentences without changing what the second one claims. */
const CONNECTIVE = new RegExp(
  `^(?:${anyOf(`sin_embargo no_obstante asimismo en_cambio por_el_contrario por_otr[oa]_(?:lado|parte)
    por_su_parte aun_así adicionalmente pero y`)},?|${anyOf(`además igualmente en_contraste
    de_hecho a_su_vez con_todo ahora_bien del_mismo_modo de_igual_(?:modo|forma|manera) finalmente
    de_(?:forma|manera)_similar por_último en_concreto en_particular por_ejemplo también
    (?:a_pesar_de|pese_a)_(?:ello|es[ot]o?) al_mismo_tiempo`)},) `,
  "iu",
);
const INNER_CONNECTIVE = new RegExp(
  `^([^,;[]{1,60}), ${anyOf("sin_embargo no_obstante en_cambio por_el_contrario por_su_parte además")},`,
);

const DEMONSTRATIVE = anyOf("este esta estos estas ese esa esos esas dich[oa]s? aquell?[oa]?s?");
/** Points at the sentence before: by a pronoun, as its consequence, or by lacking a subject. */
const DEPENDENT_OPENING = new RegExp(
  `^${anyOf(`esto eso ello ell[oa]s ella sus? tal(?:es)?(?!_vez) lo_(?:anterior|mismo|cual)
    amb[oa]s por_(?:eso|esto|ello|(?:lo_)?tanto|consiguiente|ende) en_consecuencia asi es_decir de_ahi
    como_resultado, tampoco (?:el|la|los|las)_(?:primer|segund|ultim)[oa]s?_(?:no|se|fue|fueron)
    (?:tambien_|no_)?(?:fue(?:ron)?|redujo|redujeron|mostro|demostro|causo|produjo|logro|tuvo|se_asocio)
    tambien_(?:aumento|mejoro|disminuyo|reduce|aumenta|mejora)`)}\\b`,
);
const EARLY_REFERENCE = new RegExp(
  `^(?:\\p{L}+ ){0,3}(?:${DEMONSTRATIVE}|ell[oa]s|mism[oa]s? (?:estudio|ensayo|revisión|metaanálisis|cohorte|autores))[ ,]`,
  "iu",
);

/**
 * A sentence whose predecessor the reader will not see, reworded to stand alone. Null when it
 * cannot: "Este fármaco…" would then be read as being about another drug.
 */
export function standAlone(sentence: string): string | null {
  const rest = sentence.replace(CONNECTIVE, "").replace(INNER_CONNECTIVE, "$1");
  const text = rest.replace(/^tampoco (?=hubo|hay|se (?:observ|hall|encontr))/i, "No ");
  if (DEPENDENT_OPENING.test(foldText(text)) || EARLY_REFERENCE.test(text)) return null;
  const alone = text.replace(/^también /i, "");
  return alone === sentence ? alone : alone.replace(/^\p{Ll}(?!\p{Lu})/u, (a) => a.toUpperCase());
}
