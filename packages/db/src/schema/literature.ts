import { pgTable, text } from "drizzle-orm/pg-core";
import { instant } from "./columns";

/** When a provider may next be called, shared by every process. */
export const providerSlots = pgTable("provider_slots", {
  provider: text().primaryKey(),
  nextFreeAt: instant().notNull(),
});
