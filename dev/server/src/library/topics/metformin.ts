import type { Topic } from "../topic";

export const metformin: Topic = {
  name: "metformina",
  question: "¿La metformina reduce la mortalidad cardiovascular?",
  cue: /metformin|diabet|\bdm2\b/,
  concepts: [["metformin"], ["cardiovascular mortality", "cardiovascular death"]],
  background:
    "Whether metformin changes cardiovascular mortality in type 2 diabetes is still debated.",
  studies: [
    {
      kind: "meta_analysis",
      year: 2024,
      authors: 8,
      free: true,
      title:
        "Metformin and cardiovascular mortality in type 2 diabetes: a meta-analysis of randomized trials",
      methods: "We pooled 14 trials of metformin with 18,420 adults.",
      result:
        "In adults with type 2 diabetes, metformin reduced cardiovascular mortality compared with placebo or diet (RR 0.84, 95% CI 0.74-0.95).",
      conclusion: "Metformin modestly lowers the risk of cardiovascular death.",
      finding:
        "En adultos con diabetes tipo 2, la metformina redujo la mortalidad cardiovascular frente a placebo o dieta (RR 0,84; IC 95%: 0,74-0,95)",
    },
    {
      kind: "randomized_trial",
      year: 2022,
      authors: 12,
      title:
        "Metformin versus glipizide and cardiovascular death in coronary disease: a randomized trial",
      methods: "We randomly assigned 1,204 patients to metformin or glipizide.",
      result:
        "Among patients with coronary disease, cardiovascular death at 5 years occurred in 6.1% with metformin and 9.4% with glipizide.",
      conclusion: "Metformin is preferable to glipizide in coronary disease.",
      finding:
        "En pacientes con enfermedad coronaria, la muerte cardiovascular a los 5 años ocurrió en el 6,1% con metformina y en el 9,4% con glipizida",
    },
    {
      kind: "observational",
      year: 2025,
      authors: 5,
      place: "Lima, Peru",
      free: true,
      title:
        "Metformin use and cardiovascular mortality in public hospitals of Lima: a cohort study",
      methods: "We followed insured adults with diabetes in Peru for a median of 6 years.",
      result:
        "In a cohort of 3,860 patients in Lima, metformin use was associated with lower cardiovascular mortality (HR 0.78).",
      conclusion: "The association held after adjustment, but confounding cannot be excluded.",
      finding:
        "En una cohorte de 3860 pacientes de Lima, el uso de metformina se asoció con menor mortalidad cardiovascular (HR 0,78)",
    },
    {
      kind: "systematic_review",
      year: 2023,
      authors: 3,
      only: "europepmc",
      title: "Metformin in prediabetes and cardiovascular mortality: a systematic review",
      methods: "We reviewed 7 trials of metformin in people with prediabetes.",
      result:
        "In people with prediabetes, metformin did not significantly reduce cardiovascular mortality (RR 0.97, 95% CI 0.81-1.16).",
      conclusion: "A benefit before diabetes begins is unproven.",
      finding:
        "En personas con prediabetes, la metformina no redujo de forma significativa la mortalidad cardiovascular (RR 0,97; IC 95%: 0,81-1,16)",
    },
    {
      kind: "guideline",
      year: 2025,
      authors: "Fictional Andean Diabetes Panel",
      place: "Bogota, Colombia",
      title: "First-line metformin for type 2 diabetes: a clinical practice guideline",
      methods: "A regional panel graded the evidence on metformin and cardiovascular death.",
      result:
        "The guideline recommends metformin as initial treatment, except when the glomerular filtration rate is below 30 mL/min.",
      conclusion: "Kidney function should be checked every year.",
      finding:
        "La guía recomienda metformina como tratamiento inicial, salvo cuando la tasa de filtración glomerular es menor de 30 mL/min",
    },
    {
      kind: "randomized_trial",
      year: 2018,
      authors: 6,
      only: "pubmed",
      title: "Tolerability of metformin in a cardiovascular mortality trial",
      methods: "We recorded adverse events in 920 adults assigned to metformin or placebo.",
      result:
        "Gastrointestinal adverse effects were more frequent with metformin than with placebo (24% versus 11%).",
      conclusion: "Slow titration of metformin may improve adherence.",
      finding:
        "Los efectos adversos gastrointestinales fueron más frecuentes con metformina que con placebo (24% frente a 11%)",
    },
    {
      kind: "preprint",
      year: 2026,
      authors: 4,
      title: "Metformin and cardiovascular death in heart failure: a registry analysis",
      methods: "We matched 2,150 users of metformin with non-users.",
      result:
        "In patients with heart failure, metformin was associated with fewer cardiovascular deaths (HR 0.88).",
      conclusion: "Trials of metformin in heart failure are needed.",
      finding:
        "En pacientes con insuficiencia cardiaca, la metformina se asoció con menos muertes cardiovasculares (HR 0,88)",
    },
    {
      kind: "randomized_trial",
      year: 2019,
      authors: 2,
      notice: "retraction",
      title: "High-dose metformin abolishes cardiovascular mortality",
      methods: "We assigned 80 adults to high-dose metformin or usual care.",
      result: "No cardiovascular death occurred with high-dose metformin.",
      conclusion: "Metformin prevents all cardiovascular mortality.",
      finding: "No hubo muertes cardiovasculares con metformina en dosis altas",
    },
    {
      kind: "observational",
      year: 2024,
      authors: 7,
      place: "Arequipa, Peru",
      free: true,
      title: "Oral treatment of type 2 diabetes in pregnancy and maternal outcomes",
      methods:
        "We followed 640 pregnant women treated in referral hospitals of southern Peru until one year after delivery.",
      result:
        "In pregnant women with diabetes, maternal cardiovascular events did not differ between metformin and insulin (1.2% versus 1.4%).",
      conclusion: "Events during pregnancy were too rare to show a difference in survival.",
      finding:
        "En gestantes con diabetes, los eventos cardiovasculares maternos no difirieron entre metformina e insulina (1,2% frente a 1,4%)",
    },
    {
      kind: "review",
      year: 2021,
      authors: 1,
      title: "Glucose-lowering drugs during pregnancy: a narrative review",
      methods:
        "We summarised trials and cohorts of pregnant women with gestational or earlier diabetes.",
      result:
        "During pregnancy, metformin reduced maternal weight gain by 1.8 kg compared with insulin.",
      conclusion: "No study in pregnancy was designed to measure long-term survival of the mother.",
      finding:
        "Durante el embarazo, la metformina redujo la ganancia de peso materna en 1,8 kg frente a la insulina",
    },
  ],
};
