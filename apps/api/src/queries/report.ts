import { answerReports } from "@sustento/db";
import {
  maskIdentifiers,
  shownQuestion,
  type ParsedInputOf,
  type Query,
  type queryEndpoints,
} from "@sustento/shared";
import { eq } from "drizzle-orm";
import { z } from "zod";
import { lockUser } from "../accounts/users";
import { t } from "../i18n";
import { enqueue, type Job } from "../jobs/job";
import { spend, type RateLimit } from "../lib/rate-limit";
import type { Runtime } from "../services";
import { readQuery } from "./read";

const REPORTS: RateLimit = { name: "reports", points: 10, seconds: 3600 };
/** About four days of retries. */
const MAIL_ATTEMPTS = 25;

export const mailReportJob: Job = {
  name: "mail-report",
  async run({ db, mailer, settings }, payload) {
    const { reportId } = z.object({ reportId: z.uuid() }).parse(payload);
    const thisReport = eq(answerReports.id, reportId);
    const [report] = await db.select().from(answerReports).where(thisReport);
    if (!report?.unmailedAnswer) return;
    const reason = t(`queries:report.reasons.${report.reason}`);
    await mailer.send({
      to: settings.CONTACT_EMAIL,
      subject: t("queries:report.subject", { reason }),
      text: [
        section(t("queries:report.reason"), [reason]),
        section(t("queries:report.comment"), [maskIdentifiers(report.comment)]),
        report.unmailedAnswer,
      ].join("\n"),
    });
    await db.update(answerReports).set({ unmailedAnswer: null }).where(thisReport);
  },
};

function section(heading: string, lines: string[]): string {
  return `${heading}\n${lines.join("\n") || t("queries:report.nothing")}\n`;
}

function asText(query: Query): string {
  const sentences = query.sentences.map((sentence) => sentence.text);
  const sources = query.sources.map(({ number, title, url }) => `[${number}] ${title} ${url}`);
  return [
    section(t("queries:report.question"), [maskIdentifiers(shownQuestion(query))]),
    section(t("queries:report.answer"), sentences),
    section(t("queries:report.sources"), sources),
    section(t("queries:report.query_id"), [query.id]),
  ].join("\n");
}

/** The operator gets the answer and the comment, but not who sent them nor whom they name. */
export async function reportAnswer(
  runtime: Runtime,
  userId: string,
  { id: queryId, reason, comment }: ParsedInputOf<typeof queryEndpoints.report>,
): Promise<void> {
  const unmailedAnswer = asText(await readQuery(runtime, userId, queryId));
  await spend(runtime, REPORTS, userId);
  const id = crypto.randomUUID();
  await runtime.db.transaction(async (tx) => {
    await lockUser(tx, userId);
    await tx.insert(answerReports).values({ id, userId, queryId, reason, comment, unmailedAnswer });
    await enqueue(tx, mailReportJob.name, { reportId: id }, MAIL_ATTEMPTS);
  });
}
