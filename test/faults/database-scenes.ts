import { setTimeout as sleep } from "node:timers/promises";
import { waitUntil } from "../cluster/cluster";
import { send } from "../cluster/requests";
import type { LinkState } from "./database-link";
import type { Scene } from "./scene";
import type { World } from "./world";

const HANG_MS = 15_000;

function untilAnswersAreUnderWay(world: World) {
  const started = "select from queries where status in ('searching', 'drafting')";
  return waitUntil("answers are under way", async () => (await world.sql(started)).length > 1);
}

async function cutLink(world: World, state: LinkState) {
  const { token } = await world.newUser();
  await untilAnswersAreUnderWay(world);
  world.link.set(state);
  const probes = world.processes.flatMap(({ url }) =>
    ["/health", "/account", "/history"].map(async (path) => {
      const signal = AbortSignal.timeout(HANG_MS);
      const status = await send(url, { token, path, signal }).then(({ status }) => status, String);
      world.check("replies", status === 503, `${path} gave ${status} with the link ${state}`);
    }),
  );
  await Promise.all([...probes, sleep(world.scale.databaseCutMs)]);
  world.link.set("sound");
}

export const databaseCut: Scene = {
  name: "the database cut",
  strike: (world) => cutLink(world, "reset"),
};

export const databaseSilent: Scene = {
  name: "the database's link silent",
  strike: (world) => cutLink(world, "silent"),
};

export const listenCut: Scene = {
  name: "the LISTEN connections cut",
  failsNone: true,
  async strike(world) {
    await untilAnswersAreUnderWay(world);
    const cut = `
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and (query ilike 'listen %' or query = 'select')`;
    await waitUntil("a listener is cut", async () => (await world.sql(cut)).length > 0);
  },
};

export const monthRollover: Scene = {
  name: "the month ending in mid-answer",
  async strike(world) {
    // Refunds are what could go to the wrong month.
    world.standIns.faults.set("draft", () => (world.chance(0.5) ? "uncited" : null));
    const limaMonth = "date_trunc('month', now() at time zone 'America/Lima')";
    await world.sql(`
      update clock set ahead = ahead - interval '3 s'
        + ((${limaMonth} + interval '1 month') at time zone 'America/Lima' - now())`);
    const [{ ending }] = await world.sql(`select ${limaMonth}::text as ending`);
    await waitUntil("the new month has queries", async () => {
      const periods = await world.sql("select from quota_periods where period_start > $1", [
        ending,
      ]);
      return periods.length > 0;
    });
  },
};
