import { expect, test } from "vitest";

import { formatObjects } from "@skyglint/dev/feeds/gcat";

import { HUBBLE, ISS, SO_50, startWithObjects, withElements } from "../support/catalog";

const LOW = {
  epochMs: Date.parse("2027-01-02"),
  meanMotion: 16.06799915,
  eccentricity: 0.0005047,
  meanMotionDot: 0.00486828,
};
const FALLING = withElements(SO_50, LOW);
const NEXT_DAY_MS = Date.parse("2027-01-03");

async function listIds(server, query = "") {
  return (await server.read(`/events?kind=decays${query}`)).decays.map((decay) => decay.noradId);
}

test("an import estimates when a falling object will re-enter", async () => {
  const server = await startWithObjects([FALLING]);
  expect(await server.read("/decays/27607")).toEqual({
    noradId: 27607,
    name: "SAUDISAT 1C (SO-50)",
    displayName: "SO-50",
    type: "payload",
    massKg: null,
    spanM: null,
    large: false,
    predictedAt: expect.stringMatching(/^2027-01-14T0[56]/),
    windowHours: 101,
    perigeeKm: 252,
    updatedAt: "2027-01-02T21:00:00.000Z",
    decayedAt: null,
    status: "predicted",
  });
});

test("only falling objects are listed, soonest first", async () => {
  const slower = withElements(HUBBLE, { ...LOW, meanMotionDot: 0.003 });
  expect(await listIds(await startWithObjects([slower, ISS, FALLING]))).toEqual([27607, 20580]);
});

test("large objects come first on request, though they fall later", async () => {
  const slower = withElements(HUBBLE, { ...LOW, meanMotionDot: 0.003 });
  const server = await startWithObjects([slower, FALLING]);
  expect(await listIds(server, "&order=large_first")).toEqual([20580, 27607]);
});

test("a Starlink is routine, whatever it weighs", async () => {
  const server = await startWithObjects([{ ...FALLING, name: "STARLINK-40001" }]);
  const facts = { noradId: 27607, type: "P", name: "Starlink 40001", massKg: 1900, spanM: 60 };
  server.feeds.script({ path: "/gcat/cat/satcat.tsv", body: formatObjects([facts]) });
  await server.runJob("object-facts");
  expect(await server.read("/decays/27607")).toMatchObject({
    massKg: 1900,
    spanM: 60,
    large: false,
  });
});

test("newer elements move the estimate", async () => {
  const server = await startWithObjects([FALLING]);
  await server.reimport([withElements(FALLING, { epochMs: NEXT_DAY_MS })]);
  expect((await server.read("/decays/27607")).predictedAt).toMatch(/^2027-01-15/);
});

test("the same elements do not count as an update", async () => {
  const server = await startWithObjects([FALLING]);
  server.clock.holdAt(new Date(NEXT_DAY_MS));
  await server.reimport([FALLING]);
  expect((await server.read("/decays/27607")).updatedAt).toBe("2027-01-02T21:00:00.000Z");
});

test.each([
  ["came down", "decayed", { ...FALLING, decayDate: "2027-01-02" }],
  [
    "climbs again",
    "withdrawn",
    withElements(FALLING, { epochMs: NEXT_DAY_MS, meanMotionDot: -0.01 }),
  ],
])("an object that %s leaves the list, and opens as %s", async (_, status, object) => {
  const server = await startWithObjects([ISS, FALLING]);
  await server.reimport([ISS, object]);
  expect(await listIds(server)).toEqual([]);
  expect(await server.read("/decays/27607")).toMatchObject({ status });
});

test.each([
  ["2027-01-18", "predicted", [27607]],
  ["2027-01-19", "unconfirmed", []],
])(
  "an estimate is current until its window closes: on %s it is %s",
  async (day, status, listed) => {
    const server = await startWithObjects([FALLING]);
    server.clock.holdAt(new Date(day));
    expect(await listIds(server)).toEqual(listed);
    expect(await server.read("/decays/27607")).toMatchObject({ status });
  },
);

test("an import that fails half way still estimates from what it got", async () => {
  const server = await startWithObjects([HUBBLE, FALLING], { jobs: [] });
  server.feeds.script({ path: "/celestrak/NORAD/elements/gp.php?INTDES=1990", status: 500 });
  expect(await server.runJob("catalog")).toBe("failed");
  expect(await listIds(server)).toEqual([27607]);
});
