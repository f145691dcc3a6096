import { randomUUID } from "node:crypto";
import { afterAll, afterEach, expect, test } from "vitest";
import { METFORMIN } from "../support/api-client";
import { startTestStack } from "../support/test-stack";

const stack = await startTestStack();
afterEach(stack.reset);
afterAll(stack.stop);

const BROKEN_REPLIES = ["outage", "error_in_200", "http_500", "garbage", "half_body"] as const;

async function askAsNewUser(question = METFORMIN) {
  const user = await stack.newUser();
  const query = await user.ask(question);
  return { ...query, used: (await user.get("/account")).quota.used };
}

test("sources come first, then each whole sentence while the model still writes", async () => {
  const user = await stack.newUser();
  const hold = stack.model.holdDraft(2);
  const { id } = await user.post("/queries", { id: randomUUID(), question: METFORMIN });
  const read = () => user.get(`/queries/${id}`);

  await hold.reached;
  expect((await read()).sources).toHaveLength(8);
  await expect
    .poll(read)
    .toMatchObject({ status: "drafting", sentences: [expect.anything(), expect.anything()] });
  hold.release();
  await expect.poll(read).toMatchObject({ status: "answered", countedAgainstQuota: true });
});

test("the databases get English terms, and nothing of the patient", async () => {
  const query = await askAsNewUser(`Paciente Rosa Quispe, DNI 45678912. ${METFORMIN}`);

  expect(query).toMatchObject({ status: "answered", used: 1 });
  const sent = JSON.stringify(stack.literature.requests);
  expect(sent).toContain("cardiovascular");
  expect(sent).not.toMatch(/quispe|45678912|mortalidad/i);
  expect(JSON.stringify(stack.model.requests)).not.toContain("45678912");
});

test("an unsupported sentence is left out, and the rest stays", async () => {
  stack.faults.set("draft", "unsupported_sentence");
  const query = await askAsNewUser();

  expect(query).toMatchObject({ status: "answered", droppedSentences: 1 });
  expect(query.sentences).toHaveLength(6);
  expect(query.answerText).not.toContain("curó");
});

test.for([
  ["literature", "no_hits", 0],
  ["draft", "uncited", 8],
] as const)("%s with %s is no_sources, uncharged", async ([target, fault, sources]) => {
  stack.faults.set(target, fault);
  const query = await askAsNewUser();

  expect(query).toMatchObject({ status: "no_sources", used: 0 });
  expect(query.sources).toHaveLength(sources);
});

test.for(["pubmed", "europepmc"] as const)("with %s down, the other answers", async (origin) => {
  stack.faults.set(origin, "outage");
  expect(await askAsNewUser()).toMatchObject({ status: "answered", unavailableOrigins: [origin] });
});

test("with no plan from the model, the glossary's is searched", async () => {
  stack.faults.set("plan", "garbage");
  expect(await askAsNewUser()).toMatchObject({ status: "answered" });
});

test.for(
  BROKEN_REPLIES.flatMap((fault) => [
    ["literature", fault, "search_unavailable"] as const,
    ["draft", fault, "model_unavailable"] as const,
    ["check", fault, "check_unavailable"] as const,
  ]),
)("%s with %s fails as %s, uncharged", async ([target, fault, failure]) => {
  stack.faults.set(target, fault);
  expect(await askAsNewUser()).toMatchObject({ status: "failed", failure, sentences: [], used: 0 });
});
