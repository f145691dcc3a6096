import { maskIdentifiers } from "@sustento/shared";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { readTerms } from "../../src/answering/glossary/read-terms";
import { stemsOf } from "../../src/answering/glossary/stems";
import { SUBJECTS } from "../../src/answering/glossary/subjects";

const english = (text: string) => readTerms(text).terms.map((term) => term.english[0]);

describe("the glossary", () => {
  it.each([
    ["HTA y DM2", ["hypertension", "type 2 diabetes"]],
    ["soroche, uta, tbc", ["altitude sickness", "cutaneous leishmaniasis", "tuberculosis"]],
    ["GESTANTES ANÉMICAS", ["pregnancy", "anemia"]],
    ["aines en infecciones urinarias", ["nsaid", "urinary tract infection"]],
    ["dolor muy fuerte en el pecho", ["chest pain"]],
    ["dolor, pecho", ["pain", "chest"]],
    ["ipertencion, diavetes, ivermetina", ["hypertension", "diabetes", "ivermectin"]],
    ["H. pylori y vitamina A", ["helicobacter pylori", "vitamin a"]],
    ["¿les sirve en LES?", ["lupus"]],
    ["¿les sirve? por su parte, para una", []],
    ["metformin in heart failure", ["metformin", "heart failure"]],
    ["canagliflozina, lansoprazol, felodipino", ["canagliflozin", "lansoprazole", "felodipine"]],
    [
      "nefrectomía, tromboflebitis, hipofosfatemia",
      ["nephrectomy", "thrombophlebitis", "hypophosphatemia"],
    ],
    ["carolina medina, josefina, Encarnación, clonixina", []],
  ])("reads %j", (text, expected) => {
    expect(english(text)).toEqual(expected);
  });

  it.each([
    ["IRA en niños con tos", "acute respiratory infection"],
    ["IRA con creatinina de 3", "acute kidney injury"],
    ["ira y agresividad", "anger"],
    ["PCR o procalcitonina", "c-reactive protein"],
    ["PCR con asistolia", "cardiac arrest"],
  ])("tells the sense of %j from its context", (text, sense) => {
    expect(english(text)[0]).toBe(sense);
  });

  it("finds every entry by one of its forms", () => {
    const lost = SUBJECTS.flatMap(([entries]) => Object.entries(entries)).filter(
      ([forms, meaning]) =>
        meaning && !forms.split("|").some((form) => english(form)[0] === meaning.split("|")[0]),
    );
    expect(lost).toEqual([]);
  });

  it("gives one stem to inflections, British spellings and cognates", () => {
    expect(stemsOf("hipoglicemia terapias anaemia infecciones")).toEqual(
      stemsOf("hypoglycemia therapy anemia infection"),
    );
  });

  it("quotes only what was typed, for any text", () => {
    fc.assert(
      fc.property(fc.string({ unit: "binary" }), (noise) => {
        const text = `${noise}; neumonía`;
        expect(english(text)).toContain("pneumonia");
        for (const term of readTerms(text).terms) expect(text).toContain(term.spanish);
      }),
      { seed: 1 },
    );
  });
});

it("has no term that the mask takes for a name", () => {
  const forms = SUBJECTS.flatMap(([entries]) =>
    Object.keys(entries).flatMap((key) => key.split("|")),
  );
  expect(forms.filter((form) => maskIdentifiers(form) !== form)).toEqual([]);
});
