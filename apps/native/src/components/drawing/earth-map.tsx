import { type ReactNode, useId, useMemo } from "react";
import { Defs, Path, RadialGradient, Stop } from "react-native-svg";

import { useColours } from "@/hooks/use-colours";
import { viewEarthAbove } from "@/lib/globe/earth-view";
import type { GroundPoint } from "@skyglint/astro/geometry/ground";

import { Sphere } from "./sphere";

/** The Earth with its continents, turned so that `centre` is at the origin. */
export function EarthMap({ centre, radius }: { centre: GroundPoint; radius: number }): ReactNode {
  const { payload, ink } = useColours();
  const { land, grid } = useMemo(() => viewEarthAbove(centre, radius), [centre, radius]);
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
