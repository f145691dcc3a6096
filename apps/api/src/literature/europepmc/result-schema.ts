import { z } from "zod";
import { plainText } from "../records/plain-text";

const text = z
  .string()
  .nullish()
  .transform((markup) => (markup && plainText(markup)) || null);

/** Europe PMC wraps each list in an object with one key. */
function wrapped<Item extends z.ZodType>(key: string, item: Item): z.ZodType<z.output<Item>[]> {
  return z
    .object({ [key]: z.array(item).nullish() })
    .nullish()
    .transform((wrapper) => wrapper?.[key] ?? []);
}

/** What we read of a `core` result. Anything but its identity may be missing. */
export const resultSchema = z.object({
  id: z.string().min(1),
  source: z.string().regex(/^[A-Z]+$/),
  pmid: text,
  pmcid: text,
  doi: text,
  title: text,
  abstractText: z.string().nullish(),
  pubYear: text,
  firstPublicationDate: text,
  pageInfo: text,
  isOpenAccess: text,
  bookid: text,
  journalInfo: z
    .object({
      volume: text,
      issue: text,
      journal: z
        .object({ title: text, isoabbreviation: text, medlineAbbreviation: text })
        .nullish(),
    })
    .nullish(),
  bookOrReportDetails: z.object({ publisher: text, comprisingTitle: text }).nullish(),
  authorList: wrapped(
    "author",
    z.object({ collectiveName: text, fullName: text, lastName: text, initials: text }),
  ),
  pubTypeList: wrapped("pubType", z.string()),
  meshHeadingList: wrapped("meshHeading", z.object({ descriptorName: text })),
  commentCorrectionList: wrapped("commentCorrection", z.object({ type: text })),
  fullTextUrlList: wrapped("fullTextUrl", z.object({ availabilityCode: text })),
});

export type Result = z.infer<typeof resultSchema>;

/** An error inside an HTTP 200 has neither of these. */
export const replySchema = z.object({
  hitCount: z.number(),
  resultList: z.object({ result: z.array(z.unknown()) }),
});
