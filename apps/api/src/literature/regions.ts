import type { Filters } from "@sustento/shared";

interface Region {
  /** MeSH headings, which take in the places under them. */
  headings: string[];
  /** Sought in the title and abstract. An author's address says little of who was studied. */
  names: string[];
}

const PERU = ["Peru", "Peruvian"];

export const REGIONS: Record<NonNullable<Filters["region"]>, Region> = {
  peru: { headings: ["Peru"], names: PERU },
  latin_america: {
    headings: ["Latin America", "South America", "Central America", "Mexico"],
    names: [
      ...PERU,
      "Latin America",
      "Latin American",
      "South America",
      "Central America",
      "Argentina",
      "Bolivia",
      "Brazil",
      "Brazilian",
      "Chile",
      "Chilean",
      "Colombia",
      "Colombian",
      "Costa Rica",
      "Cuba",
      "Dominican Republic",
      "Ecuador",
      "El Salvador",
      "Guatemala",
      "Haiti",
      "Honduras",
      "Mexico",
      "Nicaragua",
      "Panama",
      "Paraguay",
      "Puerto Rico",
      "Uruguay",
      "Venezuela",
    ],
  },
};
