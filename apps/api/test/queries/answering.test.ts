import { describe, expect, it } from "vitest";
import { startQueryApi } from "./harness";

const api = await startQueryApi();
await api.startJobs();

describe("an answered query", () => {
  it("streams its sources, then each checked sentence, and is charged once", async () => {
    const user = await api.newAsker();
    const id = await user.start();
    const events = await user.events(id);
    expect(events.map(({ id, event }) => `${id} ${event}`)).toEqual([
      "1 status",
      "2 sources",
      "3 status",
      "4 sentence",
      "5 sentence",
      "6 done",
    ]);
    expect(await user.ended(id)).toMatchObject({
      status: "answered",
      countedAgainstQuota: true,
      answerText: "Primera [1]. Segunda [1].",
      droppedSentences: 1,
      sources: [{ number: 1, authors: ["Example A", "Sample BC"] }, { number: 2 }],
    });
    expect(await user.quota()).toMatchObject({ used: 1, remaining: 9 });
    expect((await user.get("/history")).body.queries).toHaveLength(1);
    expect((await user.delete(`/queries/${id}`)).status).toBe(204);
  });
});
