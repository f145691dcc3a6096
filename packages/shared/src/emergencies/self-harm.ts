import { anyOf, type Signs } from "./phrases";

const WISH =
  "(quiero|quisiera|dese(o|aria)|ganas|piens[oa]|pens(e|ado|ando|amientos?)|ideas?|plan|planeo|planeando|ojala|decidi*)";
const WEARINESS =
  "(no (tengo ganas|quiero|deseo|puedo|aguanto|soporto|me (interesa|importa|provoca)|hay (razon|motivo)|se para que)|sin ganas|perdi las ganas|canse|cansad[oa]|hart[oa])";

export const SELF_HARM: Signs = {
  happening: anyOf(
    `${WISH} (?!saber )~ (morir(me)?|desaparecer(?= $| del)|no existir|ya no estar)(?! de )`,
    `${WEARINESS} ~ (vivir|viviendo|existir|existiendo|viv[oa])(?! (sin|con|en|tomando) )`,
    "(que|hoy|manana|noche) (se|me) (mata|suicida)(?= $| si| y)",
    "(suicidar|ahorcar|envenenar|autolesionar)me|matarme(?! (estudiando|trabajando))|(me (quiero|quisiera|voy a|pienso|intente|trate de)|se (quiere|quiso|va a|piensa|intento|trato de)) (matar|suicidar|ahorcar)(?! (estudiando|trabajando))|me (mato|suicido)(?! (estudiando|trabajando))",
    "(quiero|quisiera|deseo|desearia|me gustaria|ganas de|prefiero|preferiria|mejor) (estar muert[oa]|morir(me)?|desaparecer|no despertar*)(?! de (risa|sueno|verguenza))|se quiere morir|(quiere|quiso|piensa|intent(o|ado|ando)|va a|amenaza con|trato de|habla de) (matarse|morirse|envenenarse|colgarse|quitarse la vida|suicidarse|ahorcarse|tirarse|lanzarse|aventarse)",
    "quitarme la vida|(tomo|trago|corto|tiro) ~ ~ para (matarse|morirse|suicidarse)|(me|se) (quier[oe]|v(oy|a) a) quitar la vida|(acabar|terminar) con (mi vida|todo de una vez)|(quiero|voy a|pienso) (acabar|terminar) con todo|no (quiero|deseo|vale la pena|tiene (caso|sentido)|puedo) (seguir )?(vivir|viviendo|existir|existiendo|estar viv[oa]|despertar)(?! (sin|con|en|tomando))|para que (seguir )?(vivir|viviendo)|no quiero (seguir|estar) (mas )?(aqui|aca|en este mundo)",
    "no (le )?(veo|encuentro) sentido a (la vida|mi vida|vivir|seguir|nada)|(mi|la) vida (ya )?no (tiene sentido|vale)|no tengo (ganas de|razones para|motivos para) vivir|(cansad|hart)[oa] de (vivir|la vida)|mejor sin mi|dormir* (y (ya )?no despertar*|para siempre)|para no despertar*",
    "(cortarme|me cort[oe]|se corto|cortado|cortando) (las venas|las munecas|los brazos)|(quiero|quisiera|necesito|voy a|volvi a|(ganas|ideas?|pensamientos?|impulsos?|deseos?) de|(pienso|pensando|pensado|pense) en) (hacerme dano|cortarme(?! (el|las) (pelo|cabello|unas))|lastimarme|herirme)|(otra|unica) (salida|solucion) ~ (muerte|morir*|suicidio)|me (quiero|voy a) hacer dano|(tirarme|lanzarme|aventarme|(me|se) (v(oy|a) a|quiere?o?) (tirar|lanzar|aventar)) (del?|por|al?)|se (ahorco|colgo)|(me hice|me hago|se hizo|se hace) cortes",
    "(acabo|termino|acabare|terminare) con (todo|mi vida)|(poner*|pongo) fin a (mi|su) vida|dejar de (existir|vivir)|(irme|me voy|me quiero ir) de este mundo|ojala ~ (muriera|muera|muert[oa]|no despert*)|no (haber|hubiera) nacido|(nadie|importaria) ~ (extranar*|si (me )?(muero|muriera|desaparezco))|soy una carga|(pienso|pensando|pensado) en (morir*|la muerte)",
    "(quiero|voy a|quiere|va a|ganas de) (saltar(?! (la|el|una?) )|tirarme|lanzarme|aventarme|colgarme|dispararme|pegarme un tiro)|(tengo|compre|compro|prepare) ~ (soga|cuerda|veneno|pistola) ~ (list[oa]|hacerlo|decidi*)|(si me tomo|tomarme|me voy a tomar) (todas|todo el frasco|veneno)|ya no (doy|puedo|aguanto|soporto) (mas(?= $)|~ (vida|vivir))",
    "(no (quiero|puedo|aguanto|soporto)|odio|cansad[oa] de|hart[oa] de|renunciar a|escapar de|despedirme de) ~ (esta|mi|la) vida(?! (sedentaria|saludable|sexual|normal))|(forma|manera|metodo)* ~ (de|para) (morir(me|se)?|matarse|suicidarse|quitarse la vida)|no merezco vivir|(deberia|merezco|necesito|decidi|decidido) (morir*|estar muert[oa])|ultimo (dia|mensaje) ~ (adios|perdon*)|adios a todos",
    "(pastillas|cuant[oa]s?|dosis) ~ ~ para morir(me)?|(morir|suicidarse|matarse) (sin dolor|rapido|sin sufrir)|(como|forma de|manera de) (suicidarse|matarse)|(carta|nota|mensaje|audio) de despedida|(mortal|letal|mata)* ~ ~ (para mi(?= $| peso)|peso #)|kill myself|i want to die|end my life",
  ),
  named: anyOf(
    "suicid*|autolesion*|autolitic[oa]|autoelimin*|matarse|quitarse la vida|(acabar|terminar) con su vida|no quiere (seguir )?(vivir|viviendo)|hacerse dano|se (corta|esta cortando)|(ideas|pensamientos) de muerte",
  ),
};
