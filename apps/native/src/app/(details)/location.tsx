import { Stack } from "expo-router";
import type { ReactNode } from "react";

export default function LocationRoute(): ReactNode {
  return <Stack.Screen options={{ title: "Location" }} />;
}
