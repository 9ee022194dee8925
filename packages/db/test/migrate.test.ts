import { expect, onTestFinished, test } from "vitest";

import { createTestDatabase } from "@skyglint/tests/support/database";

import { closeDatabase, openDatabase } from "../src/client";
import { migrateDatabase } from "../src/migrate";
import { selectJobHealth } from "../src/queries/jobs";

test("four instances can migrate an empty database at once", async () => {
  const database = await createTestDatabase();
  const instances = Array.from({ length: 4 }, () => openDatabase(database.url, () => {}));
  onTestFinished(async () => {
    await Promise.all(instances.map(closeDatabase));
    await database.drop();
  });
  await instances[0].execute("drop schema public, drizzle cascade; create schema public");

  await Promise.all(instances.map(migrateDatabase));

  expect(await selectJobHealth(instances[0])).toEqual([]);
});
