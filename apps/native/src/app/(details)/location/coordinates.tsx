import type { ReactNode } from "react";

import { CoordinatesScreen } from "@/components/location/coordinates-screen";

export default function CoordinatesRoute(): ReactNode {
  return <CoordinatesScreen />;
}
