import { migrateDatabase } from "@sustento/db";
import { refuseToStart } from "./lib/refuse-to-start";

const FAILED = "The database was not migrated.";

const url = process.env.DATABASE_URL || refuseToStart("Set DATABASE_URL.", FAILED);
await migrateDatabase(url).catch((error: unknown) => refuseToStart(error, FAILED));
