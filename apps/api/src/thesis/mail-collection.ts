import { users } from "@sustento/db";
import { EXPORT_FORMATS, listFile, referenceRecord, type ReferenceList } from "@sustento/shared";
import { eq } from "drizzle-orm";
import { t } from "../i18n";
import { ApiError, notFound } from "../lib/api-error";
import { spend, type RateLimit } from "../lib/rate-limit";
import type { Mail } from "../mail/mailer";
import type { Services } from "../services";
import { findCollectionRow, readCollection, WHOLE_PAPER } from "./collection-rows";

const MAILS: RateLimit = { name: "thesis-mails", points: 5, seconds: 3600 };

function exportMail(to: string, list: ReferenceList): Mail {
  const { name, records } = list;
  const retracted = records.filter((record) => record.retracted).length;
  const files = EXPORT_FORMATS.map((format) => ({ format, ...listFile(list, format) }));
  const style = t(`thesis:styles.${list.style}`);
  const paragraphs = [
    t("thesis:mail.intro", { name, count: records.length }),
    files.map((file) => t(`thesis:mail.${file.format}`, { file: file.name, style })).join("\n"),
    ...(retracted > 0 ? [t("thesis:mail.retracted", { count: retracted })] : []),
    t("thesis:mail.reason"),
  ];
  return {
    to,
    subject: t("thesis:mail.subject", { name }),
    text: paragraphs.join("\n\n"),
    attachments: files.map((file) => ({
      filename: file.name,
      contentType: file.mimeType,
      content: file.content,
    })),
  };
}

/** Only ever to the account's own proven address, which it returns. */
export async function mailCollection(
  services: Services,
  userId: string,
  collectionId: string,
): Promise<string> {
  const { db, mailer } = services;
  const row = await findCollectionRow(db, collectionId);
  const [user] = await db.select({ email: users.email }).from(users).where(eq(users.id, userId));
  if (!user || row?.userId !== userId || row.deleted) throw notFound();
  if (row.referenceIds.length === 0)
    throw new ApiError(409, "collection_empty", t("thesis:errors.collection_empty"));
  await spend(services, MAILS, userId);

  const { name, style, references } = await readCollection(db, row, WHOLE_PAPER);
  const records = references.map(({ paper }) => referenceRecord(paper));
  await mailer.send(exportMail(user.email, { name, style, records }));
  return user.email;
}
