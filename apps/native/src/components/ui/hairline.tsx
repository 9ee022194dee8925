import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

/** The line between two rows. */
export function Hairline(): ReactNode {
  return <View className="bg-line ml-4" style={{ height: StyleSheet.hairlineWidth }} />;
}
