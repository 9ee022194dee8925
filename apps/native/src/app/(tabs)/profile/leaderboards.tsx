import type { ReactNode } from "react";

import { LeaderboardsScreen } from "@/components/leaderboards/leaderboards-screen";

export default function LeaderboardsRoute(): ReactNode {
  return <LeaderboardsScreen />;
}
