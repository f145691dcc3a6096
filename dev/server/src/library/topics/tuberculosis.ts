import type { Topic } from "../topic";

export const tuberculosis: Topic = {
  name: "tuberculosis resistente",
  question: "¿Funcionan los esquemas cortos con bedaquilina en tuberculosis multirresistente?",
  cue: /tubercul|\btbc?\b|bedaquilin/,
  concepts: [["tuberculosis"], ["bedaquiline"]],
  background:
    "Short oral regimens with bedaquiline are replacing long treatment for multidrug-resistant tuberculosis.",
  studies: [
    {
      kind: "meta_analysis",
      year: 2025,
      authors: 11,
      free: true,
      title: "Short bedaquiline regimens for multidrug-resistant tuberculosis: a meta-analysis",
      methods: "We pooled 8 trials with 3,100 patients.",
      result:
        "In multidrug-resistant tuberculosis, treatment success was higher with short bedaquiline regimens than with long regimens (87% versus 69%).",
      conclusion: "Short regimens should be preferred.",
      finding:
        "En tuberculosis multirresistente, el éxito del tratamiento fue mayor con esquemas cortos con bedaquilina que con esquemas largos (87% frente a 69%)",
    },
    {
      kind: "randomized_trial",
      year: 2023,
      authors: 22,
      title: "Relapse after bedaquiline, pretomanid and linezolid for tuberculosis",
      methods: "We followed 550 randomized adults after treatment.",
      result:
        "Relapse at 18 months occurred in 2.4% of patients treated with bedaquiline, pretomanid and linezolid.",
      conclusion: "Cure was durable.",
      finding:
        "La recaída a los 18 meses ocurrió en el 2,4% de los pacientes tratados con bedaquilina, pretomanid y linezolid",
    },
    {
      kind: "observational",
      year: 2024,
      authors: 8,
      place: "Lima, Peru",
      free: true,
      title: "Treatment abandonment with oral tuberculosis regimens in Lima",
      methods: "We compared 1,260 patients before and after a change of regimen.",
      result:
        "In Lima, treatment abandonment was lower with the oral regimen than with injectable drugs (9% versus 24%).",
      conclusion: "Shorter treatment keeps patients in care.",
      finding:
        "En Lima, el abandono del tratamiento fue menor con el esquema oral que con fármacos inyectables (9% frente a 24%)",
    },
    {
      kind: "systematic_review",
      year: 2022,
      authors: 4,
      only: "europepmc",
      title: "Linezolid toxicity in tuberculosis regimens: a systematic review",
      methods: "We reviewed 13 studies of adverse events.",
      result: "Peripheral neuropathy affected 21% of patients who received 600 mg of linezolid.",
      conclusion: "Symptoms should be sought at every visit.",
      finding:
        "La neuropatía periférica afectó al 21% de los pacientes que recibieron 600 mg de linezolid",
    },
    {
      kind: "guideline",
      year: 2025,
      authors: "Fictional Tuberculosis Network",
      place: "Buenos Aires, Argentina",
      title: "Monitoring during bedaquiline treatment: a clinical practice guideline",
      methods: "A panel graded the evidence on cardiac safety.",
      result:
        "The guideline recommends a monthly electrocardiogram and stopping bedaquiline if the QT interval exceeds 500 ms.",
      conclusion: "Serious arrhythmia is rare under monitoring.",
      finding:
        "La guía recomienda un electrocardiograma mensual y suspender la bedaquilina si el intervalo QT supera 500 ms",
    },
    {
      kind: "preprint",
      year: 2026,
      authors: 6,
      place: "Callao, Peru",
      title: "Baseline resistance to bedaquiline in tuberculosis isolates",
      methods: "We sequenced 730 isolates.",
      result: "Baseline resistance to bedaquiline was detected in 3.2% of isolates.",
      conclusion: "Susceptibility testing should accompany the new regimens.",
      finding: "Se detectó resistencia basal a la bedaquilina en el 3,2% de los aislamientos",
    },
    {
      kind: "observational",
      year: 2021,
      authors: 5,
      only: "pubmed",
      title: "Drug-resistant disease in pregnancy: a cohort study",
      methods: "We followed 108 pregnant women through delivery.",
      result: "In pregnant women, bedaquiline was associated with low birth weight (OR 1.9).",
      conclusion: "Growth should be followed during pregnancy.",
      finding: "En gestantes, la bedaquilina se asoció con bajo peso al nacer (OR 1,9)",
    },
    {
      kind: "case_report",
      year: 2019,
      authors: 2,
      title: "Cure of resistant disease during pregnancy: a case report",
      methods: "We describe a woman treated from the second trimester.",
      result: "A pregnant woman treated with bedaquiline had negative cultures at 8 weeks.",
      conclusion: "A single pregnancy cannot establish safety.",
      finding: "Una gestante tratada con bedaquilina tuvo cultivos negativos a las 8 semanas",
    },
  ],
};
