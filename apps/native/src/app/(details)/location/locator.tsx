import type { ReactNode } from "react";

import { LocatorScreen } from "@/components/places/locator-screen";

export default function LocatorRoute(): ReactNode {
  return <LocatorScreen />;
}
