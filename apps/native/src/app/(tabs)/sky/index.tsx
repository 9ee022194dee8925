import type { ReactNode } from "react";

import { SkyScreen } from "@/components/sky/sky-screen";

// An error here leaves the other tabs in use.
export { CrashScreen as ErrorBoundary } from "@/components/navigation/crash-screen";

export default function SkyRoute(): ReactNode {
  return <SkyScreen />;
}
