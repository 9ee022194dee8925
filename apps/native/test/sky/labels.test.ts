import { meanBy, range } from "es-toolkit";
import { expect, test } from "vitest";

import { findObject } from "@/lib/catalog/catalog";
import { aircraftId, findAircraft } from "@/lib/sky/aircraft";
import { chooseLabels, LABEL_INTERVAL_MS } from "@/lib/sky/label-choice";
import { outlineLabel, placeLabel } from "@/lib/sky/label-placement";
import { findTappedId } from "@/lib/sky/markers";
import { listRowsNear } from "@/lib/sky/sky";
import { toDirection, toSkyPoint } from "@skyglint/astro/geometry/vectors";
import { createViewport } from "@skyglint/astro/pointing/projection";
import { axesOfPose } from "@skyglint/dev-app/stand-ins/motion";

import { DUSK_MS, HOME, makeFullCatalog, makeSky, runSkyTo } from "./builders";

const catalog = makeFullCatalog();
const duskSky = makeSky(catalog);
const SOUTH = { azimuthDeg: 180, elevationDeg: 30 };
const NO_OPTIONS = { target: null, favouriteRows: [], aircraft: [], namesLights: false };
const PLANE = {
  icao24: "4ca7b5",
  callsign: "RYR12",
  lat: 51.55,
  lon: 5,
  altM: 9000,
  headingDeg: 0,
  groundSpeedMS: 0,
  seenAt: new Date(DUSK_MS).toISOString(),
};

function viewOf(pose, { nowMs = DUSK_MS, fontScale = 1 } = {}) {
  const clear = { left: 0, top: 110, right: 390, bottom: 690 };
  return {
    axes: axesOfPose({ rollDeg: 0, ...pose }),
    frame: { viewport: createViewport(390, 844), clear, fontScale },
    nowMs,
  };
}

function choose(pose, labelOptions, sky = duskSky) {
  return chooseLabels(sky, { ...NO_OPTIONS, ...labelOptions }, [], viewOf(pose)).map(
    ({ marker }) => marker,
  );
}

/** Each choice of a minute in which the phone moves as `poseAt(seconds)` says. */
function watch(poseAt, fontScale) {
  const sky = makeSky(catalog);
  let labels = [];
  return range(0, 60_000, LABEL_INTERVAL_MS).map((sinceMs) => {
    const view = viewOf(poseAt(sinceMs / 1000), { nowMs: DUSK_MS + sinceMs, fontScale });
    runSkyTo(sky, view.nowMs);
    labels = chooseLabels(sky, NO_OPTIONS, labels, view);
    return { labels, view };
  });
}

const sweeping = (seconds) => ({
  azimuthDeg: 6 * seconds,
  elevationDeg: 15 + seconds,
  rollDeg: seconds,
});
const tremblingAt = (azimuthDeg) => (seconds) => ({
  azimuthDeg: azimuthDeg + 0.7 * Math.sin(5 * seconds),
  elevationDeg: 30 + 0.7 * Math.cos(7 * seconds),
});

function overlap(a, b) {
  return a !== b && a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
}

function countOverlaps({ labels, view: { axes, frame, nowMs } }) {
  const boxes = labels.map(({ marker }) =>
    outlineLabel(marker, placeLabel(marker, marker.locate(nowMs), axes, frame), frame.fontScale),
  );
  return boxes.filter((a) => boxes.some((b) => overlap(a, b))).length;
}

test("a crowded sky has about fifteen labels, and never more", () => {
  const counts = watch(tremblingAt(180)).map(({ labels }) => labels.length);

  expect(Math.max(...counts)).toBe(15);
  expect(meanBy(counts, (count) => count)).toBeGreaterThan(12);
});

test.each([1, 1.5])(
  "no labels overlap as the phone sweeps and rolls, with text at %d times",
  (fontScale) => {
    expect(watch(sweeping, fontScale).filter((choice) => countOverlaps(choice) > 0)).toHaveLength(
      0,
    );
  },
);

test.each([0, 90, 180, 270])(
  "in a hand that trembles at %d°, no label goes and comes straight back",
  (azimuthDeg) => {
    const choices = watch(tremblingAt(azimuthDeg)).map(({ labels }) =>
      labels.map(({ marker }) => marker.id),
    );

    const blinks = choices.slice(3).flatMap((ids, index) => {
      const [earliest, earlier, last] = choices.slice(index, index + 3);
      return ids.filter((id) => !last.includes(id) && [...earliest, ...earlier].includes(id));
    });

    expect(blinks).toEqual([]);
  },
);

test("the first of the ordinary labels is on the dot nearest to the crosshair", () => {
  const sky = makeSky(catalog, { filters: { types: ["debris"] } });
  const nearest = listRowsNear(sky, toDirection(SOUTH), 10, DUSK_MS)
    .map((row) => findObject(catalog, catalog.noradId[row]))
    .find(({ type }) => type === "debris");

  expect(choose(SOUTH, {}, sky)[0].id).toBe(nearest.noradId);
});

test("the brightest object in the sky is labelled first, though it is far from the crosshair", () => {
  const [{ row, direction }] = duskSky.snapshot.getState().brightest;
  const { azimuthDeg, elevationDeg } = toSkyPoint(direction);

  const [first] = choose({ azimuthDeg, elevationDeg: elevationDeg - 18 });

  expect(first).toMatchObject({ id: catalog.noradId[row], kind: "bright" });
});

test("the target comes before favourites, and they before everything else", () => {
  const target = { id: "target", kind: "target", name: "Target", locate: () => [0, 1, 0.1] };
  const favouriteRows = listRowsNear(duskSky, toDirection(SOUTH), 15, DUSK_MS).slice(-1);

  const kinds = choose(SOUTH, { target, favouriteRows }).map(({ kind }) => kind);

  expect(kinds.slice(0, 3)).toEqual(["target", "favourite", "nearby"]);
});

test("of hundreds of favourites behind the user, three have arrows", () => {
  const favouriteRows = listRowsNear(duskSky, [0, 1, 0], 70, DUSK_MS);

  expect(choose(SOUTH, { favouriteRows }).filter(({ kind }) => kind === "favourite")).toHaveLength(
    3,
  );
});

test("only objects that pass the filters are labelled", () => {
  const markers = choose(SOUTH, {}, makeSky(catalog, { filters: { types: ["rocket_body"] } }));

  expect(new Set(markers.map(({ id }) => findObject(catalog, id).type))).toEqual(
    new Set(["rocket_body"]),
  );
});

test("an aircraft's label is not one of the fifteen", () => {
  const labelOptions = { ...NO_OPTIONS, aircraft: [PLANE] };

  const labels = chooseLabels(duskSky, labelOptions, [], viewOf(SOUTH, { fontScale: 0.5 }));

  expect(labels).toHaveLength(16);
});

test("a tap on an aircraft picks it, though satellites lie behind it", () => {
  const tap = { direction: findAircraft(PLANE, HOME, DUSK_MS).direction, radiusDeg: 3 };

  expect(findTappedId(duskSky, { aircraft: [] }, tap, DUSK_MS)).toBeTypeOf("number");
  expect(findTappedId(duskSky, { aircraft: [PLANE] }, tap, DUSK_MS)).toBe(aircraftId(PLANE));
});
