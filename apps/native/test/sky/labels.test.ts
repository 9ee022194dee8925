import { meanBy, range } from "es-toolkit";
import { expect, test } from "vitest";

import { findObject } from "@/lib/catalog/catalog";
import { aircraftId, findAircraft } from "@/lib/sky/aircraft";
import { chooseLabels, LABEL_INTERVAL_MS } from "@/lib/sky/label-choice";
import { measureTag, outlineLabel, placeLabel } from "@/lib/sky/label-placement";
import { findTappedId, markLight } from "@/lib/sky/markers";
import { applyFilters, createSky, listRowsNear } from "@/lib/sky/sky";
import { NO_FILTERS } from "@skyglint/api/catalog/filters";
import { angleBetweenDeg, toDirection, toSkyPoint } from "@skyglint/astro/geometry/vectors";
import { lookAt } from "@skyglint/astro/orbit/look";
import { createOrbit } from "@skyglint/astro/orbit/orbit";
import { createViewport } from "@skyglint/astro/pointing/projection";
import { DAY_MS, HOUR_MS } from "@skyglint/astro/time";
import { axesOfPose } from "@skyglint/dev-app/stand-ins/motion";

import { makeCatalog } from "../catalog/builders";
import { DUSK_MS, HOME, makeFullCatalog, makeSky, runSkyTo } from "./builders";

const catalog = makeFullCatalog();
const duskSky = makeSky(catalog);
const NOON_MS = DUSK_MS - 5 * HOUR_MS;
const noonSky = makeSky(catalog, { nowMs: NOON_MS });
const JUPITER_UP_MS = Date.parse("2027-01-02T21:00:00Z");
const JUPITER = { azimuthDeg: 84.13, elevationDeg: 12.76 };
const SOUTH = { azimuthDeg: 180, elevationDeg: 30 };
const NO_OPTIONS = {
  target: null,
  favouriteRows: [],
  minutes: [],
  aircraft: [],
  isChart: false,
  faintObjects: true,
};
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
    timeMs: nowMs,
  };
}

function choose(pose, labelOptions, sky = duskSky) {
  const nowMs = sky.tracker.latestMs;
  return chooseLabels(sky, { ...NO_OPTIONS, ...labelOptions }, [], viewOf(pose, { nowMs })).map(
    ({ marker }) => marker,
  );
}

/** Each choice of a minute in which the phone moves as `poseAt(seconds)` says. */
function watch(poseAt, { fontScale, fromMs = DUSK_MS } = {}) {
  const sky = makeSky(catalog, { nowMs: fromMs });
  let labels = [];
  return range(0, 60_000, LABEL_INTERVAL_MS).map((sinceMs) => {
    const view = viewOf(poseAt(sinceMs / 1000), { nowMs: fromMs + sinceMs, fontScale });
    runSkyTo(sky, view.timeMs);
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

function outline({ labels, view: { axes, frame, timeMs } }) {
  return labels.map(({ marker }) =>
    outlineLabel(marker, placeLabel(marker, marker.locate(timeMs), axes, frame), frame.fontScale),
  );
}

function countOverlaps(choice) {
  const boxes = outline(choice);
  return boxes.filter((a) => boxes.some((b) => overlap(a, b))).length;
}

const namesOf = (markers) => markers.map(({ name }) => name);
const kindsOf = (markers) => markers.map(({ kind }) => kind);

test("by day, a crowded sky has about ten labels", () => {
  const counts = watch(tremblingAt(180), { fromMs: NOON_MS }).map(({ labels }) => labels.length);

  expect(meanBy(counts, (count) => count)).toBeGreaterThan(9);
});

test.each([1, 1.5])(
  "no labels overlap as the phone sweeps and rolls, with text at %d times",
  (fontScale) => {
    expect(
      watch(sweeping, { fontScale, fromMs: NOON_MS }).filter((choice) => countOverlaps(choice) > 0),
    ).toHaveLength(0);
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

  expect(choose(SOUTH, {}, sky).find(({ kind }) => kind === "nearby").id).toBe(nearest.noradId);
});

test("the brightest satellite is labelled first, though it is far from the crosshair", () => {
  const [{ row, direction }] = duskSky.snapshot.getState().brightest;
  const { azimuthDeg, elevationDeg } = toSkyPoint(direction);

  const markers = choose({ azimuthDeg, elevationDeg: elevationDeg - 18 });
  const first = markers.find(({ kind }) => kind !== "light");

  expect(first).toMatchObject({ id: catalog.noradId[row], kind: "bright" });
});

test("the target comes before favourites, and they before everything else", () => {
  const target = { id: "target", kind: "target", name: "Target", locate: () => [0, 1, 0.1] };
  const favouriteRows = listRowsNear(duskSky, toDirection(SOUTH), 15, DUSK_MS).slice(-1);

  const kinds = choose(SOUTH, { target, favouriteRows }).map(({ kind }) => kind);

  expect(kinds.slice(0, 3)).toEqual(["target", "favourite", "light"]);
});

test("of hundreds of favourites behind the user, three have arrows", () => {
  const favouriteRows = listRowsNear(duskSky, [0, 1, 0], 70, DUSK_MS);

  expect(choose(SOUTH, { favouriteRows }).filter(({ kind }) => kind === "favourite")).toHaveLength(
    3,
  );
});

test("only objects that pass the filters are labelled", () => {
  const markers = choose(SOUTH, {}, makeSky(catalog, { filters: { types: ["rocket_body"] } }));

  const satellites = markers.filter(({ kind }) => kind !== "light");
  expect(new Set(satellites.map(({ id }) => findObject(catalog, id).type))).toEqual(
    new Set(["rocket_body"]),
  );
});

test("an aircraft's label is not one of the fifteen", () => {
  const aircraft = [{ ...PLANE, seenAt: new Date(NOON_MS).toISOString() }];
  const view = viewOf(SOUTH, { nowMs: NOON_MS, fontScale: 0.5 });

  const labels = chooseLabels(noonSky, { ...NO_OPTIONS, aircraft }, [], view);

  expect(labels).toHaveLength(16);
});

test("a tap on an aircraft picks it, though satellites lie behind it", () => {
  const tap = { direction: findAircraft(PLANE, HOME, DUSK_MS).direction, radiusDeg: 3 };

  expect(findTappedId(duskSky, NO_OPTIONS, tap, DUSK_MS)).toBeTypeOf("number");
  expect(findTappedId(duskSky, { aircraft: [PLANE] }, tap, DUSK_MS)).toBe(aircraftId(PLANE));
});

test.each(["target", "favourite", "bright", "constellation"])(
  "no %s tag touches the crosshair",
  (kind) => {
    const marker = { kind, name: "Hubble" };
    const { axes, frame } = viewOf(SOUTH);
    const { width, height } = measureTag(marker, 1);
    const crosshair = { left: 175, right: 215, top: 402, bottom: 442 };

    const tags = range(170, 190).flatMap((azimuthDeg) =>
      range(40, 80).map((halves) => {
        const local = toDirection({ azimuthDeg, elevationDeg: halves / 2 });
        const { tagLeft: left, tagTop: top } = placeLabel(marker, local, axes, frame);
        return { left, top, right: left + width, bottom: top + height };
      }),
    );

    expect(tags.filter((tag) => overlap(tag, crosshair))).toEqual([]);
  },
);

test("after dusk, at most two labels name what the eye cannot see", () => {
  const counts = watch(sweeping).map(
    ({ labels }) => labels.filter(({ marker }) => marker.kind === "nearby").length,
  );

  expect(Math.max(...counts)).toBe(2);
});

test.each([
  ["after dusk none is labelled", duskSky, false],
  ["by day they are labelled all the same", noonSky, true],
])("with faint objects off, %s", (_, sky, isLabelled) => {
  expect(kindsOf(choose(SOUTH, { faintObjects: false }, sky)).includes("nearby")).toBe(isLabelled);
});

test("a faint object that is hidden cannot be tapped", () => {
  const tap = { direction: toDirection(SOUTH), radiusDeg: 2 };

  expect(findTappedId(duskSky, NO_OPTIONS, tap, DUSK_MS)).toBeTypeOf("number");
  expect(
    findTappedId(duskSky, { ...NO_OPTIONS, faintObjects: false }, tap, DUSK_MS),
  ).toBeUndefined();
});

test("over the camera, Jupiter is named before the satellites around it", () => {
  expect(choose(JUPITER, {}, makeSky(catalog, { nowMs: JUPITER_UP_MS }))[0].name).toBe("Jupiter");
});

test.each([
  ["the chart names", true],
  ["the camera view does not name", false],
])("%s constellations, or stars by day", (_, isChart) => {
  const sky = makeSky(makeCatalog([]), { nowMs: NOON_MS });

  const names = namesOf(choose({ azimuthDeg: 190, elevationDeg: 70 }, { isChart }, sky));

  expect([names.includes("Vega"), names.includes("Vulpecula")]).toEqual([isChart, isChart]);
});

test("a sky with no arcs yet labels a bright satellite", () => {
  const nowMs = Date.parse("2027-01-02T17:56:00Z");
  const sky = createSky(catalog, HOME, nowMs);
  applyFilters(sky, NO_FILTERS, [], nowMs);
  const envisat = lookAt(createOrbit(findObject(catalog, 27386).elements), HOME, nowMs);

  expect(choose(envisat, {}, sky)).toContainEqual(
    expect.objectContaining({ id: 27386, kind: "bright" }),
  );
});

test("the Moon's label follows it through three days", () => {
  const laterMs = DUSK_MS + 2.7 * DAY_MS;
  const [dragged, opened] = [DUSK_MS, laterMs].map((nowMs) =>
    markLight(createSky(catalog, HOME, nowMs), { name: "Moon" }, "light").locate(laterMs),
  );

  expect(angleBetweenDeg(dragged, opened)).toBeLessThan(0.05);
});
