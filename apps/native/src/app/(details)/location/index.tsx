import type { ReactNode } from "react";

import { LocationScreen } from "@/components/places/location-screen";

export default function LocationRoute(): ReactNode {
  return <LocationScreen />;
}
