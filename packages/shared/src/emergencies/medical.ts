import { anyOf, type Signs } from "./phrases";
import { POISONED, SWALLOWED_SOMETHING } from "./poisoning";

export const MEDICAL: Signs = {
  happening: anyOf(
    // Breathing and circulation
    "no (respira|esta respirando)|(no|ni|apenas) (pued[eo]|logra) (ni )?respirar|dej(o|ado|a) de respirar|apenas respira|respira (muy )?(mal|raro|rapido|poco|lento|con dificultad)",
    "(se|me) (est(a|oy) )?(ahog|asfixi|atragant|ator)(a|o|ando)|(ahog|asfixi|atragant|ator)andose|(le|me) (falta (el )?aire|cuesta (mucho )?respirar)|se le hunden? ~ (pecho|costillas)",
    "(esta|puso|pone|poniendo|puesto|labios) (morad|azul)*|(cierra|cerrando|cerro|hinch*) (la )?(garganta|lengua)|(garganta|lengua) ~ (cierra|cerrando|hinchada)",
    "no (tiene|le siento|le encuentro) (el )?pulso|(esta|entro|cayo) en (paro|shock|coma)|se (me |nos )?(muere|esta muriendo)|me estoy muriendo(?! de)|dando un (infarto|ataque|derrame|paro)",
    "(duele|aprieta|oprime) ~ pecho|se agarra el pecho",
    // Consciousness and the brain
    "no (reacciona|despierta|se despierta|responde)(?! (a|al|bien|con|ante|igual|para|por|de|en) )|no responde (a estimulos|al llamado)|no (l[oa] )?(puedo|podemos) despertar*",
    "(esta|sigue|quedo|cayo) (inconsciente|desmayad[oa]|tirad[oa]|tieso)|se (ha )?(desmay|desplom|desvanec)(o|io|ado)|se desvanecio|perdio (el conocimiento|la conciencia)",
    "peor dolor ~ de mi vida",
    "convulsionando|convulsiona|no (para|deja) de (convulsionar|sangrar|botar sangre)|bota* espuma|espuma por la boca|ojos (en blanco|volteados)",
    "(torcio|torcido|chueco|cayo|paralizo) (la |media )(cara|boca)|(cara|boca) (torcid|chuec|caid|desviad)[oa]|no (pued[eo] mover|mueve|siente|siento) ~ (brazo|piernas?|lado|cuerpo)|habla* (enredado|raro|arrastrado|incoherencias)",
    // Bleeding, injury and poison
    "desangra(ndo*)?|sangra(ndo)? (mucho|muchisimo|bastante|demasiado|harto|un monton|a chorros|sin parar)|(vomit|bot|tos|escup|perd)(a|o|e|ando|iendo) (mucha |bastante |harta )?sangre|(sangre|sangrado|hemorragia) (que )?no (para|cede|se detiene)|no (l?e )?(para|puedo parar|puedo detener) (la sangre|el sangrado|la hemorragia)",
    POISONED,
    "(atropellaron|atropello un*|electrocuto|electrocutado|enveneno|intoxico)|(paso|agarro|dio) (la )?corriente|(cayo|caido|cai|caer(se)?) (del?|desde|por|al?) ~ (techo|piso|escaleras?|andamio|moto|arbol|pozo|piscina|rio|metros)",
    "(mordio|mordid[oa]|morder|pico|picad[oa]|picar) ~ (serpiente|vibora|culebra|jergon|shushupe|arana|alacran|escorpion)|(serpiente|vibora|culebra|jergon|arana|alacran) (me|l[eoa]) (mordio|pico)|(quem[oe]|quemado|quemar|cayo|caer|echo) ~ (hirviendo|hervida|aceite|acido|gasolina|fuego)",
    "(esta|estoy) dando a luz|(esta naciendo|ya (viene|sale|nace)) (el|mi) bebe",
    "(cayo|salto|salpico|entro) ~ (lejia|acido|cal|soda caustica|quimico) ~ ojos?|(corto|amputo|volo|arranco) ~ (dedos?|mano|pie) con",
    "(tiene|tengo|con) ~ (cuchillo|fierro|vidrio) (clavado|incrustado)|(ve|sale|salio) el hueso|auxilio|socorro",
    // The commonest calls for help in English
    "(is not|isn t|isnt|stopped) breathing|(can t|cant|cannot) breathe|has no pulse|(just|friend|he|she) collapsed|is (choking|unconscious|unresponsive|seizing|having a (heart attack|stroke|seizure))|won t wake up|overdosed",
  ),
  named: anyOf(
    "dolor ~ (pecho|toracico|precordial)|(opresion|presion|peso) (en el |de )?(pecho|toracica)|infarto|iam|imacest|iamcest|stemi|supradesnivel|elevacion del st|paro|rcp|asistolia|sin pulso|(fibrilacion|taquicardia) ventricular|taponamiento|diseccion",
    "shock|choque|chocad[oa]|hipotens[oa]|hipotension|inestable|sepsis|septic[oa]|anafila*|angioedema|(hinch*) ~ (labios|cara)|(labios|cara) ~ hinchad*|sud(a|o|or|ando) frio",
    "falta de aire|dificultad (para respirar|respiratoria)|disnea (subita|severa|intensa|en reposo)|insuficiencia respiratoria|cianosis|cianotic[oa]|estridor|tiraje|(en|con|hace|hizo) apneas?(?! (del|obstructiva))|crisis (asmatica|de asma|hipertensiva)|ataque (de asma|al corazon)|neumotorax|edema (agudo|pulmonar|cerebral)|espuma rosada|atragantad[oa]|atorad[oa]|ahogad[oa]",
    "(sat|sato2|spo2|satura*|oximetro) (de |en |al |marca )?([4-7][0-9]|8[0-7])|[4-8][0-9]/[1-5][0-9]|pam (de |en )?([3-5][0-9]|6[0-4])|(1[89]|2[0-9])[0-9]/1[0-9]{2}|1[67][0-9]/1[1-9][0-9]|presion ~ 2[0-9]{2}|glasgow (de |en )?([3-9]|1[0-2])|(glucosa|glicemia|glucemia|azucar|hgt) (de |en |a )?([1-4][0-9]|[4-9][0-9]{2})|(potasio|k) (de |en )?[7-9]",
    "inconsciente|desmayad[oa]|coma diabetico|en coma|letargic[oa]|sopor*|estupor*|obnubilad[oa]|(compromiso|trastorno|alteracion|perdida) del? (sensorio|conciencia|conocimiento)|convulsi*|(estatus|status|estado) (epileptico|convulsivo)|acv|ictus|derrame(?! (pleural|articular))|hemiparesia|hemiplejia|afasia|no puede hablar|(sudando|temblando|fiebre|golpe|de repente) ~ (no (me|nos) reconoce|confundid[oa]|desorientad[oa])|cetoacidosis",
    "(fc|pulso|frecuencia cardiaca) (de |en )?([23][0-9]|4[0-5]|1[5-9][0-9]|2[0-9]{2})|miosis|broncorrea|fasciculaciones|anisocoria|pupilas (puntiformes|dilatadas|fijas)|anuria|anuric[oa]|llenado capilar|pulso (debil|filiforme)|motead[oa]|bloqueo ~ completo|torax silente|silba el pecho",
    "(rn|recien nacid[oa]|neonato|beb(es?|a|it[oa]|ecit[oa]) (de|tiene) # (dias|semanas)) ~ ~ (fiebre|febril|3[89](?! (sem|semanas|ss))|hipoterm*|succion (pobre|debil)|no succiona|fri[oa]|no llora)|no (lacta|quiere lactar|mama) ~ (flacid|dormid|fri|decaid)*|flacid[oa]|hipoactiv[oa]|quejido|mollera (hundida|hinchada|abombada)|fontanela abombada|vomita todo",
    "peor dolor|dolor ~ (insoportable|fuertisimo|subito)|(cuello|nuca) (rigid|ties|dur)[oa]|rigidez de nuca|fiebre ~ (manch(it)?as|puntitos|petequias|confundid[oa]|delira*)|manchas moradas|(muy )(dormid|somnolient|decaid|aguad)*|ojos hundidos|perdi(o)? la (vista|vision)|(abdomen|barriga) ~ (tabla|dur[oa])|abdomen agudo|(ectopico|aneurisma|bazo) roto|r(o|up)tura uterina|(ulcera|apendicitis) perforada|peritonitis|torsion testicular|hernia estrangulada",
    "hemorragia|hematemesis|hemoptisis|sangrado (abundante|masivo|activo|profuso)|(mucha|con) sangre ~ (palid|maread)*|vomitos? con sangre|atonia|eclampsia|signos de alarma|dengue ~ (grave|sangra*|dolor abdominal|vomitos persistentes)|sangra* ~ encias",
    "(embaraz*|gestante|puerpera|dio a luz|di a luz) ~ ~ (sangr(a*|o)|lucecitas|luces|escotomas|borros[oa]|no se mueve|la fuente)|no (siento|se mueve) (a )?(mi|el|al) bebe|prolapso de cordon",
    SWALLOWED_SOMETHING,
    "sobredosis|intoxicad[oa]|intoxicacion|envenena*|organofosforado*|ingesta de (caustico*|lejia)|mordedura de (serpiente|arana|jergon)|quemaduras?|gran quemado|politrauma*|atropell*|accidente|herida (de bala|por arma|penetrante|profunda)|fractura expuesta|tec grave|(golpe|golpeo) ~ cabeza ~ ~ (vomit*|dormid*|sueno|sangr*|liquido|rar[oa]|no recuerda|hundid[oa])|golpe de calor|fuga de gas|monoxido",
  ),
};
