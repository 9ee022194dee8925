import type { ReactNode } from "react";

import { CoordinatesScreen } from "@/components/places/coordinates-screen";

export default function CoordinatesRoute(): ReactNode {
  return <CoordinatesScreen />;
}
