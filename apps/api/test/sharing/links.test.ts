import { randomUUID } from "node:crypto";
import { queries, sources } from "@sustento/db";
import type { Paper } from "@sustento/shared";
import { anAnsweredQuery, aPaper } from "@sustento/shared/testing";
import { describe, expect, it } from "vitest";
import { startTestApi } from "../support/api";

const api = await startTestApi();

async function anOwner(
  query: Partial<typeof queries.$inferInsert> = {},
  paper: Partial<Paper> = {},
) {
  const user = await api.signIn();
  const { id: queryId, question, sentences, searchTerms } = anAnsweredQuery();
  await api.db.insert(queries).values({
    id: queryId,
    userId: user.id,
    status: "answered",
    revision: 0,
    question,
    sentences,
    searchTerms,
    ...query,
  });
  await api.db
    .insert(sources)
    .values([1, 2].map((number) => ({ queryId, number, paper: aPaper(paper) })));
  return { ...user, queryId, share: () => user.post("/shares", { queryId }) };
}

async function publicViews(id: string) {
  const [page, json] = await Promise.all([
    api.nobody.get(`/s/${id}`),
    api.nobody.get(`/shares/${id}`),
  ]);
  return { page, json, text: page.body + JSON.stringify(json.body) };
}

describe("a link", () => {
  it("is one per query, even when asked for many times at once", async () => {
    const owner = await anOwner();
    const replies = await Promise.all(Array.from({ length: 5 }, owner.share));
    const { id, url } = replies[0].body;
    expect(replies.map(({ body }) => body.id)).toEqual(Array(5).fill(id));
    expect(url).toMatch(/^https:\/\/sustento\.example\/s\/[0-9A-Za-z]{12}$/);
    expect((await owner.get("/shares")).body.shares).toMatchObject([
      { id, url, queryId: owner.queryId },
    ]);
  });

  it.each(["searching", "drafting", "no_sources", "failed"] as const)(
    "is refused for a query that is %s",
    async (status) => {
      const owner = await anOwner({ status });
      expect(await owner.share()).toMatchObject({
        status: 409,
        body: { error: { code: "not_answered" } },
      });
    },
  );

  it("cannot be made, listed or revoked by someone else", async () => {
    const [owner, other] = [await anOwner(), await api.signIn()];
    const { id } = (await owner.share()).body;
    expect((await other.post("/shares", { queryId: owner.queryId })).status).toBe(404);
    expect((await other.delete(`/shares/${id}`)).status).toBe(404);
    expect((await other.get("/shares")).body.shares).toEqual([]);
    expect((await publicViews(id)).page.status).toBe(200);
  });

  it("reaches the owner's other phones when made and when revoked", async () => {
    const owner = await anOwner();
    const { id } = (await owner.share()).body;
    const made = (await owner.get("/history")).body;
    expect(made.queries).toMatchObject([{ shareId: id }]);
    await owner.delete(`/shares/${id}`);
    expect((await owner.get(`/history?cursor=${made.cursor}`)).body.queries).toMatchObject([
      { shareId: null },
    ]);
  });

  it("still opens with the punctuation that a chat attaches to it", async () => {
    const { id } = (await (await anOwner()).share()).body;
    const { body } = await api.nobody.get(`/s/${id}`);
    for (const tail of ["/", ".", ").", "%20", "%C2%BB", "?utm_source=chat"])
      expect((await api.nobody.get(`/s/${id}${tail}`)).body).toBe(body);
    expect((await api.nobody.get(`/s/${id}0`)).status).toBe(404);
  });

  it("looks the same revoked, deleted or unknown, and sharing again does not revive it", async () => {
    const owner = await anOwner();
    const revoked = (await owner.share()).body.id;
    await owner.delete(`/shares/${revoked}`);
    const deleted = (await owner.share()).body.id;
    expect(deleted).not.toBe(revoked);
    const gone = await publicViews(revoked);
    expect([gone.page.status, gone.json.status]).toEqual([404, 404]);
    expect(gone.page.body).toContain("Esta respuesta ya no está disponible");

    await owner.delete(`/queries/${owner.queryId}`);
    expect((await publicViews(deleted)).text).toBe(gone.text);
    expect((await publicViews("AAAAAAAAAAAA")).text).toBe(gone.text);
    expect((await publicViews("%00'")).page.body).toBe(gone.page.body);
  });
});

describe("what a link shows", () => {
  it("is the question, sources, answer and disclaimer, never cached or indexed", async () => {
    const { id } = (await (await anOwner()).share()).body;
    const { page, json } = await publicViews(id);
    expect(page.body).toMatch(
      /La ejemplina reduce.*Examplin and cardiovascular.*J Imagin Med · 2024.*redujo la mortalidad.*No reemplaza la consulta.*Abrir en la app/s,
    );
    expect(page.body).toContain(`href="sustento://s/${id}"`);
    expect(page.body.split("</head>")[0]).not.toContain("ejemplina");
    expect(page.headers.get("Referrer-Policy")).toBe("no-referrer");
    for (const { headers } of [page, json]) {
      expect(headers.get("Cache-Control")).toBe("no-store");
      expect(headers.get("X-Robots-Tag")).toContain("noindex");
    }
  });

  it("holds no owner, abstract, patient identifier or earlier question", async () => {
    const followUpOf = randomUUID();
    const owner = await anOwner({
      question: "¿y en ella?",
      restatement: "¿Ejemplina en paciente con DNI 45871236?",
      followUpOf,
    });
    const { text } = await publicViews((await owner.share()).body.id);
    expect(text).toContain("¿Ejemplina en paciente con");
    for (const secret of [
      owner.id,
      owner.email,
      owner.queryId,
      followUpOf,
      "45871236",
      "We randomized",
      "y en ella",
    ]) {
      expect(text).not.toContain(secret);
    }
  });

  it("keeps markup as text", async () => {
    const markup = `"><script>alert(1)</script><img src=x> $t(pages:tagline) {{x}}`;
    const sentences = [{ text: `${markup} [1].`, citations: [{ number: 1, passage: null }] }];
    const owner = await anOwner(
      { question: markup, sentences, searchTerms: [[markup]] },
      { title: markup, journalAbbreviation: markup },
    );
    const { page } = await publicViews((await owner.share()).body.id);
    expect(page.body).not.toMatch(/<script|<img/);
    expect(page.body.split("&lt;img src=x&gt; $t(pages:tagline) {{x}}")).toHaveLength(8);
  });

  it("warns when a cited paper has been retracted", async () => {
    const owner = await anOwner({}, { retracted: true });
    const { page } = await publicViews((await owner.share()).body.id);
    expect(page.body).toMatch(/Retractado.*fue retractado después/s);
  });
});
