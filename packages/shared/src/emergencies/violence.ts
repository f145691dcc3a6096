import { anyOf, type Signs } from "./phrases";

const AGGRESSOR =
  "(espos[oa]|marido|pareja|ex|conviviente|enamorad[oa]|novi[oa]|papas?|padres?|padrastro|mama|madre|madrastra|tio|primo|abuelo|cunado|suegr[oa]|herman[oa]|hij(astr)?[oa]|yerno|cuidadora?|companero|amigo|vecino|hombre|senor|tipo|jefe|profesor|alguien)";
const VICTIM = "(?<! se )(me|nos|l[eoa]s?)";
const IS_OR_WILL =
  "(han?|estan?|quieren?|quiso|acaban? de|volvio a|trato de|intento|van? a|sigue|empezo a|amenaz[ao] con)";
const ASSAULT =
  "((peg|golpe|maltrat|ahorc|estrangul|asfixi|pate|amenaz|encerr|viol|manose|forz|arrastr|cachete|chanc|masacr)(an?|o|aba|ado|ando|ar)|agred(e|io|ido|iendo)|matando|matar|encierra|fuerza a|persigue|persiguiendo|acosa)";
const BLOWS =
  "(dio|dado|tiro|metio|agarro a) ~ (punet*|patadas?|golpes|golpiza|paliza|cachetad*|correazos)|(tiro|avento|empujo|lanzo|estrello) (contra|al (suelo|piso)|por las escaleras)";
const NO_ILLNESS =
  "(?! (la|el|de|una?) (aborto|parto|gripe|covid|tos|resfrio|varicela|infeccion|herpes))";

export const VIOLENCE: Signs = {
  happening: anyOf(
    `${AGGRESSOR} ~ ~ ${VICTIM} (${IS_OR_WILL} )?(${ASSAULT}|${BLOWS})${NO_ILLNESS}`,
    `${AGGRESSOR} (${IS_OR_WILL} )?(${ASSAULT} a|abus(a|o|ado|ando) de (mi|su|ella|el|la nina)|(matar|pegar|golpear|violar|ahorcar|estrangular|asfixiar|quemar|apunalar|atacar|agredir|forzar)(me|la|nos))`,
    `${AGGRESSOR} ~ ~ (me|la) toca(ba)?(?! (el|la|mi|una?|*[aei]r) )`,
    `${AGGRESSOR} ~ (saco|tiene|agarro|(esta|vino|viene|llego) ~ con) una? (cuchillo|machete|pistola|arma)(?! clavad)|${AGGRESSOR} (esta|se puso|llego) ~ violent[oa]`,
    `(me|nos) ${IS_OR_WILL} ${ASSAULT}(?<! (esta matando|va a matar))|estan ${ASSAULT} al?|(me|nos) (pegan|golpean|maltratan|pegaron|golpearon|drogaron|secuestraron)`,
    "violaron|(fui|sido|acaba de ser) (violad|abusad|agredid)[oa]|acaban? de (violar*|pegarme|golpearme)|abus(o|aron|ando|a) (sexualmente )?de (mi|ella)|(oblig|forz)[ao] a tener (relaciones|sexo)|toc(a|o|aron) (sus|mis) partes",
    "(me|la) tienen? encerrad[oa]|amenaz[ao] de muerte|me (quieren?|van a) hacer dano|miedo de que me (mate|pegue)|apunalaron|acuchillaron|balearon|(me|le) dispararon",
  ),
  named: anyOf(
    "violad[oa]|violacion|(abuso|agresion) sexual|tocamientos|victima de violencia|(golpead|agredid)[oa] por su|sufr[oe] (de )?(violencia|maltrato)",
  ),
};
