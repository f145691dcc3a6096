export function person(name: string) {
  const at = name.lastIndexOf(" ");
  return { family: name.slice(0, at), initials: name.slice(at + 1) };
}

const authors = [person("Arvelo A")];
const imprint = { publisher: "Fictional Press", place: "Seattle (WA)" };

export const ARTICLE = {
  authors,
  title: "Examplin and survival.",
  journal: "Journal of imaginary medicine",
  journalAbbreviation: "J Imagin Med",
  year: 2020,
  volume: "43",
  issue: "2",
  pages: "7-19",
};

export const CHAPTER = {
  authors,
  title: "Examplin Deficiency",
  year: 2024,
  url: "https://example.org/1/",
  book: { title: "ImaginaryReviews®", editors: ["Dravik D", "Elwane EF"].map(person), ...imprint },
};

export const BOOK = {
  authors: [],
  title: "Imaginary Toxicology",
  year: 2024,
  doi: "10.0000/book",
  book: { title: "Imaginary Toxicology", editors: [person("Dravik D")], ...imprint },
};

export const PREPRINT = {
  authors,
  title: "Signals of dengue.",
  journal: "fictRxiv : the preprint server for fiction",
  year: 2024,
  articleNumber: "2024.1",
  doi: "10.0000/2024.1",
  preprint: true,
};
