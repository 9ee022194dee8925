import type { ReactNode } from "react";
import { StyleSheet, Text } from "react-native";

import { DATA_SOURCE } from "./launch";

const LABELS: Record<string, string> = { sample: "Sample data", recordings: "Recorded data" };
export const DATA_LABEL = LABELS[DATA_SOURCE];

/** Warns that this is not today's sky. It is a sliver, to fit above every control. */
export function DataMark({ top }: { top: number }): ReactNode {
  return DATA_LABEL ? <Text style={[styles.mark, { top }]}>{DATA_LABEL}</Text> : null;
}

const styles = StyleSheet.create({
  mark: {
    position: "absolute",
    width: "100%",
    textAlign: "center",
    pointerEvents: "none",
    color: "goldenrod",
    fontSize: 9,
    lineHeight: 9,
  },
});
