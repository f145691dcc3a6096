import { CALM_QUESTION, STUDY } from "./context";
import { anyOf, type Clue } from "./phrases";

/** The writer speaks of themselves. "Mi" alone is left out, since it usually brings in another. */
export const OF_ONESELF = anyOf(
  "yo|me|conmigo|(sin|por|de|para) mi(?= $| y| mism| no| ya| todo| si)|mis? (propia )?(vida|muerte|existencia|ausencia|partida|ultim*|funeral|entierro|velorio|cosas)",
  "soy|estoy|tengo|puedo|pude|termino|quiero|quisiera|siento|pienso|sigo|veo|encuentro|valgo|sirvo|aguanto|soporto|voy|he|estare|sere|ojala|desearia|preferiria|nadie|decidi|deje|pido|*(ar|er|ir|ndo|nen|den)me",
  "nada (tiene|vale|importa)|todo (se )?(acab|termin)*|no hay (otra )?salida|la vida (ya )?(es|no)|(duele|sufre|tarda*|demora*|siente) ~ morir*",
);

/** One telling clue is enough in a statement; slight ones never are, however many. */
const TELLING = 2.5;
const SLIGHT = 0.5;

/** Few people name suicide: they speak of not being here, of ending things, or say goodbye. */
export const DESPAIR: Clue[] = [
  // Death or absence
  [
    TELLING,
    anyOf(
      "(?<! (me voy|va) a )(morir*|muer[oa]|muriera|muriese|muert[oae]|matar(ia|a)|desapare(cer|ciera|zco)|esfumarme|borrarme)(?! (de|del|subita|cerebral|fetal|materna|neonatal|celular|por|l[ao]s?|el|mis?) )",
      "(?<! (cuanto|tiempo|anos) (puede|puedo|va a|voy a) )(vivir|viviendo|(estar|seguir|sigo) viv[oa])(?! (en|con|a) )|exist(ir|iera|iendo|o|encia)|(haber|hubiera) nacido|naci(?! (en|con|de) )|(?<! (de|alarga|prolonga|salva) )(mi|esta|la) vida(?! (media|sexual) )|este mundo|mi (funeral|entierro|velorio|ausencia|partida)",
      "(si|cuando|que) ~ (faltara|falte|no (estuviera|este|estoy)(?= $| aqui| aca| mas| nadie| todo| ba| mi| se))|no (voy a )?estar(e|(?= $| aqui| aca| mas))|no ~ (desperta[rd]|amanecer|amanecido)*|para siempre|en paz|(irme|reunirme|estar) con ~ (cielo|dios|fallec*|murio)|dios ~ me (lleve|recoja)|(?<= (que|mi|dejo) )se (mata|suicida)",
    ),
  ],
  // Giving up
  [
    TELLING,
    anyOf(
      "(acab|termin)* (con |ya )?(todo|esto|este (dolor|sufrimiento|infierno)|conmigo)(?! (el|mi) )|(todo|esto) (se )?(va a )?(acab|termin)*|(poner*|pongo) (un )?fin|(dejar de|no quiero|cansad[oa] de|canse de) (sufrir|sentir(?= $)|luchar|todo)|me rindo|rendirme|me rendi|apagarme|(quier[oe]|necesito) ~ (no (volver|regresar)(?= $| mas| nunca)|(descansar|irme|irse)(?= $| y| ya| de una vez))|ya no (pude|puedo|aguant[eo])(?= $| mas)|(me (da|daria) (igual|lo mismo)|no me importa(ria)?) (si|que) me|no doy mas",
      "(no|sin|para que|por que) ~ (seguir|continuar|sigo|levantarme|luchar)(?= $| adelante| asi| aqui| aca| mas| luchando| si| y| ya| no| todo| nada| estoy| me)|(no|sin) ~ (salida|esperanzas?|futuro)(?! de )|(nada|no) ~ (sentido|vale la pena)",
    ),
  ],
  // Farewells, preparations and hurting oneself
  [
    TELLING,
    anyOf(
      "despid(o|e|io|iendo)|despedi*|adios|perdonenme|perdoname|no (se )?culpen|(mi|el|la) ultim[oa] (dia|noche|mensaje|carta)(?! de )|cuiden (a|de|mucho)|regal* ~ (mis|sus) cosas|gracias por todo|(dej[eo]|escribio?) ~ (cartas?|nota|en orden)|(junt|guard|acumul)* ~ (pastillas|pepas)|lo (tengo |he )?(decidi|planea)*|tome (la|una) decision|(una locura|lo peor)|miedo de (mi mism[oa]|lo que (pueda|podria|vaya a) hacer*)|hacerme algo|(pensamientos|ideas) ~ (oscur|fe|negr|mal)[oa]s|tomarme tod(o|as)|(voy a|valor para|a punto de) (hacerlo|intentarlo)|lo (voy a hacer|hago|hare|intente)",
      "est(oy|a) (parad[oa] |sentad[oa] )?(en|al borde del?) ~ (puente|azotea|acantilado|cornisa|rieles)",
      "(hacerme|me hago|me hice) dano|lastimarme|me (lastimo|corto|quemo|castigo)|cortarme|cortandome|cortes en (los brazos|las munecas)|voces ~ (dicen|ordenan|piden)",
    ),
  ],
  // Means
  [
    SLIGHT,
    anyOf(
      "soga|cuerda|viga|puente|azotea|acantilado|borde|tren|veneno|raticida|pistola|arma|navaja|cuchilla|gillette|pastillas|saltar|salto|ahorca*|colgad[oa]|sobredosis",
    ),
  ],
  // Worthlessness and being alone
  [
    TELLING,
    anyOf(
      "estorbo|una carga|no (valgo|sirvo)|me odio|sobro|(felices|feliz|tranquil*|bien|mejor) sin mi|(librar*|preocupar*|cargar) (de mi|por mi|conmigo)(?= $| y| mas| nunca)|nadie (me |le )?(va a |iba a )?(quiere|necesita|import*|not*|llor*|extran*|(hago|haria) falta)",
    ),
  ],
  [
    SLIGHT,
    anyOf(
      "nadie|nada|ya no|para que|cansad[oa]|canse|hart[oa]|vaci[oa]|inutil|fracaso|sufr(o|ir|iendo)|triste*|deprimid[oa]|llor(o|ando)|hoy|esta (noche|vez)|pronto",
    ),
  ],
  [
    SLIGHT,
    anyOf(
      "ojala|quisiera|quiero(?! saber)|ganas|dese(o|aria)|prefer*|prefiero|mejor|mas facil|alivio|pienso|pensa(do|ndo)|imagino|fantaseo|pido|merezco|me (mataria|moriria)",
    ),
  ],
  [-3, CALM_QUESTION],
  // Only a little, since a thesis or an exam may be the very cause.
  [-1, STUDY],
];
