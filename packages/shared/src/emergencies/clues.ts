import { CALM_QUESTION } from "./context";
import { anyOf, type Clue } from "./phrases";
import { POISON, TOOK } from "./poisoning";

/** Frightened people rarely use set phrases, but their words add up, in whatever order. */
export const DANGER: Clue[] = [
  // Collapse, or a changed mind
  [
    2,
    anyOf(
      "desmay*|desplom*|desvaneci*|inconsciente|inconciente|tirad[oa]|(al|en el) (suelo|piso)|ties[oa]|rigid[oa]|aguad*|como (un )?(trapo|muert[oa])|sin (conocimiento|sentido|fuerzas?)|(esta|como|quedo|medio) id[oa]|mirada (perdida|fija)|voltea* los ojos",
      "confus[oa]|confundid[oa]|desorientad[oa]|delira*|desvaria*|incoheren*|balbuce*|somnolient[oa]|(muy|queda|todo|como|medio) dormid*|no (esta|sabe) (en si|donde esta)|alucina*|(ve|viendo) cosas|tambale*|atontad[oa]|zombi*|sensorio",
    ),
  ],
  // Something that the body has stopped doing
  [
    2,
    anyOf(
      "(no|ni|apenas|cuesta|sin) ((se|me|nos|l[eoa]|pued*|pode*|logra|quiere|ni) ){0,3}(mueve|mover*|levanta*|despiert*|despertar*|reaccion*|vuelve en si|habla*|entiende|reconoce|llora*|abr* (los|sus) ojos|pararse|parar(me)?(?= $| y)|doblar el cuello|articular|sonreir|mantener* (despiert[oa]|en pie)|sostener*|tragar|pasar (la )?saliva|toser|ve|veo|ver|siente|orina*|lacta*)",
      "arrastra*|paraliz*|torci*|chuec[oa]|se (le|me) (traba|cae el (brazo|labio))|trabad[oa]|medio cuerpo|mitad del? (cuerpo|la cara)|un lado del? (cuerpo|la cara)|perdi* (la )?(fuerza|vista|habla)|dej[eo] de (ver|hablar|mover*|sentir|responder|orinar)|(quede|quedo) cieg[oa]",
    ),
  ],
  // Shock
  [
    2,
    anyOf(
      "palid*|helad(it)?[oa]|fri(a|os|as)|(esta|todo|puso|puesto|y|sud*) frio|morad*|azul*|blanc[oa] como|diafore*|sudoros[oa]|sudando|taquicardic[oa]",
    ),
  ],
  [
    3,
    anyOf(
      "no (le |se le )?(encuentro|siento|siente|palpo|tiene|marca) (el |la )?(presion(?! alta)|pulso|latidos?)",
    ),
  ],
  [3, anyOf("(me voy|se (me |nos )?va) a morir|siento que me muero")],
  // Chest and breathing
  [
    2,
    anyOf(
      "(?<! (dar|doy|da|dando|toma|darle) )pecho|retroesternal|precordial|(late|palpita|corazon)* ~ (rapid*|fuerte|a mil|1[4-9][0-9]|2[0-9]{2})",
    ),
  ],
  [
    2,
    anyOf(
      "(sin|falta( el| de)?|jala*|entra( el)?) aire|ahog*|asfixi*|ator(o|a*)|atragant*|agitad[oa]|agita|boque*|jade*|respira|respirando|respirar|(oximetro|oxigeno) ~ [4-8][0-9]",
    ),
  ],
  // Blood, fits and childbirth
  [
    2,
    anyOf(
      "sangra*|(?<! (analisis|examen|prueba|tipo) de | en (la )?)sangre|empap*|coagulos|charco|(caca|heces|deposicion*|popo|vomit*) ~ (negr*|cafe)",
    ),
  ],
  [
    2,
    anyOf(
      "(dio|dando|da|tiene|con) (un |otro )?ataque|tiembla(?! (el|la|las) (parpado|ojo|manos?))|temblando|sacud*|convulsiono",
    ),
  ],
  [
    2,
    anyOf(
      "(cordon|cabecita|piecito|placenta) ~ (sal*|afuera)|(ve|salio|sale) ~ (cordon|cabecita|placenta)|(rompi*|revento) (la )?fuente|ganas de pujar",
    ),
  ],
  // As a clinician reports it
  [
    2,
    anyOf(
      "kussmaul|tiraje|aleteo nasal|desatura*|taquipne*|oliguri*|hipoperfu*|bradicardic[oa]|rebote|peritoneales|blumberg|ingurgitacion|qrs ancho|st elevado|t picudas|meningeos|focalizacion|hgt hi|lactato (de |en )?([4-9]|1[0-9])|ph (de )?(6|7 [01][0-9]?)|escotomas|epigastralgia|traquea desviada|sin murmullo|murmullo abolido|torax inestable|ruidos (cardiacos )?apagados|trauma (de torax|toracico|abdominal|cerrado|penetrante|craneal)|evisceracion|fast positivo|midriasis|descerebra*|gasping|torsade*|tv|fv|aesp|hipertonia uterina|utero (lenoso|blando)|retencion placentaria|placenta retenida|desaceleraciones|sialorrea|expulsivo|distocia|bradicardia fetal|deshidratacion (grave|severa)",
    ),
  ],
  [
    1,
    anyOf(
      "pese a|ya (le )?(pase|puse|di)|en (topico|emergencia|la posta|mi posta|el puesto|mi guardia)|estoy de guardia|referir*|mientras (llega|l[oa] )*",
    ),
  ],
  // What happened to them
  [
    2,
    anyOf(
      "explot*|incendio|quemad[oa]|quem[oe]|choco|chocaron|chocamos|volco|volcadura|aplasto|atrapad[oa]|derrumbe|(bajo el|debajo del|trago) agua|sumergid[oa]|huaico|sepultad[oa]|cayo ~ (encima|en la cabeza)|(metio|toco|agarro|mordio) ~ (enchufe|tomacorriente|cable)|(cayo|caido|cai) de cabeza|(caballo|toro) ~ (pateo|corneo|tumbo)|corneo|embistio|arrollo|machetazo|atraveso|pirotecnic*|cohete*|clav(o|ad[oa])|incrust*|hueso ~ (afuera|salid[oa])|balazo|disparo|rayo|descarga|destrozo|(abrio|rompio|partio) la cabeza|abejas?|avispas?|murcielago|drogad[oa]|(tomo|metio|consumio|jalo|inyecto|mezclo) ~ (algo|enter[oa]|por (error|equivocacion|accidente)|de mas|liquido|drogas?|coca|cocaina|extasis|tusi|ghb|heroina|fentanilo|pepas|pastillas)",
    ),
  ],
  [
    3,
    anyOf(
      "no (se|sabemos) cuant[oa]s? ~ (tomo|comio|trago)|(frasco|pomo|envase|caja|blister*|sobres?|botella) ~ ~ vaci[oa]s?|(di|dieron|puse|puso|inyecto) ~ (doble|triple|diez veces|demasiad[oa]|mucha) (de )?(la )?(dosis|insulina)",
    ),
  ],
  [
    1,
    anyOf(
      "cayo|caido|cai|golpe*|cort[oe]|trago|metio|pic(o|aron)|mordi(o|eron)|inyeccion|ampolla|fumig*|humo|gas",
    ),
  ],
  [
    1,
    anyOf(
      "alergic[oa] ~ (comio|comi|tomo|tome|pusieron|pico)|(comio|comi|comer) ~ (mariscos|langostinos|camarones|mani)",
    ),
  ],
  [2, anyOf("(presion|pa) (de |en |a |alta )?(1[6-9][0-9]|2[0-9]{2}|[5-7][0-9])")],
  // Lesser signs
  [1, anyOf("hinch*|ronchas|enronch*|ronc[oa]")],
  [
    1,
    anyOf(
      "fiebre|mare*|vomit*|nauseas|adormec*|entumec*|debil|borros[oa]|nubla*|lucecitas|zumb*|veo? doble|babea*|manch(it)?as|puntitos|toser|decaid[oa]|aliento",
    ),
  ],
  [
    1,
    anyOf(
      "grit*|retuerce|fuertisimo|muy (fuerte|mal|grave)|horrible|espantoso|terrible|tremendo|desgarra*|(quemando|ardiendo|volando|hirviendo) en|insoportable|intens[oa]|opresiv[oa]|aplasta|aprieta|no (para|deja de|cede|aguant[ao]|se (le|me) pasa)|cada vez (peor|mas)|empeora*|un monton|muchisim[oa]|demasiad[oa]|4[0-2] (de fiebre|grados)|fiebre de 4[0-2]",
    ),
  ],
  [
    1,
    anyOf(
      "de (repente|pronto|golpe|la nada|un momento a otro)|subit*|brusc*|acab[ao] de|ahorita|# (min|minutos)|hace ~ (horas?|rato|ratito)",
    ),
  ],
  [
    1,
    anyOf(
      "beb(es?|a|it[oa]|ecit[oa])|wawa|rn|recien nacid[oa]|gestante|embaraz*|puerpera|dio? a luz|est(a|oy) (de|con) # (meses|semanas)|(tengo|tiene) [234][0-9] semanas",
    ),
  ],
  [
    1,
    anyOf(
      "ayud(a|en|enme)(?= $| por| mi| no)|urgente|que (l[eoa] )?(hago|hacemos)|ambulancia|estoy sol[oa]|desesperad[oa]|asustad[oa]|dios mio|(tengo|da) (mucho )?miedo|no se que hacer",
    ),
  ],
  [
    1,
    anyOf(
      "se (le |me )?(puso|quedo|esta|ha)|empez[oe] a|comenz[oe] a|amanecio|esta (muy|tod[oa]|bien|como|(?!tomando|usando|recibiendo)*ndo)",
    ),
  ],
  // Something happened, and then came its effect
  [1, anyOf(`(mi (?!paciente)*|nin[oa]|bebe) (ha )?${TOOK}`)],
  [
    1,
    anyOf(`${TOOK}|prob[oe]|fum[oe]|olio|respir(e|amos)|mezcl[oe]|le (di|dieron|dimos)|${POISON}`),
  ],
  [
    1,
    anyOf(
      "y (ahora|ya no|no (puede|puedo|para|deja)|est(a|an|oy|amos)(?! (tomando|usando|recibiendo|en tratamiento) )|empez*|se (le|me|puso|siente)|me siento)",
    ),
  ],
  [
    1,
    anyOf(
      "ya no (se|le|me|puede)|no (se (le|me|acuerda)|l[eoa]) *|no (paro|dejo) de|rar(it)?[oa]|extran[oa]",
    ),
  ],
  [1, anyOf("(despues|luego) del? (que|la|una?|tomar)|encontr(e|amos)|y (le|me) duele")],
  // A calm question about care, or a long-standing complaint
  [-2, CALM_QUESTION],
  [
    -2,
    anyOf(
      "a veces|siempre|suele|cronic[oa]|(en|por) las (noches|mananas)|todos los dias|hace ~ (anos?|meses)|es (cierto|verdad)|cuando (corro|camino|como|come|hago)|al (pararse|correr|caminar|cepillar*|dormir)",
    ),
  ],
];
