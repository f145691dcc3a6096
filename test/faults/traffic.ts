import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { entitlements } from "@sustento/db";
import { TOPICS } from "@sustento/dev-server/library/index";
import { aSubscription } from "../../apps/api/test/support/a-subscription";
import type { User } from "../cluster/cluster";
import { call, callAndLoseReply, follow } from "./phone";
import type { Asked, World } from "./world";

/** How often each thing happens: per query, but per event for `cutStream`. */
export interface Habits {
  loseSubmitReply?: number;
  cutStream?: number;
  raceTheEnding?: number;
}

type Deed = (world: World, asked: Asked) => Promise<unknown>;

const deleteQuery: Deed = async (world, asked) => {
  asked.deleted = "query";
  const request = { token: asked.user.token, method: "DELETE", path: `/queries/${asked.id}` };
  const { status } = await call(world, request);
  world.check("replies", status === 204, `deleting ${asked.id} gave ${status}`);
};

const deleteAccount: Deed = async (world, { user }) => {
  for (const asked of world.journal) if (asked.user === user) asked.deleted = "account";
  const { status } = await call(world, { token: user.token, method: "DELETE", path: "/account" });
  world.check("replies", status === 204, `deleting an account gave ${status}`);
};

const downgrade: Deed = (world, { user }) =>
  world.sql("update entitlements set active = false where user_id = $1", [user.id]);

/** Strikes either before the first sentence, or around the last. */
async function race(world: World, asked: Asked, ended: Promise<unknown>) {
  const deed = world.pick([deleteQuery, deleteQuery, deleteAccount, downgrade]);
  if (deed === downgrade)
    await world.foundation.db.insert(entitlements).values(aSubscription(asked.user.id));
  const afterEvents = world.pick([1, 3, 8, 9, 9]);
  let isOver = false;
  ended.finally(() => (isOver = true)).catch(() => undefined);
  while (!isOver && asked.events.length < afterEvents) await sleep(2);
  await deed(world, asked);
}

async function shareThenEndLink(world: World, asked: Asked) {
  const { token } = asked.user;
  const link = await call(world, { token, path: "/shares", body: { queryId: asked.id } });
  world.check("replies", link.status === 200, `sharing ${asked.id} gave ${link.status}`);
  asked.endedShareId = link.body.id;
  if (world.chance(0.5)) await deleteQuery(world, asked);
  else await call(world, { token, method: "DELETE", path: `/shares/${link.body.id}` });
}

/** Undefined when the user has no queries left. */
async function askOnce(world: World, user: User, habits: Habits) {
  const body = { id: randomUUID(), question: world.pick(TOPICS).question };
  const submit = { token: user.token, path: "/queries", body };
  if (world.chance(habits.loseSubmitReply)) await callAndLoseReply(world, submit);
  const { status } = await call(world, submit);
  world.check("replies", status === 200 || status === 402, `submitting ${body.id} gave ${status}`);
  if (status !== 200) return undefined;

  const asked: Asked = { id: body.id, user, events: [] };
  world.journal.push(asked);
  const ended = follow(world, asked, habits.cutStream);
  await Promise.all([ended, world.chance(habits.raceTheEnding) && race(world, asked, ended)]);
  if (outcomeOfAsked(asked) === "answered" && world.chance(0.1))
    await shareThenEndLink(world, asked);
  return asked;
}

export function outcomeOfAsked({ deleted, events }: Asked) {
  const ending = events.at(-1)?.data;
  return deleted ? "deleted" : String(ending?.failure ?? ending?.status);
}

/** Users ask one question after another for as long as `goOn` says, then see their last one out. */
export async function runTraffic(world: World, habits: Habits, goOn: () => boolean) {
  async function asker() {
    let user = await world.newUser();
    while (goOn()) {
      const asked = await askOnce(world, user, habits);
      if (!asked || asked.deleted === "account") user = await world.newUser();
    }
  }
  await Promise.all(Array.from({ length: world.scale.askers }, asker));
}
