import { sampleRecord } from "./sample-record";
import { dengue } from "./topics/dengue";
import { metformin } from "./topics/metformin";

// PubMed has given out fewer than half as many, so no sample record links to a real paper.
const FIRST_PMID = 99_000_101;

export const TOPICS = [metformin, dengue];

export const SAMPLE_RECORDS = TOPICS.flatMap(({ studies, background }, topicIndex) =>
  studies.map((study, index) =>
    sampleRecord(study, background, FIRST_PMID + topicIndex * 100 + index),
  ),
);
