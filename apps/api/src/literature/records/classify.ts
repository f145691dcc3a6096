import { studyTypeSchema, type Paper, type StudyType } from "@sustento/shared";
import type { LiteratureRecord } from "../literature-source";
import { NOTICE_TYPES, RETRACTED_TYPE, standardType, STUDY_MARKS } from "./publication-types";

type Verdict = "studyType" | "preprint" | "animalStudy" | "expressionOfConcern" | "retracted";

interface Indexing extends Pick<LiteratureRecord, "kind" | "publicationTypes" | "meshTerms"> {
  /** The kinds of link to other records: "RetractionIn" or "Retraction in", and so on. */
  links: string[];
  fromPreprintServer?: boolean;
}

function studyTypeOf(types: Set<string>, headings: Set<string>): StudyType | null {
  // A protocol is often indexed as the trial that it only plans.
  if (types.has("clinical trial protocol")) return null;
  const strongestFirst = studyTypeSchema.options;
  return (
    strongestFirst.find((study) => STUDY_MARKS[study].types.some((type) => types.has(type))) ??
    strongestFirst.find((study) => STUDY_MARKS[study].headings.some((one) => headings.has(one))) ??
    null
  );
}

function noticeOf(types: Set<string>, links: Set<string>): LiteratureRecord["notice"] {
  if (types.has(NOTICE_TYPES.retraction) || links.has("retractionof")) return "retraction";
  if (types.has(NOTICE_TYPES.concern) || links.has("expressionofconcernfor")) return "concern";
  return types.has(NOTICE_TYPES.erratum) ? "erratum" : null;
}

// Publishers put these labels on a title before, or without, a notice for NLM to link.
const RETRACTED_LABEL = /^\[?(retracted( article)?|withdrawn):/i;

/** Completes a record from how it was indexed. Nothing is guessed from its abstract. */
export function classify(described: Omit<Paper, Verdict>, indexing: Indexing): LiteratureRecord {
  const { kind, publicationTypes, meshTerms, fromPreprintServer = false } = indexing;
  const types = new Set(publicationTypes.map(standardType));
  const headings = new Set(meshTerms.map((term) => term.toLowerCase()));
  const links = new Set(indexing.links.map((link) => link.toLowerCase().replaceAll(" ", "")));
  const paper = {
    ...described,
    studyType: studyTypeOf(types, headings),
    preprint: fromPreprintServer || types.has("preprint"),
    animalStudy: headings.has("animals") && !headings.has("humans"),
    expressionOfConcern: links.has("expressionofconcernin"),
    retracted:
      types.has(RETRACTED_TYPE) ||
      links.has("retractionin") ||
      RETRACTED_LABEL.test(described.title),
  };
  return { paper, kind, notice: noticeOf(types, links), publicationTypes, meshTerms };
}

export function isFlagged({ paper }: LiteratureRecord): boolean {
  return paper.retracted || paper.expressionOfConcern;
}
