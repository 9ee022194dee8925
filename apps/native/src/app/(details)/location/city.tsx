import type { ReactNode } from "react";

import { CityScreen } from "@/components/places/city-screen";

export default function CityRoute(): ReactNode {
  return <CityScreen />;
}
