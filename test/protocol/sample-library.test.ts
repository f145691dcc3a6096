import { SAMPLE_RECORDS, TOPICS } from "@sustento/dev-server/library/index";
import { afterAll, expect, test } from "vitest";
import { METFORMIN } from "../support/api-client";
import { startTestStack } from "../support/test-stack";

const stack = await startTestStack();
afterAll(stack.stop);

const FILTERS = [
  { lastYears: 10 },
  { region: "peru" },
  { region: "latin_america" },
  { openAccess: true },
  { studyTypes: ["meta_analysis", "systematic_review"] },
];

test.concurrent.for(TOPICS)("$name gets a whole answer with its passages", async ({ question }) => {
  const query = await (await stack.newUser()).ask(question);

  expect(query).toMatchObject({ status: "answered", droppedSentences: 0, unavailableOrigins: [] });
  expect(query.sources).toHaveLength(8);
  expect(query.sentences).toHaveLength(6);
  for (const { text, citations } of query.sentences) {
    const [{ number, passage }] = citations;
    const { abstract, doi } = query.sources[number - 1];
    const record = SAMPLE_RECORDS.find((candidate) => candidate.doi === doi);
    expect(text).toBe(`${record.finding} [${number}].`);
    expect(record.abstract).toContainEqual({
      label: "RESULTS",
      text: abstract.slice(passage?.start, passage?.end),
    });
  }
});

test.concurrent.for(TOPICS.slice(0, 3))(
  "the example on $name can be filtered and followed up",
  async ({ question }) => {
    const user = await stack.newUser();
    for (const filters of FILTERS) {
      expect(await user.ask(question, { filters })).toMatchObject({ filters, status: "answered" });
    }
    const { id } = await user.ask(question);
    const followUp = await user.ask("¿y en gestantes?", { followUpOf: id });
    expect(followUp.restatement).toBe(question.replace("?", " en gestantes?"));
    expect(followUp.sentences[0].text).toMatch(/gestantes|embarazo/);
  },
);

test("both databases contribute, and the retracted trial is left out", async () => {
  const { sources } = await (await stack.newUser()).ask(METFORMIN);

  expect(new Set(sources.map(({ origin }) => origin))).toEqual(new Set(["pubmed", "europepmc"]));
  expect(sources.find(({ authors }) => authors.length === 8).doi).toMatch(/^10\.5555\//);
  expect(sources.map(({ title }) => title).join()).not.toContain("abolishes");
});
