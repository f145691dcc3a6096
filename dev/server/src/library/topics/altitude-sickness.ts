import type { Topic } from "../topic";

export const altitudeSickness: Topic = {
  name: "soroche",
  question: "¿La acetazolamida previene el soroche?",
  cue: /soroche|mal de (altura|montana)|acetazolamida/,
  concepts: [["acute mountain sickness", "altitude sickness"], ["acetazolamide"]],
  background:
    "Travellers to the highlands take acetazolamide and other remedies against acute mountain sickness.",
  studies: [
    {
      kind: "meta_analysis",
      year: 2023,
      authors: 4,
      free: true,
      title: "Acetazolamide to prevent acute mountain sickness: a meta-analysis",
      methods: "We pooled 21 trials with 2,700 travellers.",
      result:
        "Acetazolamide reduced the incidence of acute mountain sickness compared with placebo (RR 0.52, 95% CI 0.44-0.61).",
      conclusion: "Prophylaxis roughly halves the risk.",
      finding:
        "La acetazolamida redujo la incidencia de mal agudo de montaña frente a placebo (RR 0,52; IC 95%: 0,44-0,61)",
    },
    {
      kind: "randomized_trial",
      year: 2024,
      authors: 7,
      place: "Cusco, Peru",
      free: true,
      title: "Acetazolamide for travellers who fly to Cusco: a randomized trial",
      methods: "We assigned 380 adults the day before their flight.",
      result:
        "Among travellers to Cusco, acute mountain sickness occurred in 19% with acetazolamide and in 41% with placebo.",
      conclusion: "Prophylaxis works after an abrupt ascent.",
      finding:
        "En viajeros a Cusco, el mal agudo de montaña ocurrió en el 19% con acetazolamida y en el 41% con placebo",
    },
    {
      kind: "guideline",
      year: 2024,
      authors: "Fictional Mountain Medicine Society",
      title: "Prevention of altitude sickness: a clinical practice guideline",
      methods: "A panel graded the evidence on ascent and drugs.",
      result:
        "The guideline recommends gradual ascent and 125 mg of acetazolamide every 12 hours for people at risk.",
      conclusion: "Descent remains the treatment of severe illness.",
      finding:
        "La guía recomienda un ascenso gradual y 125 mg de acetazolamida cada 12 horas en personas con riesgo",
    },
    {
      kind: "systematic_review",
      year: 2021,
      authors: 3,
      only: "europepmc",
      title: "Adverse effects of acetazolamide at altitude: a systematic review",
      methods: "We reviewed 16 trials.",
      result:
        "Paraesthesia was more frequent with acetazolamide than with placebo (38% versus 9%).",
      conclusion: "Adverse effects are common but mild.",
      finding:
        "Las parestesias fueron más frecuentes con acetazolamida que con placebo (38% frente a 9%)",
    },
    {
      kind: "observational",
      year: 2022,
      authors: 5,
      place: "Huaraz, Peru",
      title: "Coca tea and acute mountain sickness in trekkers",
      methods: "We surveyed 910 trekkers.",
      result:
        "Coca infusion was not associated with a lower risk of acute mountain sickness (OR 1.04).",
      conclusion: "Coca should not replace prophylaxis.",
      finding:
        "La infusión de coca no se asoció con menor riesgo de mal agudo de montaña (OR 1,04)",
    },
    {
      kind: "randomized_trial",
      year: 2018,
      authors: 10,
      place: "La Paz, Bolivia",
      only: "pubmed",
      title: "Ibuprofen versus acetazolamide for altitude sickness",
      methods: "We assigned 240 visitors to either drug.",
      result:
        "Nocturnal oxygen saturation was higher with acetazolamide than with ibuprofen (88% versus 84%).",
      conclusion: "Ibuprofen does not aid acclimatisation.",
      finding:
        "La saturación nocturna de oxígeno fue mayor con acetazolamida que con ibuprofeno (88% frente a 84%)",
    },
    {
      kind: "case_report",
      year: 2014,
      authors: 2,
      title: "Transient myopia at altitude: a case report",
      methods: "We describe a climber with blurred vision.",
      result: "A climber developed transient myopia after taking acetazolamide.",
      conclusion: "Vision recovered when the drug was stopped.",
      finding: "Un escalador desarrolló miopía transitoria tras tomar acetazolamida",
    },
    {
      kind: "chapter",
      year: 2025,
      authors: 3,
      title: "High-altitude illness",
      methods: "This chapter covers diagnosis, prevention and treatment.",
      result: "Dexamethasone is an alternative for people who do not tolerate acetazolamide.",
      conclusion: "Ataxia calls for immediate descent.",
      finding:
        "La dexametasona es una alternativa para las personas que no toleran la acetazolamida",
    },
  ],
};
