import { randomUUID } from "node:crypto";
import { authorName, type Paper, type Query, type Source } from "../src";

let serial = 0;

export function aPaper(overrides: Partial<Paper> = {}): Paper {
  const pmid = String(90_000_000 + ++serial);
  return {
    origin: "pubmed",
    url: `https://pubmed.ncbi.nlm.nih.gov/${pmid}/`,
    title: `Examplin and cardiovascular mortality, fictional trial ${serial}.`,
    journal: "Journal of Imaginary Medicine",
    journalAbbreviation: "J Imagin Med",
    year: 2024,
    volume: "12",
    issue: "3",
    pages: "101-12",
    articleNumber: null,
    pmid,
    pmcid: null,
    doi: `10.0000/jim.${serial}`,
    authorList: [
      { family: "Example", initials: "A" },
      { family: "Sample", initials: "BC" },
    ],
    book: null,
    abstract:
      "METHODS: We randomized 480 adults with type 2 diabetes.\nRESULTS: Examplin reduced cardiovascular mortality by 18%.",
    studyType: "randomized_trial",
    openAccess: false,
    preprint: false,
    animalStudy: false,
    expressionOfConcern: false,
    retracted: false,
    ...overrides,
  };
}

export function aSource(overrides: Partial<Source> = {}): Source {
  const paper = aPaper(overrides);
  const authors = paper.authorList.map(authorName);
  return { id: randomUUID(), queryId: randomUUID(), number: 1, authors, ...paper };
}

export function anAnsweredQuery(overrides: Partial<Query> = {}): Query {
  const id = overrides.id ?? randomUUID();
  const sources = overrides.sources ?? [1, 2].map((number) => aSource({ queryId: id, number }));
  const sentences = overrides.sentences ?? [
    {
      text: "La ejemplina redujo la mortalidad cardiovascular un 18 % [1].",
      citations: [{ number: 1, passage: { start: 65, end: 114 } }],
    },
    {
      text: "Se estudió a 480 adultos con diabetes tipo 2 [2].",
      citations: [{ number: 2, passage: { start: 9, end: 55 } }],
    },
  ];
  return {
    id,
    userId: randomUUID(),
    question: "¿La ejemplina reduce la mortalidad cardiovascular?",
    restatement: null,
    followUpOf: null,
    filters: {},
    thesisMode: false,
    createdAt: new Date().toISOString(),
    status: "answered",
    failure: null,
    countedAgainstQuota: true,
    searchTerms: [["examplin"], ["cardiovascular mortality"]],
    unavailableOrigins: [],
    sourceIds: sources.map((source) => source.id),
    sources,
    answerText: sentences.map((sentence) => sentence.text).join(" "),
    sentences,
    droppedSentences: 0,
    shareId: null,
    ...overrides,
  };
}
