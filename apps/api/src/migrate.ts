import { migrateDatabase } from "@sustento/db";
import { z } from "zod";

await migrateDatabase(z.string("Set DATABASE_URL.").parse(process.env.DATABASE_URL));
