import { pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "./columns";
import { queries } from "./queries";

/** Live links only: revoking deletes the row, so a revoked link is an unknown one. */
export const answerLinks = pgTable("answer_links", {
  id: text().primaryKey(),
  queryId: uuid()
    .notNull()
    .unique()
    .references(() => queries.id, { onDelete: "cascade" }),
  createdAt: instant().notNull().defaultNow(),
});
