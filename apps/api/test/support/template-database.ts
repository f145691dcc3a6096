import { createScratchDatabase } from "@sustento/db/testing";
import type { TestProject } from "vitest/node";

/** Migrates once per run; each test file then works on its own copy. */
export default async function setup(project: TestProject) {
  const template = await createScratchDatabase();
  project.provide("templateDatabase", template.name);
  return async () => {
    await template.drop();
  };
}
