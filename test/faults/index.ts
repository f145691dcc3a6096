import { LIFELIKE_PACE } from "@sustento/dev-server/pace";
import { outcomeOf, table, type Row } from "../eval/part";
import { databaseCut, databaseSilent, listenCut, monthRollover } from "./database-scenes";
import { poorNetwork, races } from "./phone-scenes";
import { freeze, kill, rollingRestart } from "./process-scenes";
import { runFaults } from "./run";
import { outsideFaults, outsideSilence, smtpDown } from "./service-scenes";
import { INVARIANTS } from "./world";

const SCENES = [
  poorNetwork,
  kill,
  freeze,
  rollingRestart,
  databaseCut,
  listenCut,
  databaseSilent,
  smtpDown,
  outsideFaults(["http_429", "http_500", "garbage", "half_body", "error_in_200", "outage"]),
  outsideSilence,
  monthRollover,
  races,
];

const seed = Number(process.argv[2] ?? 1);
const { queries, violations, releaseMs } = await runFaults(
  {
    seed,
    askers: 36,
    queriesPerScene: 170,
    databaseCutMs: 30_000,
    standIns: { pace: LIFELIKE_PACE, pubmedPerSecond: 10 },
  },
  SCENES,
  ({ name }, outcomes) => {
    const counts = Object.entries(outcomes).map(([outcome, count]) => `${count} ${outcome}`);
    console.log(`${name}: ${counts.join(", ")}`);
  },
);

const slowestRelease = Math.max(...releaseMs) / 1000;
const rows: Row[] = [
  {
    measure: "Queries",
    figure: String(queries),
    target: "at least 2000",
    outcome: outcomeOf(queries >= 2000),
  },
  {
    measure: "Until a dead or frozen process's queries are released",
    figure: `${slowestRelease.toFixed(1)} s`,
    target: "at most 15 s",
    outcome: outcomeOf(slowestRelease <= 15),
  },
  ...Object.entries(INVARIANTS).map(([key, measure]) => {
    const count = violations.filter(({ invariant }) => invariant === key).length;
    return { measure, figure: String(count), target: "0", outcome: outcomeOf(count === 0) };
  }),
];
console.log(`\n${table(rows)}`);
for (const { invariant, detail } of violations.slice(0, 20))
  console.error(`${invariant}: ${detail}`);
if (rows.some(({ outcome }) => outcome === "missed")) process.exitCode = 1;
