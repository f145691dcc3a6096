import fc from "fast-check";
import { describe, expect, it } from "vitest";
import {
  cleanText,
  foldText,
  inviteBonus,
  paperKeys,
  questionSchema,
  splitAtMarkers,
} from "../src";

const problemWith = (question: string) =>
  questionSchema.safeParse(question).error?.issues[0].message;

describe("a question", () => {
  it("is measured in trimmed, composed code points", () => {
    expect(problemWith("  ab \n")).toBe("question_too_short");
    expect(problemWith("e\u0301e\u0301")).toBe("question_too_short");
    expect(problemWith("\u200B\u200B\u200Ba")).toBe("question_too_short");
    expect(problemWith("🫀".repeat(1000))).toBeUndefined();
    expect(problemWith("a".repeat(1001))).toBe("question_too_long");
  });

  it("loses what cannot be seen or stored, and keeps its lines", () => {
    expect(questionSchema.parse("\uFEFF¿Do\0sis\r\nde zinc?\uD800")).toBe("¿Dosis\nde zinc?");
  });

  it("is cleaned alike by the phone and again by the server", () => {
    fc.assert(
      fc.property(fc.string({ unit: "binary" }), (text) => {
        expect(cleanText(cleanText(text))).toBe(cleanText(text));
      }),
      { seed: 1 },
    );
  });
});

it("folds case, accents and spacing", () => {
  expect(foldText("  ANEMIA  Ferropénica\nen niños")).toBe("anemia ferropenica en ninos");
});

it("gives ten queries an invite, up to fifty", () => {
  expect([0, 1, 5, 20].map(inviteBonus)).toEqual([0, 10, 50, 50]);
});

it("knows a paper by PMID, DOI and title, but never by a placeholder title", () => {
  expect(paperKeys({ pmid: "7", doi: "10.0000/AB", title: "[Anémia: a trial]." })).toEqual([
    "pmid:7",
    "doi:10.0000/ab",
    "title:anemia a trial",
  ]);
  expect(paperKeys({ pmid: null, doi: null, title: "[Not Available]." })).toEqual([]);
});

it("tells markers from other brackets", () => {
  expect(splitAtMarkers("Bajó [IC 95%] [1][12].")).toEqual(["Bajó [IC 95%] ", 1, 12, "."]);
});
