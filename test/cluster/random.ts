import { createHash } from "node:crypto";

export function seededRandom(seed: number) {
  let draws = 0;
  const random = () =>
    createHash("sha256").update(`${seed}:${draws++}`).digest().readUInt32BE() / 2 ** 32;
  return {
    random,
    chance: (probability = 0) => random() < probability,
    pick: <Item>(items: readonly Item[]) => items[Math.floor(random() * items.length)],
  };
}
