import { type ReactNode, useId } from "react";
import {
  Circle,
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Stop,
} from "react-native-svg";

import { useColours } from "@/hooks/use-colours";
import { drawWorld } from "@/lib/catalog/ground-track";
import { viewEarthAbove } from "@/lib/globe/earth-view";
import type { GroundPoint } from "@skyglint/astro/geometry/ground";

/** The bare Earth and its air, lit from the upper left. */
export function Sphere({ radius }: { radius: number }): ReactNode {
  const { ground, payload } = useColours();
  const id = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={`${id}air`}>
          <Stop offset={0.78} stopColor={payload} stopOpacity={0.32} />
          <Stop offset={0.86} stopColor={payload} stopOpacity={0.08} />
          <Stop offset={1} stopColor={payload} stopOpacity={0} />
        </RadialGradient>
        <RadialGradient id={`${id}day`} cx="28%" cy="22%" fx="28%" fy="22%" r="85%">
          <Stop offset={0} stopColor={payload} stopOpacity={0.7} />
          <Stop offset={0.55} stopColor={payload} stopOpacity={0.22} />
          <Stop offset={1} stopColor={payload} stopOpacity={0.02} />
        </RadialGradient>
      </Defs>
      <Circle r={radius * 1.25} fill={`url(#${id}air)`} />
      <Circle r={radius} fill={ground} />
      <Circle r={radius} fill={`url(#${id}day)`} />
    </>
  );
}

/** The Earth with its continents, turned so that `centre` is at the origin. */
export function EarthMap({ centre, radius }: { centre: GroundPoint; radius: number }): ReactNode {
  const { payload, ink } = useColours();
  const { land, grid } = viewEarthAbove(centre, radius);
  const id = useId();
  const light = { cx: -0.45 * radius, cy: -0.55 * radius, r: 1.7 * radius };
  return (
    <>
      <Defs>
        <RadialGradient id={id} gradientUnits="userSpaceOnUse" {...light}>
          <Stop offset={0} stopColor={ink} stopOpacity={0.6} />
          <Stop offset={0.5} stopColor={payload} stopOpacity={0.6} />
          <Stop offset={1} stopColor={payload} stopOpacity={0.08} />
        </RadialGradient>
      </Defs>
      <Sphere radius={radius} />
      <Path d={grid} fill="none" stroke={payload} strokeOpacity={0.16} strokeWidth={0.6} />
      <Path d={land} fill={`url(#${id})`} />
    </>
  );
}

/** The whole Earth laid flat, `MAP_WIDTH` by `MAP_HEIGHT`. */
export function WorldMap(): ReactNode {
  const { payload, ink } = useColours();
  const { outline, grid, land } = drawWorld();
  const id = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={id} x2={0} y2={1}>
          <Stop offset={0} stopColor={ink} />
          <Stop offset={0.2} stopColor={payload} />
          <Stop offset={0.8} stopColor={payload} />
          <Stop offset={1} stopColor={ink} />
        </LinearGradient>
      </Defs>
      <Path d={outline} fill={payload} fillOpacity={0.16} stroke={payload} strokeOpacity={0.3} />
      <Path d={grid} fill="none" stroke={payload} strokeOpacity={0.14} strokeWidth={0.6} />
      <Path d={land} fill={`url(#${id})`} opacity={0.5} />
    </>
  );
}

/** A map pin, with its point on the origin. */
export function Pin({ scale }: { scale: number }): ReactNode {
  const colours = useColours();
  return (
    <G transform={`scale(${scale})`} fill={colours.glint}>
      <Ellipse rx={20} ry={6} opacity={0.12} />
      <Ellipse rx={10} ry={3} opacity={0.3} />
      <Path d="M0 0C-4 -8 -12 -13 -12 -22a12 12 0 0 1 24 0C12 -13 4 -8 0 0" />
      <Circle cy={-22} r={4.5} fill={colours["on-glint"]} />
    </G>
  );
}
