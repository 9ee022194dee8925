import { partition, range, sortBy } from "es-toolkit";

import { toDesignatorPrefix } from "@skyglint/api/catalog/designators";
import { FIRST_TEMPORARY_ID } from "@skyglint/api/catalog/objects";
import { DAY_MS } from "@skyglint/astro/time";

import { arrangeEncounters, steerOverPreviewPlace } from "./objects/encounters";
import { FAMILIES, FULL_SAMPLE_FAMILIES } from "./objects/families";
import { drawLaunches, drawTrain } from "./objects/launches";
import { DRAWN_AT_MS, EARTH_TURN_MS } from "./objects/orbits";
import { createRandom } from "./objects/random";
import { createRegistry, type Register } from "./objects/registry";
import type { SampleObject } from "./objects/types";
import { createWellKnownObjects, WEBB_TELESCOPE } from "./objects/well-known";

export type SampleSize = "small" | "full";

const TRAIN_EVERY_DAYS = 5;
const TRAIN_LENGTH = 23;
const RECENT_TRAINS = 8;

function scale(count: number, size: SampleSize): number {
  return size === "full" ? count : Math.max(3, Math.round(count / 150));
}

/** Roughly the number that the real catalog had reached. */
function estimateNoradId(timeMs: number): number {
  const year = 1970 + timeMs / (365.25 * DAY_MS);
  return Math.round(690 * (year - 1957) + 2200 * Math.max(0, year - 2019));
}

function launchFamilies(register: Register, size: SampleSize): SampleObject[] {
  const families = size === "full" ? [...FAMILIES, ...FULL_SAMPLE_FAMILIES] : FAMILIES;
  const launches = families.flatMap((family, seed) =>
    drawLaunches({ ...family, count: scale(family.count, size) }, createRandom(seed)),
  );
  return sortBy(launches, ["timeMs"]).flatMap((launch) =>
    register(launch, estimateNoradId(launch.timeMs)),
  );
}

/** Trains leave by a fixed timetable that also numbers them, so a later day only adds new ones. */
function launchRecentTrains(register: Register, size: SampleSize, now: Date): SampleObject[] {
  const today = Math.floor(now.getTime() / DAY_MS);
  const nextTrain = Math.ceil((today - 1) / TRAIN_EVERY_DAYS);
  return range(nextTrain - RECENT_TRAINS, nextTrain).flatMap((train) => {
    const day = train * TRAIN_EVERY_DAYS;
    // In late 2026 this gives numbers from 102000 and serials from 42000, close to the real ones.
    const firstId = 2300 + train * (TRAIN_LENGTH + 1);
    const serials = range(scale(TRAIN_LENGTH, size)).map((place) => firstId - 60_000 + place);
    return register(drawTrain(day * DAY_MS, today - day, serials), firstId);
  });
}

/** After whole turns of the Earth, the same elements put every object over the same place. */
function bringUpToDate(objects: SampleObject[], now: Date): SampleObject[] {
  const shiftMs = Math.trunc((now.getTime() - DRAWN_AT_MS) / EARTH_TURN_MS) * EARTH_TURN_MS;
  return objects.map(({ elements, ...object }) => ({
    ...object,
    elements: elements && { ...elements, epochMs: elements.epochMs + shiftMs },
  }));
}

/** The newest train is not catalogued yet, and can be seen from the preview's place within two days. */
function featureNewestTrain(objects: SampleObject[]): SampleObject[] {
  const launch = toDesignatorPrefix(objects.at(-1)!);
  const [newest, older] = partition(objects, (object) => toDesignatorPrefix(object) === launch);
  const train = newest.map((object) => ({
    ...object,
    temporaryId: FIRST_TEMPORARY_ID + object.noradId,
  }));
  // From the epoch and not from now, since the server keeps the first elements that it gets for one.
  return [...older, ...steerOverPreviewPlace(train, train[0]!.elements!.epochMs + 1.3 * DAY_MS)];
}

/** A made-up catalog with the real one's shape. A number means the same object on any day. */
export function createSampleCatalog(now: Date, size: SampleSize): SampleObject[] {
  const wellKnown = createWellKnownObjects().concat(size === "full" ? WEBB_TELESCOPE : []);
  const register = createRegistry(wellKnown);
  const settled = arrangeEncounters([...wellKnown, ...launchFamilies(register, size)]);
  const recent = launchRecentTrains(register, size, now);
  const objects = bringUpToDate(sortBy([...settled, ...recent], ["noradId"]), now);
  return size === "full" ? featureNewestTrain(objects) : objects;
}
