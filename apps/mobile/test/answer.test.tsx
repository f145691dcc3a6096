import { evidenceTexts, queryEndpoints, shareEndpoints, type Query } from "@sustento/shared";
import { anAnsweredQuery, aSource } from "@sustento/shared/testing";
import { focusManager } from "@tanstack/react-query";
import { screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import fc from "fast-check";
import { AccessibilityInfo, DeviceEventEmitter, Platform, View } from "react-native";
import { abstractSections } from "@/lib/answer/abstract-sections";
import { sentenceMarkdown, sentenceParser } from "@/lib/answer/sentence-markdown";
import { createAskingServices, launch, perform, press, UNANSWERED } from "./support/asking";
import { refusal } from "./support/memory-backend";
import { createMemoryServices } from "./support/memory-services";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mocked(View.prototype.measureLayout).mockImplementation((_parent, done) => done(0, 0, 0, 0));
fc.configureGlobal({ seed: 1, numRuns: 300 });

async function open(overrides: Partial<Query> = {}) {
  const services = createAskingServices();
  const query = anAnsweredQuery(overrides);
  services.backend.putQuery(query);
  launch(services, `respuesta/${query.id}`);
  await screen.findByText(evidenceTexts.disclaimer);
  return { query, backend: services.backend };
}

it("opens a marker's passage word for word, and goes back to the claim", async () => {
  await open();
  expect(screen.queryByRole("button", { name: "Tesis" })).toBeNull();
  await press("Fuente 2", "link");
  expect(screen.getByText("“We randomized 480 adults with type 2 diabetes.”")).toBeOnTheScreen();

  if (Platform.OS === "android") await perform(() => DeviceEventEmitter.emit("hardwareBackPress"));
  else await press("Volver a la respuesta");
  expect(screen.queryByText(/We randomized/)).toBeNull();
  expect(screen.getByRole("button", { name: "Compartir" })).toBeEnabled();
  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledTimes(2);
});

it("says what limits an answer, and copies it with references and warnings", async () => {
  const { query } = await open({
    sources: [
      aSource({ retracted: true }),
      aSource({ number: 2, preprint: true }),
      aSource({ number: 3 }),
    ],
    unavailableOrigins: ["europepmc"],
    droppedSentences: 2,
    filters: { lastYears: 5, region: "peru" },
    thesisMode: true,
  });
  for (const text of [
    evidenceTexts.retractedSince,
    evidenceTexts.scope,
    evidenceTexts.flags.retracted,
    evidenceTexts.flags.preprint,
    "Buscamos: examplin · cardiovascular mortality",
    "Filtros: Últimos 5 años, Perú",
    /^Omitimos 2 frases/,
    /^Europe PMC no respondió/,
    "Tesis",
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }

  await press("Copiar");
  expect(jest.mocked(setStringAsync).mock.lastCall?.[0].split(/\n+/)).toEqual([
    query.question,
    evidenceTexts.retractedSince,
    query.answerText,
    "Referencias",
    expect.stringMatching(/^\[1\] Example A, Sample BC\. .*\[Retracted\]$/),
    expect.stringMatching(/^\[2\] Example A/),
    evidenceTexts.disclaimer,
  ]);
});

it("lists the sources for a screen reader, with a way past them", async () => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(true);
  await open();
  await screen.findByText("Fuentes · 2");
  expect(screen.getByRole("button", { name: "Ir a la respuesta" })).toBeEnabled();
  expect(screen.getByRole("button", { name: "Compartir" })).toBeEnabled();
});

it("keeps uncited cards when there is no answer, and takes the question back to Ask", async () => {
  const { query } = await open({
    status: "no_sources",
    sentences: [],
    unavailableOrigins: ["pubmed"],
  });
  expect(screen.getByText("Fuentes no citadas · 2")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Reintentar" })).toBeEnabled();
  await press("Reformular");
  expect(await screen.findByLabelText("Tu pregunta")).toHaveDisplayValue(query.question);
});

it("names the cause of a failure, keeps emergency advice, and retries in its place", async () => {
  const question = "Mi papá no respira, ¿qué hago?";
  const { query, backend } = await open({
    ...UNANSWERED,
    question,
    status: "failed",
    failure: "search_timeout",
  });
  for (const text of ["La búsqueda de fuentes tardó demasiado.", "No se descontó", "SAMU 106"]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  await press("Reintentar");
  await screen.findByText("Consultando PubMed y Europe PMC");
  expect(backend.inputsTo(queryEndpoints.submit)).toMatchObject([{ question, retryOf: query.id }]);
});

it("shows a shared answer signed out, without actions, until its link ends", async () => {
  const services = createMemoryServices({ signedIn: false });
  services.backend.on(shareEndpoints.read, () => anAnsweredQuery());
  launch(services, "s/AbCdEf123456");
  expect(await screen.findAllByRole("listitem")).toHaveLength(2);
  expect(screen.queryByText(/^(Copiar|Compartir|Reportar respuesta)$|este mes/)).toBeNull();
  await press("Fuente 2", "link");
  expect(screen.queryByText("Ver resumen")).toBeNull();
  expect([...services.storage.values.values()].join()).not.toContain("ejemplina");

  services.backend.on(shareEndpoints.read, () => Promise.reject(refusal(404, "share_unavailable")));
  await perform(() => [false, true].forEach((focused) => focusManager.setFocused(focused)));
  await screen.findByText("Esta respuesta ya no está disponible");
  expect(screen.queryByRole("listitem")).toBeNull();
});

it("reads any sentence back from Markdown as the same text, with only its markers linked", () => {
  const markup = [
    ..."\\[]()!*_`<>&#-:\n a1",
    "[2]",
    "(c)",
    "+-",
    "&lt;",
    "<b>",
    "https://a.example",
  ];
  const spaced = (text: string) => text.replace(/\s+/g, " ").trim();
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...markup), size: "medium" }), (sentence) => {
      const tokens = sentenceParser.parse(sentenceMarkdown(sentence), {})[1]?.children ?? [];
      const shown = tokens.map(
        ({ type, content }) => ({ link_open: "[", link_close: "]", text: content })[type],
      );
      expect(spaced(shown.join(""))).toBe(spaced(sentence));
      expect(tokens.flatMap((token) => token.attrGet("href") ?? [])).toEqual(
        [...sentence.matchAll(/\[(\d+)\]/g)].map(([, number]) => number),
      );
    }),
  );
});

it("shows any abstract whole, tinting exactly its passage", () => {
  const abstracts = fc.string({ unit: fc.constantFrom("RESULTS: ", "\n", "β fell. ", "a") });
  const flat = (text: string) => text.replaceAll("\n", "");
  fc.assert(
    fc.property(abstracts, fc.nat(40), fc.nat(60), (abstract, start, end) => {
      const runs = abstractSections(abstract, [{ start, end }]).flat();
      const tinted = runs.map((run) => (run.supporting ? run.text : ""));
      expect(runs.map((run) => run.text).join("")).toBe(flat(abstract));
      expect(tinted.join("")).toBe(flat(abstract.slice(start, end)));
    }),
  );
});
