import { randomUUID } from "node:crypto";
import {
  queries,
  retractionRound,
  sources,
  thesisCollections,
  thesisReferences,
  users,
} from "@sustento/db";
import type { Paper } from "@sustento/shared";
import { aPaper } from "@sustento/shared/testing";
import { eq } from "drizzle-orm";
import { beforeEach, expect, it } from "vitest";
import { connectLiterature } from "../../src/literature/connect";
import { BATCH_SIZE } from "../../src/retractions/check-batch";
import { continueRound, startRound } from "../../src/retractions/round";
import { startTestApi } from "../support/api";
import { articleSet, europePmcReply, hitList, linkedTo, pubMedArticle } from "./replies";
import { startScriptedDatabases } from "./scripted-databases";

const { script, asked, environment } = await startScriptedDatabases();
const { services, db, signIn } = await startTestApi(environment);
services.literature = connectLiterature(services);

beforeEach(async () => void (await db.delete(users)));

/** A new user with the papers both in an answer and in a collection. */
async function aReaderOf(papers: Paper[]) {
  const user = await signIn();
  const [queryId, collectionId] = [randomUUID(), randomUUID()];
  const referenceIds = papers.map(() => randomUUID()).sort();
  const own = { userId: user.id, revision: 0 };
  await db.insert(queries).values({ ...own, id: queryId, question: "¿Sirve?", status: "answered" });
  await db.insert(sources).values(papers.map((paper, at) => ({ queryId, number: at + 1, paper })));
  await db
    .insert(thesisCollections)
    .values({ ...own, id: collectionId, name: "Tesis", style: "apa7" });
  await db
    .insert(thesisReferences)
    .values(
      papers.map((paper, at) => ({ id: referenceIds[at], collectionId, paper, revision: 0 })),
    );

  return async () => {
    const [query] = await db.select().from(queries).where(eq(queries.id, queryId));
    const [collection] = await db
      .select()
      .from(thesisCollections)
      .where(eq(thesisCollections.id, collectionId));
    const references = await db
      .select()
      .from(thesisReferences)
      .where(eq(thesisReferences.collectionId, collectionId))
      .orderBy(thesisReferences.id);
    return {
      sources: (await user.get(`/queries/${queryId}`)).body.sources,
      references: references.map(({ paper }) => paper),
      revisions: [query.revision, collection.revision, references[0].revision],
    };
  };
}

function pmidsAskedAbout() {
  return asked.esearch.flatMap(({ term }) => term.match(/\d+(?=\[pmid])/g) ?? []);
}

it("marks every copy of a flagged paper once, and touches nothing else", async () => {
  const [retracted, doubted, sound] = [aPaper(), aPaper(), aPaper()];
  const preprint = aPaper({ pmid: null, doi: "10.5555/Preprint" });
  const unknowable = [aPaper({ pmid: null, doi: null }), aPaper({ pmid: '1" OR x' })];
  const affected = await aReaderOf([retracted, doubted, preprint, sound]);
  const alsoAffected = await aReaderOf([retracted]);
  const unaffected = await aReaderOf([sound, ...unknowable]);
  script.esearch = () => hitList([retracted.pmid!, doubted.pmid!, sound.pmid!]);
  script.efetch = () =>
    articleSet(
      pubMedArticle(retracted.pmid!, { citation: linkedTo("RetractionIn") }),
      pubMedArticle(doubted.pmid!, { citation: linkedTo("ExpressionOfConcernIn") }),
      pubMedArticle(sound.pmid!),
    );
  script.search = () =>
    europePmcReply({
      doi: "10.5555/preprint",
      pubTypeList: { pubType: ["Retracted Publication"] },
    });

  await startRound(services);

  const after = await affected();
  const papers = [
    { ...retracted, retracted: true },
    { ...doubted, expressionOfConcern: true },
    { ...preprint, retracted: true },
    sound,
  ];
  expect(after).toMatchObject({ sources: papers, references: papers });
  expect(after.revisions).not.toContain(0);
  expect((await alsoAffected()).sources).toMatchObject([{ retracted: true }]);
  expect((await unaffected()).revisions).toEqual([0, 0, 0]);
  expect(pmidsAskedAbout()).toEqual([retracted.pmid, doubted.pmid, sound.pmid]);

  await startRound(services);
  expect(await affected()).toEqual(after);
});

it("takes up a round where an outage stopped it, then rests", async () => {
  const papers = Array.from({ length: BATCH_SIZE + 5 }, () => aPaper());
  await aReaderOf(papers);
  script.esearch = () => (asked.esearch.length === 1 ? hitList([]) : "Down");
  await startRound(services);

  asked.esearch = [];
  script.esearch = () => hitList([]);
  await continueRound(services);
  await continueRound(services);

  expect(pmidsAskedAbout()).toEqual(papers.slice(BATCH_SIZE).map(({ pmid }) => pmid));
  expect(await db.select().from(retractionRound)).toEqual([]);
});

it("leaves a batch that keeps failing for the next round, and checks the papers behind it", async () => {
  const refused = Array.from({ length: BATCH_SIZE }, () => aPaper({ pmid: null }));
  const behind = aPaper();
  await aReaderOf([...refused, behind]);
  script.search = () => "Refused";
  script.esearch = () => hitList([]);

  await startRound(services);
  for (let run = 0; run < 5; run++) await continueRound(services);

  expect(pmidsAskedAbout()).toEqual([behind.pmid]);
  expect(await db.select().from(retractionRound)).toEqual([]);
});
