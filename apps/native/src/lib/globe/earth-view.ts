import {
  geoCircle,
  geoGraticule,
  geoOrthographic,
  type GeoPath,
  geoPath,
  type GeoPermissibleObjects,
  type GeoProjection,
} from "d3-geo";
import { feature } from "topojson-client";
import atlas from "world-atlas/land-110m.json";

import { DEG_PER_RAD } from "@skyglint/astro/geometry/angles";
import { siderealRad } from "@skyglint/astro/geometry/frames";
import type { GroundPoint } from "@skyglint/astro/geometry/ground";
import { sunDirectionTeme } from "@skyglint/astro/light/sun";

/** The strings are SVG paths. */
export interface EarthView {
  land: string;
  grid: string;
  project: GeoProjection;
  draw: GeoPath;
}

export function toLonLat({ lonDeg, latDeg }: GroundPoint): [number, number] {
  return [lonDeg, latDeg];
}

/** The half of the Earth that faces away from the Sun. */
export function outlineNight(timeMs: number): GeoPermissibleObjects {
  const [x, y, z] = sunDirectionTeme(timeMs);
  const lonDeg = (Math.atan2(-y, -x) - siderealRad(timeMs)) * DEG_PER_RAD;
  return geoCircle().center([lonDeg, Math.asin(-z) * DEG_PER_RAD])();
}

export function drawLandAndGrid(draw: GeoPath): Pick<EarthView, "land" | "grid"> {
  return {
    land: draw(feature(atlas, atlas.objects.land)) ?? "",
    grid: draw(geoGraticule().step([30, 30]).precision(5)()) ?? "",
  };
}

/** The Earth from far above a place, which lands on the drawing's origin. */
export function viewEarthAbove({ latDeg, lonDeg }: GroundPoint, radius: number): EarthView {
  const project = geoOrthographic()
    .rotate([-lonDeg, -latDeg])
    .scale(radius)
    .translate([0, 0])
    // Every line drawn has points enough already, so none need be added along the curves.
    .precision(0);
  const draw = geoPath(project).digits(1);
  return { ...drawLandAndGrid(draw), project, draw };
}
