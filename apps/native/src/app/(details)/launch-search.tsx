import type { ReactNode } from "react";

import { LaunchSearchScreen } from "@/components/launch-search/launch-search-screen";

export default function LaunchSearchRoute(): ReactNode {
  return <LaunchSearchScreen />;
}
