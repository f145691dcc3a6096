import { waitUntil } from "../cluster/cluster";
import type { Scene } from "./scene";
import type { World } from "./world";

const RUNNING = "select id from queries where status in ('searching', 'drafting')";

/** Holds the drafts in mid-answer, and gives the process that is working on most of them. */
async function catchMidAnswer(world: World) {
  const hold = world.standIns.model.holdDraft(2);
  await waitUntil("every user is in mid-answer", async () => {
    const held = await world.sql("select sentences from queries where status = 'drafting'");
    return held.length === world.scale.askers && held.some(({ sentences }) => sentences.length > 0);
  });
  const loads = await Promise.all(
    world.processes.map((each) => each.metric("sustento_running_answers")),
  );
  const index = loads.indexOf(Math.max(...loads));
  const ids = (await world.sql(RUNNING)).map(({ id }) => id);

  /** Call it as soon as the process is struck. */
  async function awaitRelease() {
    const struckAt = performance.now();
    hold.release();
    await waitUntil(
      "the struck process's queries are released",
      async () => (await world.sql(`${RUNNING} and id = any($1)`, [ids])).length === 0,
    );
    world.releaseMs.push(performance.now() - struckAt);
    const failed = await world.sql("select from queries where status = 'failed' and id = any($1)", [
      ids,
    ]);
    const counts = `${failed.length} failed, and the struck process ran ${loads[index]}`;
    world.check("failed", failed.length > 0 && failed.length <= loads[index], counts);
  }
  return { index, victim: world.processes[index], awaitRelease };
}

export const kill: Scene = {
  name: "kill -9 in mid-answer",
  async strike(world) {
    const { index, victim, awaitRelease } = await catchMidAnswer(world);
    await victim.end("SIGKILL");
    [world.processes[index]] = await Promise.all([world.startProcess(), awaitRelease()]);
  },
};

export const freeze: Scene = {
  name: "a long freeze in mid-answer",
  async strike(world) {
    const { victim, awaitRelease } = await catchMidAnswer(world);
    victim.signal("SIGSTOP");
    await awaitRelease();
    // It wakes up believing that it still runs those queries.
    victim.signal("SIGCONT");
  },
};

export const rollingRestart: Scene = {
  name: "a rolling restart",
  failsNone: true,
  async strike(world) {
    for (const [index, old] of world.processes.entries()) {
      const [fresh, exitCode] = await Promise.all([world.startProcess(), old.end("SIGTERM")]);
      world.check("processes", exitCode === 0, `SIGTERM gave the exit code ${exitCode}`);
      world.processes[index] = fresh;
    }
  },
};
