import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { emergencyKind, foldText } from "../src";
import cases from "./cases/emergencies.json";

describe("emergencyKind", () => {
  it.each(["medical", "self_harm", "violence"] as const)("recognises %s", (kind) => {
    expect(cases[kind].filter((question) => emergencyKind(question) !== kind)).toEqual([]);
  });

  it("leaves study questions and everyday complaints alone", () => {
    expect(cases.none.filter(emergencyKind)).toEqual([]);
  });

  it("ignores case, accents, spacing and spelling by ear", () => {
    const retypings = [
      (text: string) => text.toUpperCase(),
      (text: string) => `  ${foldText(text).replaceAll(" ", " \n")}!!! 😭`,
      (text: string) => text.replaceAll("v", "b").replaceAll("ll", "y").replaceAll("a", "aa"),
    ];
    for (const question of [...cases.medical, ...cases.self_harm, ...cases.none]) {
      for (const retype of retypings) {
        expect(emergencyKind(retype(question)), retype(question)).toBe(emergencyKind(question));
      }
    }
  });

  it("finds a call for help after any text, however long", () => {
    const long = fc.constantFrom("mi pareja ", "dolor ", "a").map((unit) => unit.repeat(5_000));
    fc.assert(
      fc.property(fc.oneof(fc.string({ unit: "binary" }), long), (text) => {
        expect(emergencyKind(`${text}. Mi hijo no respira`)).toBe("medical");
      }),
      { seed: 1, numRuns: 40 },
    );
  });
});
