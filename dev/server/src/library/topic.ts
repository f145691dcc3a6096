import type { StudyType } from "@sustento/shared";

/** One invented paper. What it leaves out, such as its journal and pages, is filled in. */
export interface Study {
  kind: StudyType | "animal" | "chapter" | "preprint";
  year: number;
  /** How many, or a group's name. */
  authors: number | string;
  /** The authors' city and country. */
  place?: string;
  free?: true;
  /** Held by one database alone. */
  only?: "pubmed" | "europepmc";
  notice?: "retraction" | "concern";
  title: string;
  methods: string;
  /** One sentence. */
  result: string;
  conclusion: string;
  /** `result` in Spanish, without its full stop, for the stand-in model to draft from. */
  finding: string;
}

export interface Topic {
  /** In Spanish, as the app lists it. */
  name: string;
  question: string;
  /** Recognises a question on this topic, in lower case and without accents. */
  cue: RegExp;
  /** The stand-in model's search plan. */
  concepts: string[][];
  /** Opens every abstract, and names each concept so that the plan finds them all. */
  background: string;
  studies: Study[];
}
