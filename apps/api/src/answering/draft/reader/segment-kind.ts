import { foldText } from "@sustento/shared";
import { citedNumbers, withoutMarkers } from "../../check/cited-numbers";
import { anyOf } from "../../check/word-list";
import { BULLET } from "./plain-text";
import type { Segment } from "./sentence-splitter";

const REFERENCES_LABEL = new RegExp(
  `^[# ]*(lista de )?${anyOf("referencias fuentes bibliografia references sources")}` +
    `( ${anyOf("bibliograficas consultadas? citadas? utilizadas? usadas?")})? ?(:|\\.?$)`,
);
const DELIBERATION = new RegExp(
  `^${anyOf("veamos a_ver bien, bueno, vale, ok okay hmm+ primero,_(?:debo|voy|necesito)")}(?![a-z])|` +
    `\\b${anyOf(`el_usuario_(?:pregunta|pide|quiere) me_(?:piden?|preguntan?) debo necesito voy_a
      tengo_que empiezo dejame pensemos revisemos analicemos usare citare revisare respondere
      creo_que`)}\\b`,
);

/** A reference list begins, or the model says that the sources hold no answer. */
export function endsAnswer(text: string): boolean {
  return REFERENCES_LABEL.test(foldText(text)) || /^sin respuesta(:|\.?$)/i.test(text);
}

/** A heading, or an entry of a reference list: nothing on its line is part of the answer. */
export function startsSkippedLine(text: string): boolean {
  return /^(#|\[\d+\]|fuente ?:)/i.test(text);
}

/** Words that only introduce what follows, and signs with no words. */
export function isLabel(segment: Segment, text: string): boolean {
  if (!/\p{L}/u.test(text) || withoutMarkers(text).endsWith(":")) return true;
  if (!segment.startsLine || /[.?!…]/.test(text.slice(-2))) return false;
  const wordCount = withoutMarkers(text).split(" ").length;
  const isBold = /^(\*\*|__)[^*_]+\1$/.test(segment.text.replace(BULLET, "").trim());
  if (citedNumbers(text).length > 0) return isBold && wordCount <= 3;
  return isBold || (wordCount <= 6 && !segment.isLast && !BULLET.test(segment.text));
}

/** The model talking to itself, as it does when its template has opened `<think>` for it. */
export function soundsLikeReasoning(text: string): boolean {
  return DELIBERATION.test(foldText(text));
}
