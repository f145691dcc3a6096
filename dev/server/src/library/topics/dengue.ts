import type { Topic } from "../topic";

export const dengue: Topic = {
  name: "dengue",
  question: "¿Qué signos de alarma predicen dengue grave?",
  cue: /dengue/,
  concepts: [["severe dengue", "dengue"], ["warning signs"]],
  background: "Warning signs guide the triage of patients at risk of severe dengue.",
  studies: [
    {
      kind: "meta_analysis",
      year: 2024,
      authors: 9,
      free: true,
      title: "Warning signs as predictors of severe dengue: a meta-analysis",
      methods: "We pooled 32 cohorts with 21,700 patients.",
      result:
        "The warning signs that best predicted severe dengue were fluid accumulation (OR 5.2), lethargy (OR 4.1) and persistent vomiting (OR 2.9).",
      conclusion: "Signs of plasma leakage deserve the most weight.",
      finding:
        "Los signos de alarma que mejor predijeron dengue grave fueron la acumulación de líquidos (OR 5,2), la letargia (OR 4,1) y los vómitos persistentes (OR 2,9)",
    },
    {
      kind: "observational",
      year: 2025,
      authors: 6,
      place: "Piura, Peru",
      free: true,
      title: "Abdominal pain and progression to severe dengue during an outbreak in Piura",
      methods: "We followed adults admitted to two hospitals in northern Peru.",
      result:
        "Among 1,480 patients in Piura, intense abdominal pain was associated with progression to severe dengue (RR 3.1).",
      conclusion: "Abdominal pain warrants observation in hospital.",
      finding:
        "En 1480 pacientes de Piura, el dolor abdominal intenso se asoció con progresión a dengue grave (RR 3,1)",
    },
    {
      kind: "guideline",
      year: 2023,
      authors: "Fictional Arbovirus Working Group",
      place: "Sao Paulo, Brazil",
      title: "Triage of dengue with warning signs: a clinical practice guideline",
      methods: "A panel graded the evidence on admission and fluids.",
      result:
        "The guideline recommends admitting every patient with warning signs and monitoring them for 48 hours after the fever falls.",
      conclusion: "The critical phase begins as the fever ends.",
      finding:
        "La guía recomienda hospitalizar a todo paciente con signos de alarma y vigilarlo durante 48 horas tras la caída de la fiebre",
    },
    {
      kind: "systematic_review",
      year: 2022,
      authors: 4,
      only: "europepmc",
      title: "Accuracy of warning signs for severe dengue in children: a systematic review",
      methods: "We reviewed 15 paediatric studies.",
      result:
        "In children, the presence of any warning sign had a sensitivity of 91% and a specificity of 48% for severe dengue.",
      conclusion: "Warning signs rule out better than they rule in.",
      finding:
        "En niños, la presencia de cualquier signo de alarma tuvo una sensibilidad de 91% y una especificidad de 48% para dengue grave",
    },
    {
      kind: "observational",
      year: 2019,
      authors: 23,
      title: "Haematocrit and platelet trends before severe dengue: a multicentre cohort",
      methods: "We took daily blood counts from 2,300 febrile patients.",
      result:
        "A rising haematocrit with a rapid fall in platelets preceded shock in 72% of severe cases.",
      conclusion: "Serial blood counts add to clinical signs.",
      finding:
        "El aumento del hematocrito con caída rápida de las plaquetas precedió al choque en el 72% de los casos graves",
    },
    {
      kind: "clinical_trial",
      year: 2021,
      authors: 5,
      only: "pubmed",
      place: "Iquitos, Peru",
      title: "Bedside ultrasound added to warning signs in dengue triage",
      methods: "We scanned 410 patients on arrival.",
      result:
        "Gallbladder wall thickening on ultrasound predicted severe dengue with a sensitivity of 83%.",
      conclusion: "Ultrasound detects plasma leakage early.",
      finding:
        "El engrosamiento de la pared vesicular en la ecografía predijo dengue grave con una sensibilidad de 83%",
    },
    {
      kind: "observational",
      year: 2023,
      authors: 7,
      place: "Cali, Colombia",
      title: "Dengue in pregnancy: a cohort study",
      methods: "We followed 290 pregnant women with confirmed infection.",
      result: "In pregnant women, mucosal bleeding was associated with severe dengue (OR 3.6).",
      conclusion: "Pregnancy lowers the threshold for admission.",
      finding: "En gestantes, el sangrado de mucosas se asoció con dengue grave (OR 3,6)",
    },
    {
      kind: "chapter",
      year: 2024,
      authors: 2,
      title: "Dengue in special populations",
      methods: "This chapter covers infants, older adults and pregnant women.",
      result: "During pregnancy, physiological haemodilution can mask the rise in haematocrit.",
      conclusion: "Trends matter more than single values.",
      finding:
        "Durante el embarazo, la hemodilución fisiológica puede enmascarar el aumento del hematocrito",
    },
  ],
};
