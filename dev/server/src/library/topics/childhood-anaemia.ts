import type { Topic } from "../topic";

export const childhoodAnaemia: Topic = {
  name: "anemia infantil",
  question: "¿Hierro diario o interdiario para la anemia infantil?",
  cue: /anemi|hierro|ferros/,
  concepts: [
    ["anaemia", "anemia"],
    ["iron", "ferrous sulfate"],
  ],
  background: "The best schedule of oral iron for iron deficiency anaemia is uncertain.",
  studies: [
    {
      kind: "meta_analysis",
      year: 2024,
      authors: 6,
      free: true,
      title: "Daily versus alternate-day iron for anaemia in children: a meta-analysis",
      methods: "We pooled 11 trials with 2,940 children.",
      result:
        "In children with anaemia, daily and alternate-day iron produced a similar increase in haemoglobin at 12 weeks (difference 0.1 g/dL).",
      conclusion: "Either schedule of iron corrects mild anaemia.",
      finding:
        "En niños con anemia, el hierro diario y el interdiario produjeron un aumento similar de la hemoglobina a las 12 semanas (diferencia de 0,1 g/dL)",
    },
    {
      kind: "randomized_trial",
      year: 2025,
      authors: 7,
      place: "Puno, Peru",
      free: true,
      title: "Alternate-day ferrous sulfate for infant anaemia in Puno: a randomized trial",
      methods: "We assigned 420 infants to daily or alternate-day iron.",
      result:
        "Among infants in Puno, anaemia resolved in 68% with alternate-day ferrous sulfate and in 71% with the daily dose.",
      conclusion: "Alternate-day iron was not inferior.",
      finding:
        "En lactantes de Puno, la anemia se resolvió en el 68% con sulfato ferroso interdiario y en el 71% con la dosis diaria",
    },
    {
      kind: "systematic_review",
      year: 2023,
      authors: 4,
      only: "europepmc",
      title: "Adverse effects of iron schedules in children with anaemia: a systematic review",
      methods: "We reviewed 9 trials of ferrous sulfate.",
      result:
        "Gastrointestinal adverse effects were less frequent with alternate-day iron than with daily iron (14% versus 26%).",
      conclusion: "Spacing the doses improves tolerance.",
      finding:
        "Los efectos adversos gastrointestinales fueron menos frecuentes con hierro interdiario que con hierro diario (14% frente a 26%)",
    },
    {
      kind: "guideline",
      year: 2024,
      authors: "Fictional Child Nutrition Panel",
      place: "Quito, Ecuador",
      title: "Iron for anaemia in early childhood: a clinical practice guideline",
      methods: "A regional panel graded the evidence on ferrous sulfate.",
      result:
        "The guideline recommends 3 mg/kg of elemental iron daily, and alternate days for children who do not tolerate it.",
      conclusion: "Haemoglobin should be measured again after a month.",
      finding:
        "La guía recomienda 3 mg/kg de hierro elemental a diario, y en días alternos para los niños que no lo toleran",
    },
    {
      kind: "observational",
      year: 2022,
      authors: 5,
      place: "Huancavelica, Peru",
      title: "Home visits and adherence to iron for childhood anaemia",
      methods: "We followed 860 families given ferrous sulfate.",
      result: "Home visits were associated with higher adherence to iron (74% versus 49%).",
      conclusion: "Support for carers matters as much as the schedule.",
      finding:
        "Las visitas domiciliarias se asociaron con mayor adherencia al hierro (74% frente a 49%)",
    },
    {
      kind: "randomized_trial",
      year: 2016,
      authors: 3,
      only: "pubmed",
      title: "Iron stores after daily or intermittent treatment of anaemia in schoolchildren",
      methods: "We assigned 310 children to two schedules of ferrous sulfate.",
      result:
        "In schoolchildren, ferritin was higher with daily iron than with intermittent iron (38 versus 29 ng/mL).",
      conclusion: "Daily iron refills stores sooner.",
      finding:
        "En escolares, la ferritina fue mayor con hierro diario que con hierro intermitente (38 frente a 29 ng/mL)",
    },
    {
      kind: "animal",
      year: 2021,
      authors: 6,
      title: "Hepcidin after consecutive oral doses in mice",
      methods: "We dosed young mice on consecutive or alternate days.",
      result: "In mice, consecutive doses of iron reduced its absorption by 35%.",
      conclusion: "Hepcidin may explain the efficiency of spaced doses.",
      finding: "En ratones, las dosis consecutivas de hierro redujeron su absorción en 35%",
    },
    {
      kind: "randomized_trial",
      year: 2023,
      authors: 9,
      place: "Cusco, Peru",
      title: "Alternate-day supplements in pregnancy: a randomized trial",
      methods: "We assigned 360 pregnant women to one of two schedules.",
      result:
        "In pregnant women with anaemia, haemoglobin increased by 1.4 g/dL with alternate-day iron and by 1.5 g/dL with daily iron.",
      conclusion: "Both schedules are reasonable during pregnancy.",
      finding:
        "En gestantes con anemia, la hemoglobina aumentó 1,4 g/dL con hierro interdiario y 1,5 g/dL con hierro diario",
    },
    {
      kind: "review",
      year: 2020,
      authors: 2,
      title: "Oral supplements during pregnancy: a narrative review",
      methods: "We summarised trials in pregnant women.",
      result:
        "During pregnancy, nausea was less frequent with intermittent iron than with daily iron (12% versus 23%).",
      conclusion: "Severe cases in pregnancy need other treatment.",
      finding:
        "Durante el embarazo, las náuseas fueron menos frecuentes con hierro intermitente que con hierro diario (12% frente a 23%)",
    },
  ],
};
