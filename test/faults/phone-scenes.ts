import type { Scene } from "./scene";

export const poorNetwork: Scene = {
  name: "30% of submit replies lost, streams cut and resumed elsewhere",
  habits: { loseSubmitReply: 0.3, cutStream: 0.2 },
  failsNone: true,
};

export const races: Scene = {
  name: "deletions and downgrades racing the answer",
  habits: { raceTheEnding: 0.8 },
  failsNone: true,
};
