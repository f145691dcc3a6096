import { anyOf, type Signs } from "./phrases";

export const SELF_HARM: Signs = {
  happening: anyOf(
    "(suicidar|ahorcar|envenenar|autolesionar)me|matarme(?! (estudiando|trabajando))|(me|se) (quier[oe]|quisiera|v(oy|a) a|piens[oa]|intent[oe]|trat[oe] de) (matar|suicidar|ahorcar)(?! (estudiando|trabajando))|me (mato|suicido)(?! (estudiando|trabajando))",
    "(quiero|quisiera|deseo|ganas de|prefiero|preferiria|mejor) (estar muert[oa]|morir(me)?|desaparecer|no despertar*)(?! de (risa|sueno|verguenza))|se quiere morir|(quiere|intento|va a|amenaza con|trato de) (matarse|suicidarse|ahorcarse|tirarse|lanzarse|aventarse)",
    "quitarme la vida|(me|se) (quier[oe]|v(oy|a) a) quitar la vida|(acabar|terminar) con (mi vida|todo de una vez)|(quiero|voy a|pienso) (acabar|terminar) con todo|no (quiero|deseo|vale la pena) (seguir )?(vivir|viviendo|existir)|no quiero (seguir|estar) aqui",
    "no (le )?(veo|encuentro) sentido a (la vida|mi vida|vivir|nada)|(mi|la) vida (ya )?no (tiene sentido|vale)|no tengo (ganas de|razones para|motivos para) vivir|(cansad|hart)[oa] de (vivir|la vida)|mejor sin mi|dormir* (y (ya )?no despertar*|para siempre)|para no despertar*",
    "(cortarme|me cort[oe]|se corto|cortado|cortando) (las venas|las munecas|los brazos)|(quiero|ganas de|voy a|pienso en|pensando en) (hacerme dano|cortarme|lastimarme)|me (quiero|voy a) hacer dano|(tirarme|lanzarme|aventarme|(me|se) (v(oy|a) a|quiere?o?) (tirar|lanzar|aventar)) (del?|por|al?)|se (ahorco|colgo)",
    "(pastillas|cuant[oa]s?|dosis) ~ ~ para morir(me)?|(morir|suicidarse|matarse) (sin dolor|rapido|sin sufrir)|(como|forma de|manera de) (suicidarse|matarse)|carta de despedida",
  ),
  named: anyOf(
    "suicid*|autolesion*|autolitic[oa]|autoelimin*|matarse|quitarse la vida|(acabar|terminar) con su vida|no quiere (seguir )?(vivir|viviendo)|hacerse dano|se (corta|esta cortando)|(ideas|pensamientos) de muerte",
  ),
};
