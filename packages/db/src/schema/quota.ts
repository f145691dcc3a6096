import { date, index, integer, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { owned } from "./accounts";
import { instant } from "./columns";

export const quotaPeriods = pgTable(
  "quota_periods",
  {
    ...owned,
    /** The first day of a month in Lima. */
    periodStart: date().notNull(),
    used: integer().notNull().default(0),
  },
  (table) => [primaryKey({ columns: [table.userId, table.periodStart] })],
);

/**
 * One text-free row for each query ever submitted, deleted ones included. A period's `used` counts
 * those that are `reserved` or `charged`; the other states say why the query was given back.
 */
export const charges = pgTable(
  "charges",
  {
    queryId: uuid().primaryKey(),
    ...owned,
    periodStart: date().notNull(),
    state: text({ enum: ["reserved", "charged", "empty", "cancelled", "our_failure"] }).notNull(),
    createdAt: instant().notNull().defaultNow(),
  },
  (table) => [index().on(table.userId, table.createdAt)],
);
