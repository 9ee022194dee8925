import type { ReactNode } from "react";

import { GlobeScreen } from "@/components/globe/globe-screen";

export default function GlobeRoute(): ReactNode {
  return <GlobeScreen />;
}
