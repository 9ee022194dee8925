import { type ReactNode, useId } from "react";
import { Defs, Ellipse, type EllipseProps, RadialGradient, Stop } from "react-native-svg";

import { type ColourName, useColour } from "@/hooks/use-colours";

export function Glow({ colour, ...ellipse }: EllipseProps & { colour: ColourName }): ReactNode {
  const stopColor = useColour(colour);
  const id = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={id}>
          <Stop offset={0} stopColor={stopColor} stopOpacity={0.36} />
          <Stop offset={0.5} stopColor={stopColor} stopOpacity={0.12} />
          <Stop offset={1} stopColor={stopColor} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Ellipse {...ellipse} fill={`url(#${id})`} />
    </>
  );
}
