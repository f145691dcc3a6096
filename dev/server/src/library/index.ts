import { sampleRecord } from "./sample-record";
import { altitudeSickness } from "./topics/altitude-sickness";
import { childhoodAnaemia } from "./topics/childhood-anaemia";
import { childhoodDiarrhoea } from "./topics/childhood-diarrhoea";
import { dengue } from "./topics/dengue";
import { helicobacter } from "./topics/helicobacter";
import { hypertension } from "./topics/hypertension";
import { leishmaniasis } from "./topics/leishmaniasis";
import { metformin } from "./topics/metformin";
import { neurocysticercosis } from "./topics/neurocysticercosis";
import { preeclampsia } from "./topics/preeclampsia";
import { tuberculosis } from "./topics/tuberculosis";
import { urinaryInfection } from "./topics/urinary-infection";

// PubMed has given out fewer than half as many, so no sample record links to a real paper.
const FIRST_PMID = 99_000_101;

export const TOPICS = [
  metformin,
  dengue,
  childhoodAnaemia,
  tuberculosis,
  preeclampsia,
  altitudeSickness,
  leishmaniasis,
  helicobacter,
  hypertension,
  childhoodDiarrhoea,
  urinaryInfection,
  neurocysticercosis,
];

export const SAMPLE_RECORDS = TOPICS.flatMap(({ studies, background }, topicIndex) =>
  studies.map((study, index) =>
    sampleRecord(study, background, FIRST_PMID + topicIndex * 100 + index),
  ),
);
