import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import { type ColourName, useColour } from "@/hooks/use-colours";

export function Spinner({ colour = "muted" }: { colour?: ColourName }): ReactNode {
  return <ActivityIndicator color={useColour(colour)} aria-label="Loading" />;
}
