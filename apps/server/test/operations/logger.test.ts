import { expect, test } from "vitest";

import { jobs } from "@skyglint/db/schema/coordination";
import { startOwnServer } from "@skyglint/tests/support/own-server";

test("a failed query is logged without its values", async () => {
  const { context, logLines } = await startOwnServer();
  const row = { name: "ada@skyglint.test", dueAt: new Date() };

  await context.db
    .insert(jobs)
    .values([row, row])
    .catch((err) => context.log.error({ err }, "Failed"));

  expect(logLines.join("")).toContain("duplicate key");
  expect(logLines.join("")).not.toContain(row.name);
});
