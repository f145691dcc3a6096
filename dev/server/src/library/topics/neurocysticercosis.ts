import type { Topic } from "../topic";

export const neurocysticercosis: Topic = {
  name: "neurocisticercosis",
  question: "¿Albendazol solo o con praziquantel para la neurocisticercosis?",
  cue: /cisticerc|albendazol/,
  concepts: [["neurocysticercosis"], ["albendazole"]],
  background:
    "Albendazole, alone or with praziquantel, is used against viable cysts in neurocysticercosis.",
  studies: [
    {
      kind: "meta_analysis",
      year: 2024,
      authors: 5,
      free: true,
      title: "Albendazole with praziquantel for neurocysticercosis: a meta-analysis",
      methods: "We pooled 6 trials with 780 patients.",
      result:
        "In patients with multiple cysts, complete resolution was higher with albendazole and praziquantel than with albendazole alone (61% versus 33%).",
      conclusion: "Combined treatment is better for multiple cysts.",
      finding:
        "En pacientes con quistes múltiples, la resolución completa fue mayor con albendazol y praziquantel que con albendazol solo (61% frente a 33%)",
    },
    {
      kind: "randomized_trial",
      year: 2022,
      authors: 11,
      place: "Lima, Peru",
      free: true,
      title: "Combined treatment for solitary neurocysticercosis: a randomized trial",
      methods: "We assigned 190 adults to albendazole with or without praziquantel.",
      result:
        "In patients with a solitary cyst, adding praziquantel did not significantly improve resolution (RR 1.05).",
      conclusion: "Albendazole alone suffices for a solitary cyst.",
      finding:
        "En pacientes con un quiste solitario, añadir praziquantel no mejoró de forma significativa la resolución (RR 1,05)",
    },
    {
      kind: "guideline",
      year: 2023,
      authors: "Fictional Neuroinfection Group",
      place: "Guayaquil, Ecuador",
      title: "Treatment of neurocysticercosis: a clinical practice guideline",
      methods: "A panel graded antiparasitic and supportive treatment.",
      result: "The guideline recommends starting dexamethasone before antiparasitic treatment.",
      conclusion: "Raised intracranial pressure must be treated first.",
      finding: "La guía recomienda iniciar dexametasona antes del tratamiento antiparasitario",
    },
    {
      kind: "observational",
      year: 2025,
      authors: 9,
      place: "Tumbes, Peru",
      title: "Seizures after the resolution of neurocysticercosis",
      methods: "We followed 330 treated patients.",
      result: "Resolution of the cysts was associated with lower recurrence of seizures (HR 0.48).",
      conclusion: "Clearing the cysts has clinical value.",
      finding:
        "La resolución de los quistes se asoció con menor recurrencia de convulsiones (HR 0,48)",
    },
    {
      kind: "systematic_review",
      year: 2020,
      authors: 3,
      only: "europepmc",
      title: "Liver toxicity of albendazole: a systematic review",
      methods: "We reviewed 18 studies.",
      result:
        "Reversible elevation of transaminases occurred in 16% of patients treated with albendazole.",
      conclusion: "Liver tests are needed in long courses.",
      finding:
        "La elevación reversible de transaminasas ocurrió en el 16% de los pacientes tratados con albendazol",
    },
    {
      kind: "clinical_trial",
      year: 2014,
      authors: 6,
      only: "pubmed",
      title: "Albendazole levels during combined treatment",
      methods: "We measured drug levels in 32 adults.",
      result: "Praziquantel increased the plasma concentration of albendazole by 45%.",
      conclusion: "An interaction may add to the effect.",
      finding: "El praziquantel aumentó la concentración plasmática de albendazol en 45%",
    },
    {
      kind: "preprint",
      year: 2026,
      authors: 4,
      title: "Calcification after antiparasitic treatment",
      methods: "We reviewed 410 scans.",
      result: "Residual calcification appeared in 37% of treated cysts.",
      conclusion: "Calcified lesions may still cause seizures.",
      finding: "La calcificación residual apareció en el 37% de los quistes tratados",
    },
    {
      kind: "case_report",
      year: 2018,
      authors: 1,
      title: "Hydrocephalus from a ventricular cyst: a case report",
      methods: "We describe a farmer with sudden headache.",
      result:
        "A patient with hydrocephalus recovered after endoscopic extraction of a ventricular cyst.",
      conclusion: "Ventricular disease is treated by surgery.",
      finding:
        "Un paciente con hidrocefalia se recuperó tras la extracción endoscópica de un quiste ventricular",
    },
  ],
};
