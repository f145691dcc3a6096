import { queryEndpoints } from "@sustento/shared";
import { anAnsweredQuery } from "@sustento/shared/testing";
import { filterEntries, groupByPeriod } from "@/lib/history-rows";
import { entryOf } from "@/services/history/history-index";
import { openUserSpace } from "@/services/user-space";
import { StorageFull } from "@/services/user-storage";
import { refusal } from "./support/memory-backend";
import { createMemoryServices } from "./support/memory-services";

function aPhone(answers: number, question?: string) {
  const services = createMemoryServices();
  const queries = Array.from({ length: answers }, (_, index) =>
    anAnsweredQuery({
      createdAt: new Date(2026, 0, 1, index).toISOString(),
      ...(question && { question }),
    }),
  );
  queries.forEach(services.backend.putQuery);
  const launch = (userId = "ana") =>
    openUserSpace(services, { token: "token", userId }, () => undefined);
  return { ...services, queries, launch };
}

describe("the phone's copy", () => {
  it("opens 3,000 of the longest questions offline, with no key near Android's 2 MB", async () => {
    const phone = aPhone(3000, "ñ".repeat(1000));
    await phone.launch().sync.run();
    phone.setOnline(false);
    const space = phone.launch();
    await space.history.pull().catch(() => undefined);
    expect(space.history.store.getState().entries).toHaveLength(3000);
    expect(await space.history.read(phone.queries[0].id)).toEqual(phone.queries[0]);
    expect(
      Math.max(...[...phone.storage.values.values()].map((value) => Buffer.byteLength(value))),
    ).toBeLessThan(300_000);
  });

  it("gives up its oldest answers, never an edit, when the store is full", async () => {
    const phone = aPhone(30);
    const space = phone.launch();
    await space.sync.run();
    phone.storage.capacity = phone.storage.size();
    await space.outbox.add({ kind: "revokeShare", shareId: "AAAAAAAAAAAA" });
    expect(await space.history.read(phone.queries[0].id)).toBeNull();
    expect(await space.history.read(phone.queries[29].id)).not.toBeNull();

    phone.storage.capacity = 0;
    await expect(
      space.outbox.add({ kind: "revokeShare", shareId: "BBBBBBBBBBBB" }),
    ).rejects.toThrow(StorageFull);
    const { outbox } = phone.launch();
    await outbox.loaded;
    for (const { store } of [space.outbox, outbox])
      expect(store.getState().edits).toMatchObject([{ shareId: "AAAAAAAAAAAA" }]);
  });

  it("keeps an edit through an outage and an expired sign-in, and sends it once, as its author", async () => {
    const phone = aPhone(2);
    const { id } = phone.queries[0];
    const before = phone.launch();
    await before.sync.run();
    phone.setOnline(false);
    await before.outbox.add({ kind: "deleteQuery", queryId: id });
    await before.sync.run();
    await before.close("unsynced");
    phone.setOnline(true);

    await phone.launch("beto").sync.run();
    expect(phone.backend.inputsTo(queryEndpoints.remove)).toEqual([]);
    await phone.launch().sync.run();
    await phone.launch().sync.run();
    expect(phone.backend.inputsTo(queryEndpoints.remove)).toEqual([{ id }]);
  });

  it.each([401, 429, 500, 503])("holds an edit that got a %i", async (status) => {
    const phone = aPhone(1);
    phone.backend.on(queryEndpoints.remove, () => Promise.reject(refusal(status, "unavailable")));
    const { outbox, sync } = phone.launch();
    await outbox.add({ kind: "deleteQuery", queryId: phone.queries[0].id });
    await sync.run();
    expect(outbox.store.getState().edits).toHaveLength(1);
  });

  it("is invisible to another account, and a late reply leaves nothing after sign-out", async () => {
    const phone = aPhone(1);
    const space = phone.launch();
    await space.sync.run();
    expect(await phone.launch("beto").history.read(phone.queries[0].id)).toBeNull();
    await space.outbox.add({ kind: "revokeShare", shareId: "AAAAAAAAAAAA" });
    await Promise.all([space.history.save(anAnsweredQuery()), space.close("unsynced")]);
    await space.close("nothing");
    await space.history.save(anAnsweredQuery());
    expect([...phone.storage.values.keys()]).toEqual([]);
  });

  it("does not bring back a deleted query, or restart a finished one", async () => {
    const phone = aPhone(2);
    const [gone, finished] = phone.queries;
    const { history, sync } = phone.launch();
    await phone.backend.call(queryEndpoints.remove, { id: gone.id });
    await sync.run();
    await history.save(gone);
    await history.save({ ...finished, status: "drafting" });
    expect(history.store.getState().entries).toMatchObject([
      { id: finished.id, status: "answered" },
    ]);
  });
});

describe("the History list", () => {
  function grouped(today: string, ...times: string[]) {
    const entries = times.map((time) =>
      entryOf(anAnsweredQuery({ createdAt: new Date(time).toISOString() })),
    );
    return groupByPeriod(entries, new Date(`${today}T00:00`).getTime())
      .map((row) => (row.kind === "heading" ? row.period.name : "·"))
      .join(" ");
  }

  it("puts each query under the first period that holds it, with weeks from Monday", () => {
    expect(
      grouped(
        "2027-01-07",
        "2027-01-07T00:00",
        "2027-01-06T23:59",
        "2027-01-05T12:00",
        "2027-01-04T00:00",
        "2027-01-03T23:59",
        "2026-01-20T10:00",
      ),
    ).toBe("today · yesterday · week · · month · month ·");
    expect(grouped("2027-01-04", "2027-01-05T01:00", "2027-01-03T10:00", "2027-01-02T10:00")).toBe(
      "today · yesterday · month ·",
    );
    expect(grouped("2027-01-02", "2026-12-29T10:00", "2026-12-27T10:00")).toBe("week · month ·");
  });

  it("filters by words in any order, ignoring case and accents", () => {
    const entries = ["¿Anemia ferropénica en niños?", "¿Anemia en gestantes?"].map((question) =>
      entryOf(anAnsweredQuery({ question })),
    );
    expect(filterEntries(entries, "  ¿NINOS   ferropenica? ")).toEqual([entries[0]]);
    expect(filterEntries(entries, "anémia")).toEqual(entries);
    expect(filterEntries(entries, ".*")).toEqual([]);
  });
});
