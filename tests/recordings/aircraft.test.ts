import { expect, test } from "vitest";

import { readRecording } from "@skyglint/dev/feeds/source";
import { parseAircraft } from "@skyglint/feeds/aircraft";

import { startOwnServer } from "../support/own-server";
import { RECORDINGS } from "./folders";

test.each([
  ["point.json", 33],
  ["point-large.json", 599],
  ["empty.json", 0],
])("%s has %i aircraft in the air", async (file, count) => {
  const { rows, skipped } = parseAircraft(
    await readRecording({ folder: RECORDINGS }, `adsb/${file}`),
  );
  expect([rows.length, skipped]).toEqual([count, 0]);
});

test("replayed aircraft are fresh by the server's clock", async () => {
  const server = await startOwnServer({ recordings: RECORDINGS });
  const { body } = await server.api.get("/aircraft?lat=45.59&lon=-122.6");
  expect(body.aircraft).toHaveLength(33);
});
