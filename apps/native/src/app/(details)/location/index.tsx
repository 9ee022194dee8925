import type { ReactNode } from "react";

import { LocationScreen } from "@/components/location/location-screen";

export default function LocationRoute(): ReactNode {
  return <LocationScreen />;
}
