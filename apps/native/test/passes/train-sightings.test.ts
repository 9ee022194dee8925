import { expect, test } from "vitest";

import { findBatches } from "@/lib/catalog/trains";
import { observedObjectAt } from "@/lib/passes/passes";
import { listSightings } from "@/lib/passes/sightings";
import {
  addFollowers,
  findNextTrainSighting,
  foldTrains,
  listTrainSightings,
} from "@/lib/passes/train-sightings";
import { runToEnd } from "@/lib/slices";
import { MINUTE_MS } from "@skyglint/astro/time";

import { makeBatch, makeCatalog, NOW_MS } from "../catalog/builders";
import { UTRECHT } from "./builders";

/** The ISS's orbit is seen twice from Utrecht on this evening, from 17:30 and from 19:06. */
const EVENING = { fromMs: Date.parse("2027-01-15T17:00Z"), toMs: Date.parse("2027-01-15T20:00Z") };
const QUERY = { ...EVENING, observer: UTRECHT, maxMagnitude: 9 };
const STRAGGLER = 100_006;

const catalog = makeCatalog([{ noradId: 25544 }, ...makeBatch([10, 20, 30, 40, 70, 500])]);
const [batch] = findBatches(catalog, NOW_MS);
const sightings = [...catalog.noradId.keys()].flatMap((row) =>
  listSightings(observedObjectAt(catalog, row, UTRECHT), EVENING),
);
const firstOf = (noradId) => sightings.find((sighting) => sighting.noradId === noradId);
const summarise = (list) => list.map(({ noradId, train }) => [noradId, train?.count]);
const findNext = (maxMagnitude) =>
  runToEnd(findNextTrainSighting(catalog, batch, { ...QUERY, fromMs: NOW_MS, maxMagnitude }));

test("a train is one sighting each time that it comes over, and all else stays as it is", () => {
  const once = [
    [25544, undefined],
    [100_001, 5],
    [STRAGGLER, undefined],
  ];
  expect(summarise(runToEnd(foldTrains(catalog, sightings)))).toEqual([...once, ...once]);
});

test("it lasts from when the first member appears until the last is gone", () => {
  const [{ train }] = runToEnd(listTrainSightings(catalog, batch, QUERY));
  expect(train).toEqual({
    name: "Starlink train",
    count: 5,
    durationMs: firstOf(100_005).toMs - firstOf(100_001).fromMs,
  });
});

test("only the members that are seen are counted", () => {
  const seen = [100_003, 100_004].map(firstOf);
  expect(summarise(runToEnd(foldTrains(catalog, seen)))).toEqual([[100_003, 2]]);
});

test("the leader's own sighting gives the same train as the list does", () => {
  const [listed] = runToEnd(listTrainSightings(catalog, batch, QUERY));
  expect(runToEnd(addFollowers(catalog, firstOf(100_001), 9)).train).toEqual(listed.train);
});

test("a train that is half over is still listed whole", () => {
  const fromMs = firstOf(100_003).toMs;
  const query = { ...QUERY, fromMs, toMs: fromMs + MINUTE_MS };
  expect(summarise(runToEnd(listTrainSightings(catalog, batch, query)))).toEqual([[100_001, 5]]);
});

test("the next sighting may be days away, and there is none of a train too faint to see", () => {
  expect(new Date(findNext(9).fromMs).toISOString()).toMatch("2027-01-12T18:19");
  expect(findNext(0)).toBeNull();
});
