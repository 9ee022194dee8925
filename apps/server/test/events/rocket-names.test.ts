import { afterAll, expect, test } from "vitest";

import { formatLaunchLog } from "@skyglint/dev/feeds/gcat";
import { startTestServer } from "@skyglint/tests/support/server";

const LAUNCHES = [
  "Ariane 5ECA",
  "Delta 2914",
  "Delta 6925",
  "Delta 7925-9.5",
  "Delta 8930",
  "Energiya/Buran",
  "H-IIA 202",
  "Kosmos 11K65M",
  "Saturn IB",
  "Titan 401B/Centaur",
  "Titan II GLV",
  "Titan IIIC",
].map((vehicle, index) => ({
  tag: `1990-${900 + index}`,
  date: new Date("1990-06-01"),
  vehicle,
  siteCode: "AFETR",
  payloads: [{ name: "Lark" }],
}));

const server = await startTestServer({ jobs: [] });
afterAll(() => server.stop());
server.feeds.script({ path: "/gcat/derived", body: formatLaunchLog(LAUNCHES) });
await server.runJob("past-launches");

test.each([
  ["Delta II", ["Delta 6925", "Delta 7925-9.5"]],
  ["Delta III", ["Delta 8930"]],
  ["Titan IV", ["Titan 401B/Centaur"]],
  ["titan 4b", ["Titan 401B/Centaur"]],
  ["Titan II", ["Titan II GLV"]],
  ["Titan 3C", ["Titan IIIC"]],
  ["Ariane V", ["Ariane 5ECA"]],
  ["Energia", ["Energiya/Buran"]],
  ["Saturn 1B", ["Saturn IB"]],
  ["H-2A", ["H-IIA 202"]],
  ["Kosmos-3M", ["Kosmos 11K65M"]],
])("the usual name %s finds %j", async (vehicle, found) => {
  const { body } = await server.api.get(`/launches?${new URLSearchParams({ vehicle })}`);
  expect(body.launches.map((launch) => launch.vehicle)).toEqual(found);
});
