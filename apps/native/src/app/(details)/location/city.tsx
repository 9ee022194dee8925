import type { ReactNode } from "react";

import { CityScreen } from "@/components/location/city-screen";

export default function CityRoute(): ReactNode {
  return <CityScreen />;
}
