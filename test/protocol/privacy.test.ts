import { randomUUID } from "node:crypto";
import { afterAll, expect, it } from "vitest";
import { DENGUE, newEmail } from "../support/api-client";
import { sampleRequests } from "../support/sample-requests";
import { startTestStack } from "../support/test-stack";

const stack = await startTestStack();
afterAll(() => stack.stop());

const PUBLIC_CALLS =
  /^(\w+ \/auth\/(?!session)|get \/(health|invites\/|shares\/)|post .*notifications)/;

/** Each table that hangs from `users`, with its place in the export. Null: ids kept for syncing. */
const EXPORTED_AS = {
  answer_links: "sharedLinks.0.id",
  answer_reports: "reports.0.comment",
  charges: "charges.0.state",
  consents: "consents.0.version",
  deleted_queries: null,
  devices: "devices.0.deviceHash",
  email_codes: "pendingAddresses.0.email",
  entitlements: "purchases",
  former_addresses: "formerAddresses.0.addressHash",
  platform_identities: "platformIdentities.0.subject",
  queries: "queries.0.answerText",
  quota_periods: "monthlyUsage.0.used",
  referrals: "invitesReceived.0.status",
  sessions: "signIns.0.expiresAt",
  sources: "queries.0.sources.0.title",
  thesis_collections: "collections.0.name",
  thesis_operations: null,
  thesis_references: "collections.0.references.0.title",
  users: "account.email",
};

async function rowsOf(tables: string[]) {
  const selects = tables.map((table) => `select '${table} ' || r::text as text from ${table} r`);
  return (await stack.sql(selects.join(" union all "))).map(({ text }) => text);
}

/** Someone who has used every part of the product, and whose own words all hold `secret`. */
async function aBusyUser() {
  const secret = `reservado${randomUUID().replace(/[^a-f]/g, "")}`;
  const { referralCode } = await (await stack.newUser()).get("/account");
  const user = await stack.newUser(newEmail(), { referralCode, deviceId: secret });
  const [email, nextEmail] = [newEmail("unmsm.edu.pe"), newEmail()];
  await user.post("/account/email/code", { email });
  await user.post("/account/email", { email, code: await stack.inbox.nextCode(email) });
  await user.post("/account/email/code", { email: nextEmail });
  await stack.sql(
    "insert into platform_identities (provider, subject, user_id) values ('google', $1, $2)",
    [secret, user.userId],
  );

  const kept = await user.ask(`${DENGUE} ${secret}`);
  const [shared, deleted] = [await user.ask(), await user.ask()];
  const link = await user.post("/shares", { queryId: shared.id });
  await user.delete(`/queries/${deleted.id}`);
  await user.post(`/queries/${kept.id}/report`, { reason: "other", comment: secret });

  const [collectionId, referenceId] = [randomUUID(), randomUUID()];
  const references = [{ id: referenceId, paper: { ...kept.sources[0], title: secret } }];
  for (const edit of [
    { type: "create", name: secret },
    { type: "add", references },
  ]) {
    await user.post("/thesis/operations", {
      operation: { id: randomUUID(), collectionId, ...edit },
    });
  }
  await expect
    .poll(() => stack.sql("select from answer_reports where unmailed_answer is not null"), {
      timeout: 20_000,
    })
    .toEqual([]);

  const mailboxes = [user.email, email, nextEmail].map((address) => address.split("@")[0]);
  return {
    ...user,
    email,
    link,
    secret,
    ids: [kept.id, shared.id, deleted.id, link.id, collectionId, referenceId],
    traces: new RegExp([secret, user.userId, ...mailboxes].join("|")),
  };
}

it("lets neither a stranger nor nobody read or change a user's data, by any documented route", async () => {
  const owner = await aBusyUser();
  const document = await owner.get("/openapi.json");
  const view = async () => ({ ...(await owner.get("/account/export")), exportedAt: null });
  const [viewBefore, rowsBefore] = [await view(), await rowsOf(Object.keys(EXPORTED_AS))];

  const operations = Object.entries(document.paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({ path, method, operation })),
  );
  expect(operations.length).toBeGreaterThan(20);
  for (const { path, method, operation } of operations) {
    const name = `${method} ${path}`;
    const requests = sampleRequests(document, path, operation, owner);
    const repliesWith = (headers) =>
      Promise.all(
        requests.map(async ({ path, body }) => {
          const response = await fetch(stack.apiUrl + path, { method, headers, body });
          return { status: response.status, text: await response.text() };
        }),
      );
    const toNobody = await repliesWith({ "Content-Type": "application/json" });
    const toStranger = await repliesWith((await stack.newUser()).headers);

    for (const { status, text } of [...toNobody, ...toStranger]) {
      expect(text, name).not.toMatch(owner.traces);
      expect(status, name).not.toBe(500);
    }
    if (PUBLIC_CALLS.test(name)) continue;
    for (const { status } of toNobody) expect(status, name).toBe(401);
    if (path.includes("{")) for (const { status } of toStranger) expect(status, name).toBe(404);
    const wellFormed = toStranger.filter(({ text }) => !text.includes("invalid_request"));
    expect(wellFormed, `${name} needs a valid sample in sample-requests.ts`).not.toEqual([]);
  }

  const rowsAfter = await rowsOf(Object.keys(EXPORTED_AS));
  expect(rowsBefore.filter((row) => !rowsAfter.includes(row))).toEqual([]);
  expect(
    rowsAfter.filter((row) => row.includes(owner.secret) && !rowsBefore.includes(row)),
  ).toEqual([]);
  expect(await view()).toEqual(viewBefore);
});

it("exports from every table that hangs from a user, and none of our secrets", async () => {
  const tables = await stack.sql(`
    with recursive owned(id) as (
      select 'users'::regclass::oid
      union select conrelid from pg_constraint join owned on confrelid = owned.id
    ) select id::regclass::text as name from owned`);
  expect(tables.map(({ name }) => name).sort()).toEqual(Object.keys(EXPORTED_AS));

  const exported = await (await aBusyUser()).get("/account/export");
  for (const place of Object.values(EXPORTED_AS).filter(Boolean))
    expect(exported).toHaveProperty(place);
  expect(JSON.stringify(exported)).not.toMatch(/tokenHash|codeHash|sealedGrant/);
});

it("leaves no text, address or id of a deleted user in any table, and stops their running query", async () => {
  const tables = await stack.sql(`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')`);
  const names = tables.map(({ name }) => name);
  expect(names).toContain("graphile_worker._private_jobs");

  const user = await aBusyUser();
  const traces = async () => (await rowsOf(names)).filter((row) => user.traces.test(row));
  stack.faults.set("mail", "outage");
  await user.post(`/queries/${user.ids[1]}/report`, { reason: "other", comment: user.secret });
  const draft = stack.model.holdDraft();
  const running = expect(user.ask(`${DENGUE} ${user.secret}`)).rejects.toThrow("401");
  await draft.reached;
  expect((await traces()).length).toBeGreaterThan(15);

  await user.delete("/account");
  expect((await fetch(user.link.url)).status).toBe(404);
  await running;
  // The cancelled job, which names the user's id, takes a moment to leave the queue.
  await expect.poll(traces, { timeout: 20_000 }).toEqual([]);
  draft.release();
});
