import { splitAtMarkers } from "@sustento/shared";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { DraftReader } from "../../src/answering/draft/reader/draft-reader";
import { ModelError } from "../../src/model/language-model";
// Model-written and model-labelled; the people and findings in it are invented.
import drafts from "./drafts.json";

function read(chunks, sourceCount = 4, finish = "stop") {
  const reader = new DraftReader(sourceCount);
  return [...chunks.flatMap((chunk) => reader.read(chunk)), ...reader.finish(finish)];
}
const keptOf = (readings) => readings.flatMap((reading) => reading.text ?? []);

describe("reading a draft", () => {
  it.each(drafts)("$name, wherever it is cut", ({ draft, sourceCount, kept }) => {
    for (let cut = 0; cut <= draft.length; cut++) {
      expect(keptOf(read([draft.slice(0, cut), draft.slice(cut)], sourceCount))).toEqual(kept);
    }
  });

  it.each([
    ["Bajó la fiebre [1 y 2].", "Bajó la fiebre [1][2]."],
    ["Bajó la fiebre [1;2].", "Bajó la fiebre [1][2]."],
    ["Bajó la fiebre [Source 1].", "Bajó la fiebre [1]."],
    ["Bajó la fiebre [Doc 1: Fever in 300 adults].", "Bajó la fiebre [1]."],
    ["Bajó la fiebre [1](url).", "Bajó la fiebre [1]."],
    ["Bajó la fiebre ([1], [3]).", "Bajó la fiebre [1][3]."],
    ["Bajó la fiebre [1]-[3].", "Bajó la fiebre [1][2][3]."],
    ["Bajó la fiebre [2]. [1](https://example.org/9) Es todo.", "Bajó la fiebre [1][2]."],
    ["Bajó la fiebre. [1]. Es todo.", "Bajó la fiebre [1]."],
    ["Bajó la fiebre [1]. [2", "Bajó la fiebre [1]."],
    ["Bajó la fiebre [1].<|im_end|>", "Bajó la fiebre [1]."],
    [
      "<script>alert(1) [2].</script>Bajó la <img src=x onerror=a()>fiebre [1].",
      "Bajó la fiebre [1].",
    ],
    ["Bajó la [fiebre](javascript:alert(1)) [1].", "Bajó la fiebre [1]."],
    ["Llegó a 39 °C. Bajó la fiebre [1].", "Bajó la fiebre [1]."],
    ["Cura las hepatitis B y C. Bajó la fiebre [1].", "Bajó la fiebre [1]."],
    ["Se estudió en EE. UU. [1] Es todo.", "Se estudió en EE. UU. [1]."],
  ])("normalises %s", (draft, sentence) => {
    expect(keptOf(read([draft]))).toEqual([sentence]);
  });

  it.each([
    "El riesgo fue 0,74 [IC 95%: 0,61-0,89] con el fármaco (1) [2].",
    "El OR fue 1,8 [1,2-2,7] en los adultos [1].",
    "No se aconseja tratar H. Pylori sin una prueba [1].",
    "Fue peor con TFG <normal y edad >65 años [1].",
    "Fuentes de hierro: la sangrecita elevó la hemoglobina [1].",
    "Bajó la fiebre [1](p=0,03) en EE.UU. y el Perú [2].",
    "El genotipo *1/*3 fue el más común [1].",
    "En el Heart and Estrogen Study no hubo beneficio [1].",
  ])("leaves intact %s", (sentence) => {
    expect(read([sentence])).toEqual([{ text: sentence }]);
  });

  it.each([
    ["Bajó la fiebre [PMID: 123].", "markers"],
    ["Bajó la fiebre [1][31234567].", "markers"],
    ["Bajó la fiebre [1-999999999999].", "markers"],
    ["Cómprelo en farmacia.com hoy [1].", "markers"],
    ["Metformin reduced mortality [1].", "language"],
    ["A metformina não reduziu a mortalidade em idosos [1].", "language"],
    ["La metformina redujo la 死亡率 [1].", "language"],
    [`Bajó [1] ${"y bajó ".repeat(200)}la fiebre [1].`, "markers"],
  ])("drops case %#", (draft, dropped) => {
    expect(read([draft])).toEqual([{ dropped }]);
  });

  it("counts neither headings nor references as dropped sentences", () => {
    const draft =
      "# Respuesta\n**Eficacia**\nEn resumen:\nBajó [1].\n---\nFuentes:\n1. Fever. 2020.";
    expect(read([draft])).toEqual([{ text: "Bajó [1]." }]);
  });

  it.each(["Fue seguro [2]", "Según [2], el HR fue 0.", "Según [2], fue mejor vs."])(
    "at the token limit loses only: %s",
    (unfinished) => {
      expect(read([`Bajó [1]. ${unfinished}`], 4, "length")).toEqual([
        { text: "Bajó [1]." },
        { dropped: "markers" },
      ]);
    },
  );

  it("releases a sentence at the first letter of the next", () => {
    const reader = new DraftReader(2);
    expect(reader.read("Bajó la fiebre [1]. ")).toEqual([]);
    expect(reader.read("N")).toEqual([{ text: "Bajó la fiebre [1]." }]);
  });

  it("fails when what it has released proves to have been reasoning", () => {
    expect(() => read(["Bajó la fiebre [1]. Eso sirve.</think>Bajó [1]."])).toThrow(ModelError);
  });

  it("gives the same plain, validly cited sentences however any text is cut", () => {
    const pieces = [
      ..."[]().,;!?*_<>\\^-#\n 01239😀",
      ...["[1]", "[2, 3]", "[9]", "【2】", "](x)", "![", "<b>", "<think>", "<!--", "-->", "<p>"],
      ...[" La dosis bajó", " et al", " vs", " D", " y ", ". ", " [1]. ", "\u200b", "\0"],
    ];
    const draft = fc.array(fc.constantFrom(...pieces), { maxLength: 60, size: "max" });
    fc.assert(
      fc.property(draft, (parts) => {
        const whole = read([parts.join("")]);
        expect(read(parts)).toEqual(whole);
        expect(read(parts.join("").split(""))).toEqual(whole);
        for (const text of keptOf(whole)) {
          const numbers = splitAtMarkers(text).filter((part) => typeof part === "number");
          expect(numbers.length).toBeGreaterThan(0);
          expect([1, 2, 3, 4]).toEqual(expect.arrayContaining(numbers));
          expect(text).not.toMatch(/<b>|\p{Cc}/u);
        }
      }),
      { seed: 5, numRuns: 1000 },
    );
  });

  it.each([
    ".",
    "[",
    "[1]",
    ". [1",
    "<a ",
    "*",
    " ",
    "1,",
    "a. ",
    "[1](",
    ".[",
    `(${"[1] ".repeat(50)}`,
  ])("gets through a long run of pattern %#", (piece) => {
    const draft = `${piece.repeat(20_000 / piece.length)}\n\nBajó la fiebre [1].`;
    expect(keptOf(read([draft]))).toEqual(["Bajó la fiebre [1]."]);
  });
});
