import { isDeepStrictEqual } from "node:util";
import { TOPICS } from "@sustento/dev-server/library/index";
import type { User } from "../cluster/cluster";
import { call } from "./phone";
import type { Asked, World } from "./world";

const WRONG_ROWS = [
  [
    "quota",
    `select user_id, period_start, used, held from quota_periods
     full join (
       select user_id, period_start, count(*) as held from charges
       where state in ('reserved', 'charged') group by 1, 2
     ) ledger using (user_id, period_start)
     where coalesce(used, 0) <> coalesce(held, 0)`,
  ],
  [
    "quota",
    `select id, status, state from queries left join charges on query_id = id
     where state is null or (status = 'answered') <> (state = 'charged')`,
  ],
  [
    "quota",
    `select query_id, period_start from charges
     where period_start <> date_trunc('month', created_at at time zone 'America/Lima')`,
  ],
  ["doubled", "select id, status from queries where status in ('searching', 'drafting')"],
  ["doubled", "select query_id, state from charges where state = 'reserved'"],
] as const;

async function auditLedger(world: World) {
  for (const [invariant, statement] of WRONG_ROWS)
    for (const row of await world.sql(statement))
      world.check(invariant, false, JSON.stringify(row));

  const charges = await world.sql("select query_id, state from charges");
  const states = new Map(charges.map((charge) => [charge.query_id, charge.state]));
  const owned = world.journal.filter(({ deleted }) => deleted !== "account");
  world.check(
    "doubled",
    states.size === owned.length,
    `${states.size} charges for ${owned.length} queries`,
  );
  for (const { id, events } of owned.filter(({ deleted }) => deleted)) {
    const readForFree =
      events.some(({ event }) => event === "sentence") && states.get(id) === "cancelled";
    world.check("quota", !readForFree, `${id} was read, deleted and refunded`);
  }
}

async function auditQuery(world: World, asked: Asked, stranger: User) {
  const { id, user, events, deleted, endedShareId } = asked;
  const path = `/queries/${id}`;
  const outline = `${id}: ${events.map((each) => `${each.id} ${each.event}`).join(", ")}`;
  world.check(
    "events",
    events.every((each, index) => each.id === index + 1),
    outline,
  );

  const theirs = await call(world, { token: stranger.token, path });
  world.check("readable", theirs.status === 404, `${id} gave a stranger ${theirs.status}`);
  if (endedShareId) {
    const { status } = await call(world, { path: `/shares/${endedShareId}` });
    world.check("readable", status === 404, `the ended link of ${id} gave ${status}`);
  }

  const { status, body: stored } = await call(world, { token: user.token, path });
  if (deleted) {
    const gone = deleted === "account" ? 401 : 404;
    return world.check("readable", status === gone, `deleted ${id} gave ${status}`);
  }
  world.check("doubled", status === 200, `${id} gave its owner ${status}`);
  const dataOf = (name: string) =>
    events.filter(({ event }) => event === name).map(({ data }) => data);
  const endsOnce = dataOf("done").length === 1 && events.at(-1).data.status === stored.status;
  const sentences = stored.status === "answered" ? dataOf("sentence") : [];
  world.check("events", endsOnce && isDeepStrictEqual(sentences, stored.sentences), outline);
}

function auditLog({ log, journal, check }: World) {
  const texts = ["@example.com", ...TOPICS.map(({ question }) => question)];
  const secrets = new Set(journal.flatMap(({ user, endedShareId }) => [user.token, endedShareId]));
  for (const line of log) {
    const leaks =
      texts.some((text) => line.includes(text)) ||
      line.split(/[^\w-]+/).some((word) => secrets.has(word));
    check("logs", !leaks, line);
  }
}

/** Compares what users saw with what the database holds and the API now serves. */
export async function audit(world: World) {
  for (const each of world.processes)
    world.check("processes", !each.hasEnded(), "a process crashed");
  await auditLedger(world);
  const stranger = await world.newUser();
  const unaudited = world.journal.values();
  const auditor = async () => {
    for (const asked of unaudited) await auditQuery(world, asked, stranger);
  };
  await Promise.all(Array.from({ length: 8 }, auditor));
  auditLog(world);
}
