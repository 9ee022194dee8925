import { type ReactNode, useId } from "react";
import { Circle, Defs, RadialGradient, Stop } from "react-native-svg";

import { useColours } from "@/hooks/use-colours";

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
