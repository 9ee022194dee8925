import { geoGraticule, geoOrthographic, type GeoPath, geoPath, type GeoProjection } from "d3-geo";
import { feature } from "topojson-client";
import atlas from "world-atlas/land-110m.json";

import type { GroundPoint } from "@skyglint/astro/geometry/ground";

/** The strings are SVG paths. */
export interface EarthView {
  land: string;
  grid: string;
  project: GeoProjection;
  draw: GeoPath;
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
  return {
    land: draw(feature(atlas, atlas.objects.land)) ?? "",
    grid: draw(geoGraticule().step([30, 30]).precision(5)()) ?? "",
    project,
    draw,
  };
}
