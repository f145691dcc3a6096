import { wordList } from "./word-list";

const SPANISH = wordList(`el la los las un una unos unas de del al en con sin por para que y o se su
  sus es son fue fueron hubo hay más menos pero como entre frente según también tras sobre mayor
  menor este esta lo ni muy`);
const FOREIGN = wordList(`the of and with without was were is are be been in on to for from by that
  this these than not did does do have had it its or at as an there between but may can which more
  less lower higher risk patients study yes
  não com em uma foi foram os da das ao mais um
  les des est avec une dans pas chez il di che della non und der die mit`);
const SPANISH_SPELLING = /[áéíóúñ]|(dad|aron|ieron|ado|ada|ido|ida|ina|mente)$/;
const FOREIGN_SPELLING = /[ãõç]|^.{3,}(tions?|ity|ly|ness|ive|ous|[^r]ed|iu)$/;
const OTHER_SCRIPT = /(?![\p{sc=Latin}\p{sc=Greek}\p{sc=Common}])\p{L}/u;

/** Spanish may quote an English name or two, so the commoner language decides. */
export function isSpanish(sentence: string): boolean {
  if (OTHER_SCRIPT.test(sentence)) return false;
  const words = sentence.toLowerCase().match(/\p{L}+/gu) ?? [];
  const spanish = words.filter((word) => SPANISH.has(word) || SPANISH_SPELLING.test(word));
  const foreign = words.filter((word) => FOREIGN.has(word) || FOREIGN_SPELLING.test(word));
  return foreign.length === 0 || spanish.length > foreign.length;
}
