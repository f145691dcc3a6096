import type { Origin, Paper } from "@sustento/shared";
import { aPaper } from "@sustento/shared/testing";
import { findSources, type Inquiry } from "../../src/answering/find-sources";
import { createLogger } from "../../src/lib/logger";
import type { LiteratureRecord, LiteratureSearch } from "../../src/literature/literature-source";
import type { JsonPrompt, Prompt } from "../../src/model/language-model";
import { testSettings } from "../support/settings";

type Trouble = "down" | "silent";
type Replies = LiteratureRecord[] | Trouble | ((round: number) => LiteratureRecord[] | Trouble);

interface Scene extends Partial<Inquiry>, Partial<Record<Origin, Replies>> {
  plan?: { concepts: string[][]; restatement?: string } | Trouble;
  signal?: AbortSignal;
}

export function aRecord(
  paper: Partial<Paper> = {},
  rest: Partial<LiteratureRecord> = {},
): LiteratureRecord {
  return {
    paper: aPaper(paper),
    kind: "article",
    notice: null,
    publicationTypes: [],
    meshTerms: [],
    ...rest,
  };
}

export const about = (title: string, paper: Partial<Paper> = {}) =>
  aRecord({ title, abstract: `We studied ${title}.`, studyType: null, ...paper });

export const someRecords = (length: number, origin: Origin = "pubmed") =>
  Array.from({ length }, () => aRecord({ origin }));

async function replyWith<Reply>(reply: Reply | Trouble, signal: AbortSignal): Promise<Reply> {
  if (reply === "down") throw new Error("down");
  if (reply !== "silent") return reply;
  return new Promise((_, reject) => signal.addEventListener("abort", () => reject(signal.reason)));
}

/** Runs `findSources` on scripted replies, and records what it sent. */
export function startFinding({
  question = "¿Metformina reduce mortalidad cardiovascular?",
  earlierQuestion = null,
  filters = {},
  plan = "down",
  signal = new AbortController().signal,
  ...replies
}: Scene) {
  const prompts: Prompt[] = [];
  const searches: Record<Origin, LiteratureSearch[]> = { pubmed: [], europepmc: [] };
  const database = (origin: Origin) => ({
    search(search: LiteratureSearch, signal: AbortSignal) {
      const round = searches[origin].push(search) - 1;
      const reply = replies[origin] ?? [];
      return replyWith(typeof reply === "function" ? reply(round) : reply, signal);
    },
  });
  const model = {
    async json<Reply>(prompt: JsonPrompt<Reply>, signal: AbortSignal) {
      prompts.push(prompt);
      return prompt.schema.parse(await replyWith(plan, signal));
    },
  };
  const literature = { pubmed: database("pubmed"), europepmc: database("europepmc") };
  const services = { settings: testSettings(), logger: createLogger("silent"), model, literature };
  const findings = findSources(services, { question, earlierQuestion, filters }, signal);
  return { findings, prompts, searches };
}

export async function find(scene: Scene) {
  const { findings, ...sent } = startFinding(scene);
  const found = await findings;
  return {
    ...found,
    ...sent,
    titles: found.papers.map((paper) => paper.title),
    sought: found.searchTerms.map(([term]) => term),
  };
}
