import type { ReactNode } from "react";

import { GlobeScreen } from "@/components/globe/globe-screen";

// An error here leaves the other tabs in use.
export { CrashScreen as ErrorBoundary } from "@/components/navigation/crash-screen";

export default function GlobeRoute(): ReactNode {
  return <GlobeScreen />;
}
