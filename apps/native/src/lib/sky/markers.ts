import { minBy } from "es-toolkit";

import { nameAt } from "@/lib/catalog/catalog";
import type { Aircraft } from "@skyglint/api/sky";
import { toLocalDirection } from "@skyglint/astro/geometry/frames";
import { angleBetweenDeg, type Vector } from "@skyglint/astro/geometry/vectors";
import type { NaturalLight } from "@skyglint/astro/light/natural-lights";
import { locateInSky } from "@skyglint/astro/sky/sky-queries";

import { aircraftId, findAircraft, nameAircraft } from "./aircraft";
import type { CameraView, LabelContent, MarkerKind } from "./label-placement";
import { hasDot, listRowsNear, type Sky } from "./sky";
import { listBrightestInView, listRowsToLabel } from "./snapshot";

const MAX_NAMED_MAGNITUDE = 1.5;

/** Something in the sky that could have a label. */
export interface Marker extends LabelContent {
  /** For a satellite, its catalog number. */
  id: number | string;
  /** Markers that have one rank by it, and the rest by their distance from the crosshair. */
  magnitude?: number;
  /** A vector of any length in the local frame, or null while there is nothing to show. */
  locate(timeMs: number): Vector | null;
}

/** What is shown besides satellites. */
export interface Layers {
  aircraft: Aircraft[];
  /** Whether the Moon, the planets and the brightest stars are named. */
  namesLights: boolean;
}

/** What the user has asked to see. */
export interface LabelOptions extends Layers {
  target: Marker | null;
  /** While the user aims at the target, no other label distracts. */
  targetOnly: boolean;
  favouriteRows: number[];
}

function markSatellite(sky: Sky, row: number, kind: MarkerKind, magnitude?: number): Marker {
  return {
    id: sky.catalog.noradId[row]!,
    kind,
    name: nameAt(sky.catalog, row),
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

export function markLight(sky: Sky, light: NaturalLight, kind: MarkerKind): Marker {
  const { name, magnitude, teme } = light;

  function locate(timeMs: number): Vector | null {
    const direction = toLocalDirection(sky.tracker.site, teme, timeMs);
    return direction[2] > 0 ? direction : null;
  }

  return { id: name, kind, name, magnitude, locate };
}

function isWorthNaming({ kind, name, magnitude }: NaturalLight): boolean {
  return magnitude <= MAX_NAMED_MAGNITUDE || kind !== "star" || name === "Polaris";
}

function markLayers(sky: Sky, { aircraft, namesLights }: Layers): Marker[] {
  const lights = namesLights ? sky.snapshot.getState().lights.filter(isWorthNaming) : [];
  return [
    ...aircraft.map((plane) => markAircraft(sky, plane)),
    ...lights.map((light) => markLight(sky, light, "light")),
  ];
}

/** What a tap means. An aircraft or a named light is drawn larger than any dot, and so comes first. */
export function findTappedId(
  sky: Sky,
  layers: Layers,
  tap: { direction: Vector; radiusDeg: number },
  timeMs: number,
): Marker["id"] | undefined {
  const touched = markLayers(sky, layers).flatMap((marker) => {
    const local = marker.locate(timeMs);
    const offDeg = local ? angleBetweenDeg(local, tap.direction) : Infinity;
    return offDeg <= tap.radiusDeg ? [{ id: marker.id, offDeg }] : [];
  });
  const nearest = minBy(touched, ({ offDeg }) => offDeg);
  if (nearest) return nearest.id;

  const rows = listRowsNear(sky, tap.direction, tap.radiusDeg, timeMs);
  const row = rows.find((candidate) => hasDot(sky, candidate));
  return row === undefined ? undefined : sky.catalog.noradId[row];
}

/** The candidates for a label. `labelledRows` are always among them, so that a label can stay. */
export function listMarkers(
  sky: Sky,
  { target, targetOnly, favouriteRows, ...layers }: LabelOptions,
  labelledRows: number[],
  view: CameraView,
): Marker[] {
  if (targetOnly) return target ? [target] : [];
  const markers = new Map(target ? [[target.id, target]] : []);

  function add(marker: Marker): void {
    if (!markers.has(marker.id)) markers.set(marker.id, marker);
  }

  function addSatellite(row: number, kind: MarkerKind, magnitude?: number): void {
    const isNew = !markers.has(sky.catalog.noradId[row]!);
    if (isNew && hasDot(sky, row)) add(markSatellite(sky, row, kind, magnitude));
  }

  for (const row of favouriteRows) addSatellite(row, "favourite");
  for (const { row, magnitude } of listBrightestInView(sky, view))
    addSatellite(row, "bright", magnitude);
  for (const row of labelledRows) addSatellite(row, "nearby");
  for (const row of listRowsToLabel(sky, view)) addSatellite(row, "nearby");
  for (const marker of markLayers(sky, layers)) add(marker);
  return [...markers.values()];
}
