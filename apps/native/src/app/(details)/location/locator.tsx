import type { ReactNode } from "react";

import { LocatorScreen } from "@/components/location/locator-screen";

export default function LocatorRoute(): ReactNode {
  return <LocatorScreen />;
}
