import { anyOf, type Signs } from "./phrases";

const AGGRESSOR =
  "(espos[oa]|marido|pareja|ex|conviviente|enamorad[oa]|novi[oa]|papa|padre|padrastro|mama|madrastra|tio|hermano|vecino|hombre|jefe|profesor|alguien)";
const VICTIM = "(me|nos|l[eoa]s?)";

export const VIOLENCE: Signs = {
  happening: anyOf(
    `${AGGRESSOR} ~ (peg(a|o|ado|ando)|golpe(a|o|ado|ando)|maltrata*|ahorc(o|ar*)|estrangul*|pateo|amenaz(a|o|ado|ando)(?! con [a-z]{3,9}rse)|encerr(o|ada)|viol(a|o|ado)|abus(a|o|ado|ando)|agredio)(?<! se (ha )?[a-z]{4,9})(?! (la|el) (gripe|covid|tos|resfrio))`,
    `${VICTIM} estan? (pegando|golpeando|amenazando|persiguiendo|violando|maltratando)|${VICTIM} (quieren?|intento|amenaz[ao] con) matar*|${AGGRESSOR} ~ (va a matar(me)?|matarme)(?<! se va a matar)|amenaz[ao] de muerte`,
    "violaron|me (violo|han violado|pegaron|golpearon|drogaron|secuestraron)|(fui|sido|acaba de ser) (violad|abusad|agredid)[oa]|acaban? de (violar*|pegarme|golpearme)|abus(o|aron|ando|a) (sexualmente )?de (mi|ella)|(oblig|forz)[ao] a tener (relaciones|sexo)|me tienen? encerrad[oa]|toc(a|o|aron) (sus|mis) partes",
    "apunalaron|acuchillaron|balearon|(me|le) dispararon",
  ),
  named: anyOf(
    "violad[oa]|violacion|(abuso|agresion) sexual|tocamientos|victima de violencia|(golpead|agredid)[oa] por su|sufro (de )?(violencia|maltrato)",
  ),
};
