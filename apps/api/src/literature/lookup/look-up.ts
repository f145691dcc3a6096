import { ORIGINS, type lookupEndpoints, type Paper, type ReplyOf } from "@sustento/shared";
import { t } from "../../i18n";
import { ApiError } from "../../lib/api-error";
import { spend } from "../../lib/rate-limit";
import type { Services } from "../../services";
import { identifies, type PaperId } from "../paper-id";
import { readPasted } from "./read-pasted";

const MAX_REFERENCES = 50;
const TIME_LIMIT_PER_DATABASE_MS = 7000;
const LOOKUPS = { name: "lookups", points: 30, seconds: 600 };

/** An identifier is missing only once both databases have said so. */
async function findPapers(
  { literature, logger }: Services,
  ids: PaperId[],
): Promise<{ found: Paper[]; missing: PaperId[] }> {
  const found: Paper[] = [];
  let missing = ids;
  let hasFailed = false;
  for (const origin of ORIGINS) {
    if (missing.length === 0) break;
    try {
      const signal = AbortSignal.timeout(TIME_LIMIT_PER_DATABASE_MS);
      found.push(...(await literature[origin].find(missing, signal)).map(({ paper }) => paper));
      missing = missing.filter((id) => !found.some((paper) => identifies(id, paper)));
    } catch (err) {
      logger.warn({ err, origin }, "lookup failed");
      hasFailed = true;
    }
  }
  if (hasFailed && missing.length > 0) {
    throw new ApiError(503, "unavailable", t("lookups:unavailable"), { retryAfterSeconds: 30 });
  }
  return { found, missing };
}

export async function lookUp(
  services: Services,
  userId: string,
  text: string,
): Promise<ReplyOf<typeof lookupEndpoints.find>> {
  const { ids, references, unreadable } = readPasted(text);
  if (references > MAX_REFERENCES) {
    throw new ApiError(400, "invalid_request", t("validation:identifiers_too_many"));
  }
  await spend(services, LOOKUPS, userId);
  const { found, missing } = await findPapers(services, ids);
  const inOrder = ids.flatMap((id) => found.find((paper) => identifies(id, paper)) ?? []);
  return {
    papers: [...new Map(inOrder.map((paper) => [paper.pmid ?? paper.url, paper])).values()],
    notFound: missing.map(({ value }) => value),
    unreadable,
  };
}
