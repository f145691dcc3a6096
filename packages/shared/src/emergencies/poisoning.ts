export const TOOK =
  "(tom(o|e|ado|aron|amos)|trag(o|ue|ado)|(comi|bebi)(o|do|eron|mos)?|ingiri(o|eron)|ingerido|inhalo|chupo|acab[ao] de (tomar|tragar|comer|beber|ingerir)*)";
export const POISON =
  "(veneno|raticida|racumin|campeon|lejia|cloro|kerosene?|querosene|gasolina|thinner|tiner|acido muriatico|soda caustica|insecticida|pesticida|plaguicida|herbicida|organofosforado*|paraquat|detergente|desinfectante|quitasarro|metanol|alcohol metilico|adulterado|pilas?|bateria|iman(es)?|naftalina|hongos silvestres)";
const TOO_MANY =
  "(([1-9][0-9]{1,2}|[6-9]|muchas|varias|todas (las|mis|sus)|un monton de|demasiadas|bastantes|diez|quince|veinte|treinta) (pastillas|tabletas|pepas|capsulas|comprimidos)|[1-9][0-9] *(ofenos?|ol(es)?|(ep|ol)a[mn](es)?|inas?)|(un|una|todo el|toda la|medio|media) (frasco|blister|caja)|(las|mis) pastillas de (su|mi|la) (abuel|mam|pap)*|[1-9][0-9] (g|gr|gramos) de paracetamol)";
const GIVEN = "(di|dio|dieron|dimos|puse|puso|pusieron|inyect(e|o|aron)|aplique|eche)";
const BY_MISTAKE =
  "(por (error|equivocacion|accidente|descuido)|sin querer|accidentalmente|(pens|crey|crei)* que era|en (vez|lugar) de (agua|gaseosa|su)|(#|dos|tres|cinco|diez) veces (la|su|mas))";
const MOUTHED =
  "(se (ha |han |l[oa]s? )?(comi|bebi|tom|trag|pas|acab)(o|do|ado|eron|aron)|ingiri(o|eron)|ingerido|(ingesta|ingestion)(?= accidental| de ~ hace)|(tom|beb)* una? (sorbo|trago|bocado|tapa)|trag(o|ue)|chup(o|ado|ando)|lami(o|do)|mastic(o|ado|ando)|inhal(o|e|ado|amos)|aspiro|(meti(o|do)|llev(o|ado)) ~ (boca|nariz))";
const MEANT_FOR_IT =
  "(leche|teta|pecho|biberon|papilla|comida|almuerzo|sopa|dedo|chupon|vacuna|presion|temperatura|examen|analisis|prueba|radiografia|ecografia|tomografia|su (dosis|pastilla|jarabe|tratamiento))";

export const POISONED = `${TOOK} ~ ${POISON}|${TOOK} ~ ${TOO_MANY}(?! (al dia|diarias|por dia|cada|al mes))`;

/** No list holds every poison, so whatever was swallowed counts, unless it was meant to be. */
export const SWALLOWED_SOMETHING = [
  `${MOUTHED}(?! ~ ${MEANT_FOR_IT} )`,
  `(${TOOK}|${GIVEN}) ~ ~ ${BY_MISTAKE}|(${BY_MISTAKE}|equivoque|equivoco|confundio?) ~ ~ (${TOOK}|${GIVEN})`,
  "se (me|le) paso la mano|(agarro|abrio|encontro|cogio|jugando con) ~ (pastillas|medicinas|medicamentos|frasco|pastillero|veneno)",
].join("|");
