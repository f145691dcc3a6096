import { anyOf } from "./phrases";

const RELATIVE =
  "(hij|herman|abuel|espos|sobrin|niet|prim|amig|vecin|suegr|cunad|companer|enamorad|novi|nin|chibol|viej|ti|alumn|ahijad)(it)?[oa]s?|beb(es?|a|it[oa]|ecit[oa])|wawa|recien nacid[oa]|mam[ai]*|pap[ai]*|madre|padre|padrastro|marido|mujer|senora|pareja|ex|conviviente|pata|causa|familiar|paciente|nen[ea]|abue|yerno|nuera|hijastr[oa]|madrina|padrino|compadre|comadre|jef[ea]|roommate|inquilin[oa]|pequen*";
const PATIENT =
  "paciente|pcte|pte|px|varon|mujer|hombre|senora?|nin[oa]|lactante|bebe|rn|recien nacido|neonato|gestante|embarazada|puerpera|primigesta|multipara|nulipara|escolar|preescolar|prematuro|masculino|femenina|adulto|diabetic[oa]|cirrotic[oa]|asmatic[oa]|post ?operad[oa]|minero|adolescente|joven|chic[oa]|ancian[oa]|adulto mayor|obrero|agricultor|trabajador|turista|motociclista|persona|menor";

/** The writer, or someone with them. */
export const SOMEONE_CLOSE = anyOf(
  `(mi|mis|nuestr[oa]) (${RELATIVE})`,
  "mi * (se (ha|le|esta|puso)|no (se|puede|quiere)|esta (muy|como|bien|*ndo))",
  "una? (amig|vecin|companer)[oa]|toda (la|mi) familia",
  "(tengo|tenemos)(?! (una duda|una pregunta|que|examen|expo*|clase|un trabajo|miedo de que|curiosidad))",
  "(estoy|toy|estamos)(?! (haciendo (mi|una?)|estudiando|rotando|repasando|buscando|investigando|revisando|preparando|armando|leyendo|escribiendo))",
  "quiero (morir*|matarme|suicidarme)|siento|me (duele|arde|aprieta|falta|tome|he|cai|corte|queme|mordio|pico|dio|sale|esta|llego|llega|traen|trajeron)|se me|no (paro|dejo) de",
);

/** One patient, as a case note or a bystander presents them. */
export const A_CASE = anyOf(
  `(?<=^ )((doc*|dra?|hola|colega) )?(una? |el |la )?(${PATIENT}|(hij|abuel|espos|herman)(it)?[oa])`,
  `(${PATIENT}) (de )?# ?(a|anos|anitos|meses|dias|semanas|sem|ss)`,
  `(llega|llego|ingresa|ingreso|acude|traen|trajeron|hay|encontre|encontramos) ~ (${PATIENT})`,
  "(?<!si )alguien|l[oa] (encontr*|traen|trajeron|sacamos)|se le (hincho|esta|puso|cerro|paro|fue|bajo|subio)|le (pusieron|dieron|inyectaron|dio|cayo)",
);

/** Told of someone who goes unnamed: "se cayó y no se levanta". */
export const BEFALLS = anyOf("(?<=^ )(ya|se|me|le|esta|no|tiene|sigue)|se le|se ha");

export const RIGHT_NOW = anyOf(
  "ahorita|ahora(?! (quiero|dime|busca|necesito) )|en este momento|acaba(n|mos)? de|acabo de|recien(?! nacid)|de (repente|pronto|la nada|un momento a otro)",
  "hace ~ (min|minutos?|horas?|h|rato|ratito)",
  "(que|q) (mas )?(l[eoa] )?(hago|hacemos|ago|doy|damos|pongo|paso ya)|que (puedo|debo) hacer|a donde (l[oa] llevo|voy)",
  "(?<=^ )(urgente|ayuda|emergencia)|(urgente|ayuda|rapido)(?= $)|es urgente|ayuda por ?fa*|necesito ayuda|ayudenme|auxilio|socorro|(puedo|podemos|puede) esperar|(la|lo) (refiero|llevo)",
);

export const STUDY = anyOf(
  "tesis|monografia|examen de|enam|exposicion de|seminario|charla|clase de|curso de|simulacros?|caso clinico|estudios?|articulos?|papers?|literatura|bibliografia|evidencia|ensayos?|meta ?analisis|revision|guias?|consenso",
  "prevalencia|incidencia|epidemiologia|tasas?|frecuencia de|factores|fisiopatologia|mecanismos?|etiologia|definicion|clasificacion|criterios|escalas?|pronostico|predictor*|mortalidad|sobrevida|supervivencia|secuelas",
  "eficacia|efectividad|sensibilidad|especificidad|utilidad|versus|vs|diferencias?|diferencial|asociacion|relacion entre|prevencion|prevenir|tamizaje|reducen?|(causan?|producen?|se asocian?)(?<! (mi|su) causa)|aumentan? el riesgo|riesgo de|primera linea|de eleccion",
  "en (los |las )?(pacientes|adultos|ninos|lactantes|gestantes|adolescentes|mujeres|personas|ancianos|neonatos|estudiantes|pediatria)",
  "(?<=^ )(manejo|tratamiento|abordaje|protocolo|algoritmo|causas|signos|sintomas|complicaciones|indicaciones|que es|que significa|por que|cual(es)? (es|son)(?! (la|el) (forma|manera|metodo))|como se|cuando se)",
);

export const LONG_AGO_OR_SUPPOSED = anyOf(
  "(?<!desde )hace ~ (anos?|mes|meses|semanas)|(ano|mes|semana) pasad[oa]|antecedentes? de|historia de|(en|desde) (el )?(19|20)[0-9]{2}|cuando era|murio de|fallecio|de (nin[oa]|joven)",
  "ya (esta bien|estoy bien|se recupero|paso)|(ahora|actualmente|ya) (esta )?estable|de alta|rehabilitacion",
  `si (alguien|una? (${PATIENT}))`,
  "post (infarto|iam|acv|ictus)|(infarto|iam|acv|ictus) (previo|antiguo)|secuelas?|viene a control|en consultorio|asintomatic[oa]",
  "si alguna? (dia|vez)|en caso de|por si|como (evitar|evito|reconocer|reconozco)",
);

export const CALM_QUESTION = anyOf(
  "sirven?|funcionan?|tratamientos?|recomienda*|recomendable|conviene|es (normal|buen[oa]|segur[oa]|mejor|mal[oa]|eficaz|util)|pued[eo] (tomar|usar|dar*|comer|seguir|hacer ejercicio|recibir|vacunar*)|que (crema|jarabe|dieta|ejercicios?|examenes|vitaminas?)",
);

export const DENIED = anyOf(
  "(sin|niega|no (tiene|tengo|presenta|hay|hubo|tuvo)|ni) (dolor|dificultad|falta|convulsi*|sangrado|hemorragia|perdida|ideacion|ideas|signos de (alarma|shock))",
  "no (me )?quiero (morir*|matar*)",
);
