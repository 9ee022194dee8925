import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Svg } from "react-native-svg";

/** A square of 380 units around the origin, as large as fits its parent. */
export function Frame({ children }: { children: ReactNode }): ReactNode {
  return (
    <Svg viewBox="-190 -190 380 380" width="100%" height="100%" style={StyleSheet.absoluteFill}>
      {children}
    </Svg>
  );
}
