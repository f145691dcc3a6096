import { answerLinks, queries } from "@sustento/db";
import { PAGE_PATHS, shownQuestion, type ReplyOf, type shareEndpoints } from "@sustento/shared";
import { and, desc, eq } from "drizzle-orm";
import { customAlphabet } from "nanoid";
import { markQueryChanged } from "../history/revisions";
import { t } from "../i18n";
import { ApiError, notFound } from "../lib/api-error";
import { ownQuery } from "../queries/load";
import type { Foundation } from "../services";
import type { Settings } from "../settings";

type Link = ReplyOf<typeof shareEndpoints.create>;

// 71 bits: too many to guess.
const newLinkId = customAlphabet(
  "0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz",
  12,
);

function linkOf(settings: Settings, id: string): Link {
  return { id, url: `${settings.PUBLIC_URL}${PAGE_PATHS.sharedAnswer}/${id}` };
}

export function openLink(
  { db, settings }: Foundation,
  userId: string,
  queryId: string,
): Promise<Link> {
  return db.transaction(async (tx) => {
    await markQueryChanged(tx, userId, queryId);
    const [query] = await tx
      .select({ status: queries.status, linkId: answerLinks.id })
      .from(queries)
      .leftJoin(answerLinks, eq(answerLinks.queryId, queries.id))
      .where(ownQuery(userId, queryId));
    if (!query) throw notFound();
    if (query.status !== "answered")
      throw new ApiError(409, "not_answered", t("pages:shared.notAnswered"));
    if (query.linkId) return linkOf(settings, query.linkId);

    const id = newLinkId();
    await tx.insert(answerLinks).values({ id, queryId });
    return linkOf(settings, id);
  });
}

export async function listLinks(
  { db, settings }: Foundation,
  userId: string,
): Promise<ReplyOf<typeof shareEndpoints.list>> {
  const rows = await db
    .select({ link: answerLinks, question: queries.question, restatement: queries.restatement })
    .from(answerLinks)
    .innerJoin(queries, eq(queries.id, answerLinks.queryId))
    .where(eq(queries.userId, userId))
    .orderBy(desc(answerLinks.createdAt));
  return {
    shares: rows.map(({ link, ...query }) => ({
      ...linkOf(settings, link.id),
      queryId: link.queryId,
      question: shownQuestion(query),
      createdAt: link.createdAt.toISOString(),
    })),
  };
}

export async function revokeLink({ db }: Foundation, userId: string, id: string): Promise<void> {
  await db.transaction(async (tx) => {
    const [link] = await tx
      .select({ queryId: answerLinks.queryId })
      .from(answerLinks)
      .innerJoin(queries, eq(queries.id, answerLinks.queryId))
      .where(and(eq(answerLinks.id, id), eq(queries.userId, userId)));
    if (!link) throw notFound();
    await markQueryChanged(tx, userId, link.queryId);
    await tx.delete(answerLinks).where(eq(answerLinks.id, id));
  });
}
