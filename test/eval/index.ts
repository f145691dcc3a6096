import { existsSync, readdirSync } from "node:fs";
import { basename, resolve } from "node:path";
import { table, type EvalContext, type Part, type Row } from "./part";

const PARTS = new URL("parts/", import.meta.url);
const ENV_FILE = new URL("../../.env", import.meta.url);

async function runPart(name: string, context: EvalContext): Promise<Row[]> {
  try {
    const part: Part = (await import(new URL(`${name}.ts`, PARTS).href)).default;
    return await part(context);
  } catch (error) {
    console.error(error);
    const measure = "Runs to its end";
    return [{ measure, figure: "no", target: "yes", outcome: "missed", mustHold: true }];
  }
}

const available = readdirSync(PARTS)
  .filter((file) => file.endsWith(".ts"))
  .map((file) => basename(file, ".ts"));

function refuse(problem: string): never {
  console.error(`${problem}\nUsage: npm run eval -- <data folder> [${available.join("] [")}]`);
  process.exit(2);
}

const [folder, ...chosen] = process.argv.slice(2);
if (!folder) refuse("Name the data folder.");
// npm runs scripts at the root, and keeps where it was called from in INIT_CWD.
const dataFolder = resolve(process.env.INIT_CWD ?? ".", folder);
if (!existsSync(dataFolder)) refuse(`There is no folder ${dataFolder}.`);
const unknown = chosen.find((name) => !available.includes(name));
if (unknown) refuse(`There is no part named "${unknown}".`);

if (existsSync(ENV_FILE)) process.loadEnvFile(ENV_FILE);
for (const name of chosen.length > 0 ? chosen : available) {
  console.log(`\n## ${name}\n`);
  const rows = await runPart(name, { dataFolder, hasModel: Boolean(process.env.MODEL_URL) });
  console.log(table(rows));
  if (rows.some((row) => row.mustHold && row.outcome === "missed")) process.exitCode = 1;
}
