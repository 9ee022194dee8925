import type { ReactNode } from "react";

import { LaunchSearchScreen } from "@/components/events/launch-search-screen";

export default function LaunchSearchRoute(): ReactNode {
  return <LaunchSearchScreen />;
}
