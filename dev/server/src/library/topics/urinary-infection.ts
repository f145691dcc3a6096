import type { Topic } from "../topic";

export const urinaryInfection: Topic = {
  name: "infección urinaria",
  question: "¿Nitrofurantoína o fosfomicina para la infección urinaria no complicada?",
  cue: /urinari|\bitu\b|cistitis|nitrofurantoina|fosfomicina/,
  concepts: [
    ["urinary tract infection", "cystitis"],
    ["nitrofurantoin", "fosfomycin"],
  ],
  background: "Nitrofurantoin and fosfomycin are first choices for lower urinary tract infection.",
  studies: [
    {
      kind: "meta_analysis",
      year: 2024,
      authors: 6,
      free: true,
      title: "Nitrofurantoin versus fosfomycin for uncomplicated cystitis: a meta-analysis",
      methods: "We pooled 7 trials with 2,600 women.",
      result:
        "In women with uncomplicated cystitis, clinical cure was higher with nitrofurantoin than with fosfomycin (79% versus 70%).",
      conclusion: "Nitrofurantoin has a small advantage.",
      finding:
        "En mujeres con cistitis no complicada, la curación clínica fue mayor con nitrofurantoína que con fosfomicina (79% frente a 70%)",
    },
    {
      kind: "observational",
      year: 2025,
      authors: 7,
      place: "Lima, Peru",
      free: true,
      title: "Resistance of Escherichia coli in community cystitis in Lima",
      methods: "We analysed 4,100 urine cultures.",
      result:
        "In Lima, resistance of Escherichia coli was 6% to nitrofurantoin and 58% to ciprofloxacin.",
      conclusion: "Quinolones are a poor empirical choice.",
      finding:
        "En Lima, la resistencia de Escherichia coli fue de 6% a nitrofurantoína y de 58% a ciprofloxacino",
    },
    {
      kind: "guideline",
      year: 2023,
      authors: "Fictional Antimicrobial Committee",
      place: "Medellin, Colombia",
      title: "Treatment of cystitis: a clinical practice guideline",
      methods: "A panel graded the evidence on choice and duration.",
      result: "The guideline recommends 100 mg of nitrofurantoin every 12 hours for 5 days.",
      conclusion: "Neither drug treats pyelonephritis.",
      finding: "La guía recomienda 100 mg de nitrofurantoína cada 12 horas durante 5 días",
    },
    {
      kind: "randomized_trial",
      year: 2019,
      authors: 13,
      title: "Tolerability of fosfomycin and nitrofurantoin in cystitis",
      methods: "We assigned 510 women to either drug.",
      result:
        "Diarrhoea was more frequent with fosfomycin than with nitrofurantoin (9% versus 3%).",
      conclusion: "Both drugs were well tolerated.",
      finding:
        "La diarrea fue más frecuente con fosfomicina que con nitrofurantoína (9% frente a 3%)",
    },
    {
      kind: "observational",
      year: 2016,
      authors: 4,
      only: "pubmed",
      title: "Kidney function and failure of nitrofurantoin in cystitis",
      methods: "We followed 8,900 older women.",
      result:
        "Renal insufficiency was associated with therapeutic failure of nitrofurantoin (OR 1.7).",
      conclusion: "Kidney function should guide the choice.",
      finding:
        "La insuficiencia renal se asoció con fracaso terapéutico de la nitrofurantoína (OR 1,7)",
    },
    {
      kind: "case_report",
      year: 2022,
      authors: 2,
      only: "europepmc",
      title: "Lung injury during prophylaxis of cystitis: a case report",
      methods: "We describe an older woman with progressive dyspnoea.",
      result: "A patient developed pulmonary fibrosis after 3 years of nitrofurantoin.",
      conclusion: "Long courses need monitoring.",
      finding: "Una paciente desarrolló fibrosis pulmonar tras 3 años de nitrofurantoína",
    },
    {
      kind: "clinical_trial",
      year: 2023,
      authors: 5,
      place: "Huancayo, Peru",
      title: "Treatment of bacteriuria in pregnancy",
      methods: "We treated 280 pregnant women.",
      result: "In pregnant women, fosfomycin eradicated bacteriuria in 86% of cases.",
      conclusion: "A control culture is needed in pregnancy.",
      finding: "En gestantes, la fosfomicina erradicó la bacteriuria en el 86% de los casos",
    },
    {
      kind: "review",
      year: 2021,
      authors: 3,
      title: "Antibiotic safety during pregnancy: a narrative review",
      methods: "We summarised cohorts of pregnant women.",
      result:
        "Nitrofurantoin at the end of pregnancy was associated with neonatal jaundice (OR 1.3).",
      conclusion: "Another drug is preferable near delivery.",
      finding: "La nitrofurantoína al final del embarazo se asoció con ictericia neonatal (OR 1,3)",
    },
  ],
};
