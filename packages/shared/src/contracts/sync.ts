import { z } from "zod";

const MAX_REVISION = 2 ** 31 - 1;

/** iOS writes UUIDs in capitals, and PostgreSQL gives them back in lower case. */
export const clientId = z.uuid().toLowerCase();

/** The last revision that the phone has seen. */
export const afterCursor = z.object({
  cursor: z.coerce.number<number>().int().nonnegative().max(MAX_REVISION).default(0),
});
