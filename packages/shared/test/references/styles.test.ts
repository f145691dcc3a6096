import { describe, expect, test } from "vitest";
import { referenceText } from "../../src";
// Model-written cases: the people, journals and DOIs are invented.
import cases from "./cases.json";

describe.each(["vancouver", "apa7"])("%s", (style) => {
  test.each(cases)("$name", (example) => {
    expect(referenceText(example.record, style)).toBe(example[style]);
  });
});
