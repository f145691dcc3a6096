import { Cite } from "@citation-js/core";
import "@citation-js/plugin-bibtex";
import "@citation-js/plugin-ris";
import { listFile } from "@sustento/shared";
import { describe, expect, test } from "vitest";
import cases from "../../packages/shared/test/references/cases.json";
import { ARTICLE, BOOK, CHAPTER } from "../../packages/shared/test/references/records";

const SUFFIXES = { Jr: "Jr.", "3rd": "III" };

function nameAsRead(name) {
  const particle = name["non-dropping-particle"] ?? name["dropping-particle"];
  return {
    name: name.literal ?? [particle, name.family].filter(Boolean).join(" "),
    initials: name.given?.replace(/[. ]/g, "") ?? "",
    suffix: name.suffix,
  };
}

describe.each(["ris", "bib"])("citation-js reads back the .%s file", (format) => {
  function nameAsStored({ group, family, initials = "", suffix }) {
    // RIS has no way to write a comma inside a name.
    const name = family ?? (format === "ris" ? group.replaceAll(",", "") : group);
    return { name, initials, suffix: SUFFIXES[suffix] };
  }
  const readBack = (records) =>
    new Cite(listFile({ name: "", style: "vancouver", records }, format).content, {
      forceType: format === "ris" ? "@ris/file" : "@biblatex/text",
    }).data;
  const entries = readBack(cases.map(({ record }) => record));

  test.each(cases.map((example, index) => ({ ...example, read: entries[index] })))(
    "$name",
    ({ record, apa7, read }) => {
      expect((read.author ?? []).map(nameAsRead)).toEqual(record.authors.map(nameAsStored));
      expect([read.title, `${read.title}.`]).toContain(record.title);
      expect(read.DOI ?? "").toBe(record.doi?.replace("https://doi.org/", "") ?? "");
      // APA writes ranges in full, as the files do.
      if (record.pages || record.articleNumber)
        expect(apa7).toContain(` ${String(read.page).replaceAll("-", "–")}.`);
      else expect(read.page).toBeUndefined();
    },
  );

  test("with TeX's own signs in a title", () => {
    const title = "50% of $5 #1 a_b ~3 10^9 x--y {open";
    expect(readBack([{ ...ARTICLE, title }, ARTICLE]).map((read) => read.title)).toEqual([
      title,
      "Examplin and survival",
    ]);
  });

  test("with a chapter and a book", () => {
    expect(readBack([CHAPTER, BOOK])).toMatchObject([
      {
        type: "chapter",
        "container-title": "ImaginaryReviews®",
        editor: [{ family: "Dravik" }, { family: "Elwane" }],
        publisher: "Fictional Press",
      },
      { type: "book", title: "Imaginary Toxicology", editor: [{ family: "Dravik" }] },
    ]);
  });
});
