import type { Topic } from "../topic";

export const leishmaniasis: Topic = {
  name: "uta",
  question: "¿Miltefosina o antimoniales para la leishmaniasis cutánea?",
  cue: /leishmani|\buta\b|miltefosina/,
  concepts: [["cutaneous leishmaniasis"], ["miltefosine"]],
  background:
    "Oral miltefosine is an alternative to injected antimonials for cutaneous leishmaniasis.",
  studies: [
    {
      kind: "meta_analysis",
      year: 2023,
      authors: 6,
      free: true,
      title: "Miltefosine versus antimonials for cutaneous leishmaniasis: a meta-analysis",
      methods: "We pooled 10 trials with 1,350 patients.",
      result:
        "In cutaneous leishmaniasis, cure at 6 months was similar with miltefosine and with antimonials (74% versus 72%).",
      conclusion: "Oral treatment is a reasonable first choice.",
      finding:
        "En leishmaniasis cutánea, la curación a los 6 meses fue similar con miltefosina y con antimoniales (74% frente a 72%)",
    },
    {
      kind: "randomized_trial",
      year: 2024,
      authors: 9,
      place: "Madre de Dios, Peru",
      free: true,
      title: "Miltefosine for Leishmania braziliensis in the Amazon: a randomized trial",
      methods: "We assigned 210 adults to oral or injected treatment.",
      result: "In Madre de Dios, miltefosine cured 69% of infections by Leishmania braziliensis.",
      conclusion: "Follow-up is needed to detect mucosal disease.",
      finding:
        "En Madre de Dios, la miltefosina curó el 69% de las infecciones por Leishmania braziliensis",
    },
    {
      kind: "guideline",
      year: 2022,
      authors: "Fictional Tropical Skin Group",
      place: "Salvador, Brazil",
      title: "Treatment of cutaneous leishmaniasis: a clinical practice guideline",
      methods: "A panel graded local and systemic treatments.",
      result:
        "The guideline recommends miltefosine for 28 days and contraindicates it during pregnancy.",
      conclusion: "Contraception must continue after treatment.",
      finding:
        "La guía recomienda miltefosina durante 28 días y la contraindica durante el embarazo",
    },
    {
      kind: "systematic_review",
      year: 2021,
      authors: 4,
      only: "europepmc",
      title: "Harms of systemic treatment for cutaneous leishmaniasis",
      methods: "We systematically reviewed 24 studies.",
      result: "Vomiting affected 29% of patients treated with miltefosine.",
      conclusion: "Taking the capsules with food helps.",
      finding: "Los vómitos afectaron al 29% de los pacientes tratados con miltefosina",
    },
    {
      kind: "observational",
      year: 2019,
      authors: 5,
      place: "Ancash, Peru",
      title: "Completion of treatment for Andean cutaneous leishmaniasis",
      methods: "We followed 470 patients in rural health posts.",
      result:
        "In rural areas, adherence was higher with oral treatment than with injections (92% versus 67%).",
      conclusion: "Distance to the health post limits injected treatment.",
      finding:
        "En zonas rurales, la adherencia fue mayor con el tratamiento oral que con inyecciones (92% frente a 67%)",
    },
    {
      kind: "clinical_trial",
      year: 2016,
      authors: 12,
      place: "Cali, Colombia",
      only: "pubmed",
      title: "Miltefosine exposure in children",
      methods: "We measured drug levels in 60 children and adults.",
      result: "Plasma concentrations of miltefosine were 30% lower in children than in adults.",
      conclusion: "Children may need allometric dosing.",
      finding:
        "Las concentraciones plasmáticas de miltefosina fueron 30% menores en niños que en adultos",
    },
    {
      kind: "animal",
      year: 2025,
      authors: 7,
      title: "A topical gel in infected mice",
      methods: "We treated infected mice for three weeks.",
      result: "In mice, topical miltefosine reduced the size of lesions by 64%.",
      conclusion: "Trials in people are warranted.",
      finding: "En ratones, la miltefosina tópica redujo el tamaño de las lesiones en 64%",
    },
    {
      kind: "case_report",
      year: 2020,
      authors: 3,
      title: "Local heat during pregnancy: a case report",
      methods: "We describe a woman with a single ulcer.",
      result: "In a pregnant woman, local thermotherapy healed the ulcer in 10 weeks.",
      conclusion: "Local treatment avoids systemic drugs in pregnancy.",
      finding: "En una gestante, la termoterapia local cicatrizó la úlcera en 10 semanas",
    },
  ],
};
