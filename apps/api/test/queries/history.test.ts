import { randomUUID } from "node:crypto";
import { answerLinks, answerReports, deletedQueries, queries } from "@sustento/db";
import { sql } from "drizzle-orm";
import { describe, expect, it, vi } from "vitest";
import { markQueryChanged } from "../../src/history/revisions";
import { MailError } from "../../src/mail/mailer";
import { gate, QUESTION, startQueryApi } from "./harness";

const api = await startQueryApi();
await api.startJobs();

describe("the history's cursor", () => {
  it("brings whole answers, later changes and deletions, to their owner alone", async () => {
    const user = await api.newAsker();
    const [shared, deleted] = [await user.ask(), await user.ask()];
    const { body: first } = await user.get("/history");
    expect(first).toMatchObject({ queries: [shared, deleted], deletedIds: [], more: false });

    await user.delete(`/queries/${deleted.id}`);
    await api.db.transaction(async (tx) => {
      await markQueryChanged(tx, user.id, shared.id);
      await tx.insert(answerLinks).values({ id: "abcdefghijkl", queryId: shared.id });
    });
    const { body: second } = await user.get(`/history?cursor=${first.cursor}`);
    expect(second).toMatchObject({
      queries: [{ id: shared.id, shareId: "abcdefghijkl" }],
      deletedIds: [deleted.id],
    });

    const nothing = { queries: [], deletedIds: [], more: false };
    expect((await user.get(`/history?cursor=${second.cursor}`)).body).toEqual({
      ...nothing,
      cursor: second.cursor,
    });
    expect((await (await api.newAsker()).get("/history")).body).toMatchObject(nothing);
    expect((await user.get("/history?cursor=99999999999")).status).toBe(400);
  });

  it("pages through a long history and skips nothing", async () => {
    const user = await api.newAsker();
    const rows = Array.from({ length: 120 }, (_, index) => ({
      id: randomUUID(),
      userId: user.id,
      revision: index + 1,
    }));
    const live = rows.filter(({ revision }) => revision % 3 !== 0);
    await api.db
      .insert(queries)
      .values(live.map((row) => ({ ...row, question: QUESTION, status: "no_sources" as const })));
    await api.db.insert(deletedQueries).values(rows.filter((row) => !live.includes(row)));

    const pages: string[][] = [];
    for (let cursor = 0, more = true; more;) {
      const { body } = await user.get(`/history?cursor=${cursor}`);
      pages.push([...body.queries.map(({ id }) => id), ...body.deletedIds]);
      ({ cursor, more } = body);
    }
    expect(pages.map((page) => page.length)).toEqual([50, 50, 20]);
    expect(pages.flat().sort()).toEqual(rows.map(({ id }) => id).sort());

    const headers = { ...user.headers, "Accept-Encoding": "gzip" };
    expect((await api.app.request("/history", { headers })).headers.get("Content-Encoding")).toBe(
      "gzip",
    );
  });
});

describe("a report", () => {
  it("reaches the operator after a mail outage, though its answer was deleted meanwhile", async () => {
    const user = await api.newAsker();
    const { id, sources } = await user.ask();
    vi.spyOn(api.services.mailer, "send").mockRejectedValueOnce(
      new MailError(`Refused: ${QUESTION}`),
    );
    const report = { reason: "harmful", comment: "La dosis no es esa." };
    expect((await user.post(`/queries/${id}/report`, report)).status).toBe(204);
    await user.delete(`/queries/${id}`);

    const failedJobs = sql`select id, last_error from graphile_worker.jobs where last_error is not null`;
    const job = await vi.waitUntil(async () => (await api.db.execute(failedJobs)).rows[0], 15_000);
    expect(job.last_error).not.toContain("ejemplina");
    await api.db.execute(
      sql`select graphile_worker.reschedule_jobs(array[${job.id}::bigint], run_at := now()), pg_notify('jobs:insert', '')`,
    );

    const mail = await vi.waitUntil(() => api.mails[0], 15_000);
    expect(mail).toMatchObject({
      to: "contacto@sustento.example",
      subject: "Respuesta reportada: puede causar daño",
    });
    for (const text of [report.comment, QUESTION, "Primera [1].", sources[0].url])
      expect(mail.text).toContain(text);
    expect(mail.text).not.toContain(user.email);
    await expect
      .poll(() => api.db.select().from(answerReports), { timeout: 15_000 })
      .toMatchObject([{ ...report, unmailedAnswer: null }]);
  });

  it("carries no patient's identifiers into the operator's mailbox", async () => {
    const user = await api.newAsker();
    const { id } = await user.ask({ question: "¿Ejemplina en paciente con DNI 45871236?" });
    await user.post(`/queries/${id}/report`, { reason: "other", comment: "Su celular: 987654321" });
    const mail = await vi.waitUntil(() => api.mails.find(({ text }) => text.includes(id)), 15_000);
    expect(mail.text).toMatch(/Su celular.*¿Ejemplina en paciente/s);
    expect(mail.text).not.toMatch(/45871236|987654321/);
  });

  it("is limited to ten an hour, and stuck mail keeps no answer waiting", async () => {
    const user = await api.newAsker();
    const { id } = await user.ask();
    const smtp = gate();
    vi.spyOn(api.services.mailer, "send").mockImplementation(() =>
      smtp.pass(new AbortController().signal),
    );
    const report = () => user.post(`/queries/${id}/report`, { reason: "other" });
    const replies = await Promise.all(Array.from({ length: 11 }, report));
    expect(replies.map(({ status }) => status).sort()).toEqual([...Array(10).fill(204), 429]);
    await smtp.reached;
    expect((await user.ask()).status).toBe("answered");
    smtp.open();
  });
});
