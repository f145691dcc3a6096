import { audit } from "./audit";
import type { Scene } from "./scene";
import { outcomeOfAsked, runTraffic } from "./traffic";
import { startWorld, type Scale, type World } from "./world";

/** Gives how many of the scene's queries ended in each way. */
async function play(world: World, scene: Scene) {
  const first = world.journal.length;
  let striking = true;
  const strike = async () => scene.strike?.(world);
  const goOn = () => striking || world.journal.length - first < world.scale.queriesPerScene;
  await Promise.all([
    strike().finally(() => (striking = false)),
    runTraffic(world, scene.habits ?? {}, goOn),
  ]);
  world.standIns.reset();

  const outcomes: Record<string, number> = {};
  for (const outcome of world.journal.slice(first).map(outcomeOfAsked)) {
    outcomes[outcome] = (outcomes[outcome] ?? 0) + 1;
    const isFine = !scene.failsNone || outcome === "answered" || outcome === "deleted";
    world.check("failed", isFine, `${outcome} during ${scene.name}`);
  }
  return outcomes;
}

export async function runFaults(
  scale: Scale,
  scenes: Scene[],
  onScene?: (scene: Scene, outcomes: Record<string, number>) => void,
) {
  const world = await startWorld(scale);
  try {
    for (const scene of scenes) {
      const outcomes = await play(world, scene);
      onScene?.(scene, outcomes);
    }
    await audit(world);
    const { journal, violations, releaseMs } = world;
    return { queries: journal.length, violations, releaseMs };
  } finally {
    await world.stop();
  }
}
