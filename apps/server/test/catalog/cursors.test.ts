import { afterAll, expect, test } from "vitest";

import {
  createSnapshotCache,
  getCatalogSnapshot,
  getElementsSnapshot,
} from "@skyglint/core/catalog/snapshots";
import { insertRevision } from "@skyglint/db/queries/catalog/revisions";
import { startTestServer } from "@skyglint/tests/support/server";

const server = await startTestServer({ jobs: ["catalog"] });
afterAll(() => server.stop());
const { context, api } = server;

/** Newest first. */
const cursors = [];
while (cursors.length < 100) {
  await insertRevision(context.db, "objects");
  await insertRevision(context.db, "elements");
  cursors.unshift((await api.get("/catalog")).body.cursor);
}

test("the latest 24 cursors get a delta, and older ones the whole catalog", async () => {
  const replies = await Promise.all(cursors.map((cursor) => api.get(`/catalog?since=${cursor}`)));
  expect(replies.map(({ body }) => body.replacement)).toEqual(cursors.map((_, age) => age >= 24));
});

test("a hundred cursors push no reply out of the cache", async () => {
  const cache = createSnapshotCache();
  const built = new Set();
  async function askForEverything() {
    built.add(await getElementsSnapshot(context, cache));
    for (const cursor of [undefined, ...cursors])
      built.add(await getCatalogSnapshot(context, cache, cursor));
    return built.size;
  }
  expect([await askForEverything(), await askForEverything()]).toEqual([26, 26]);
});
