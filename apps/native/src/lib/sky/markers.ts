import { minBy } from "es-toolkit";

import { namesAt, shortNameOf } from "@/lib/catalog/catalog";
import type { Aircraft } from "@skyglint/api/sky";
import { toLocalDirection, toTemeDirection } from "@skyglint/astro/geometry/frames";
import { angleBetweenDeg, dot, type Vector } from "@skyglint/astro/geometry/vectors";
import type { NaturalLight } from "@skyglint/astro/light/natural-lights";
import { isDark } from "@skyglint/astro/light/visibility";
import { locateInSky } from "@skyglint/astro/sky/sky-queries";

import { aircraftId, findAircraft, nameAircraft } from "./aircraft";
import type { CameraView, LabelContent, MarkerKind } from "./label-placement";
import { hasDot, listRowsNear, type Sky } from "./sky";
import { listBrightest, listBrightestInView, listRowsToLabel, MIN_SCREEN_COSINE } from "./snapshot";
import { listLights, listNamedLights } from "./visible-lights";

/** Something in the sky that could have a label. */
export interface Marker extends LabelContent {
  /** For a satellite, its catalog number. */
  id: number | string;
  /** Markers that have one rank by it, and the rest by their distance from the crosshair. */
  magnitude?: number;
  /** A vector of any length in the local frame, or null while there is nothing to show. */
  locate(timeMs: number): Vector | null;
}

/** What the picture shows. */
export interface Layers {
  aircraft: Aircraft[];
  /** A chart has constellations, and stars by day. */
  isChart: boolean;
  /** Whether what the eye cannot see is shown after dusk. */
  faintObjects: boolean;
}

/** What the user has asked to see. */
export interface LabelOptions extends Layers {
  target: Marker | null;
  /** While the user aims at the target, no other label distracts. */
  targetOnly: boolean;
  /** The times along the target's track. */
  minutes: Marker[];
  favouriteRows: number[];
}

function markSatellite(sky: Sky, row: number, kind: MarkerKind, magnitude?: number): Marker {
  return {
    id: sky.catalog.noradId[row]!,
    kind,
    name: shortNameOf(namesAt(sky.catalog, row)),
    magnitude,
    locate: (timeMs) => locateInSky(sky.tracker, row, timeMs),
  };
}

function markAircraft({ observer }: Sky, aircraft: Aircraft): Marker {
  return {
    id: aircraftId(aircraft),
    kind: "aircraft",
    name: nameAircraft(aircraft),
    locate: (timeMs) => findAircraft(aircraft, observer, timeMs)?.direction ?? null,
  };
}

function locateAmongStars(sky: Sky, teme: Vector, timeMs: number): Vector | null {
  const direction = toLocalDirection(sky.tracker.site, teme, timeMs);
  return direction[2] > 0 ? direction : null;
}

export function markLight(sky: Sky, { name, magnitude }: NaturalLight, kind: MarkerKind): Marker {
  const index = sky.lights.findIndex((light) => light.name === name);
  return {
    id: name,
    kind,
    name,
    magnitude,
    locate: (timeMs) => locateAmongStars(sky, listLights(sky, timeMs)[index]!.teme, timeMs),
  };
}

/** Those that could be on a screen aimed this way. */
function keepInView<Item extends { teme: Vector }>(
  sky: Sky,
  items: Item[],
  aim: Vector,
  timeMs: number,
): Item[] {
  const aimTeme = toTemeDirection(sky.tracker.site, aim, timeMs);
  return items.filter(({ teme }) => dot(teme, aimTeme) >= MIN_SCREEN_COSINE);
}

function markLayers(
  sky: Sky,
  { aircraft, isChart }: Layers,
  aim: Vector,
  timeMs: number,
): Marker[] {
  const lights = listNamedLights(sky, isChart, timeMs);
  return [
    ...aircraft.map((plane) => markAircraft(sky, plane)),
    ...keepInView(sky, lights, aim, timeMs).map((light) => markLight(sky, light, "light")),
  ];
}

function markConstellations(sky: Sky, view: CameraView): Marker[] {
  return keepInView(sky, sky.constellations, view.axes.forward, view.timeMs).map(
    ({ name, teme }) => ({
      id: name,
      kind: "constellation",
      name,
      locate: (timeMs) => locateAmongStars(sky, teme, timeMs),
    }),
  );
}

function hidesFaint(sky: Sky, { faintObjects }: Layers, timeMs: number): boolean {
  return !faintObjects && isDark(sky.observer, timeMs);
}

/** What a tap means. What stands out comes first: an aircraft or a named light, then a bright dot. */
export function findTappedId(
  sky: Sky,
  layers: Layers,
  tap: { direction: Vector; radiusDeg: number },
  timeMs: number,
): Marker["id"] | undefined {
  const touched = markLayers(sky, layers, tap.direction, timeMs).flatMap((marker) => {
    const local = marker.locate(timeMs);
    const offDeg = local ? angleBetweenDeg(local, tap.direction) : Infinity;
    return offDeg <= tap.radiusDeg ? [{ id: marker.id, offDeg }] : [];
  });
  const nearest = minBy(touched, ({ offDeg }) => offDeg);
  if (nearest) return nearest.id;

  const rows = listRowsNear(sky, tap.direction, tap.radiusDeg, timeMs);
  const brightRows = listBrightest(sky, rows, timeMs).map(({ row }) => row);
  const candidates = hidesFaint(sky, layers, timeMs) ? brightRows : [...brightRows, ...rows];
  const row = candidates.find((candidate) => hasDot(sky, candidate, timeMs));
  return row === undefined ? undefined : sky.catalog.noradId[row];
}

/** The candidates for a label. `labelledRows` are always among them, so that a label can stay. */
export function listMarkers(
  sky: Sky,
  { target, targetOnly, minutes, favouriteRows, ...layers }: LabelOptions,
  labelledRows: number[],
  view: CameraView,
): Marker[] {
  if (targetOnly) return target ? [target] : [];
  const markers = new Map(target ? [[target.id, target]] : []);

  function addSatellite(row: number, kind: MarkerKind, magnitude?: number): void {
    const noradId = sky.catalog.noradId[row]!;
    if (markers.has(noradId) || !hasDot(sky, row, view.timeMs)) return;
    markers.set(noradId, markSatellite(sky, row, kind, magnitude));
  }

  for (const row of favouriteRows) addSatellite(row, "favourite");
  for (const { row, magnitude } of listBrightestInView(sky, view))
    addSatellite(row, "bright", magnitude);
  if (!hidesFaint(sky, layers, view.timeMs)) {
    for (const row of labelledRows) addSatellite(row, "nearby");
    for (const row of listRowsToLabel(sky, view)) addSatellite(row, "nearby");
  }
  return [
    ...markers.values(),
    ...minutes,
    ...markLayers(sky, layers, view.axes.forward, view.timeMs),
    ...(layers.isChart ? markConstellations(sky, view) : []),
  ];
}
