import type { ReactNode } from "react";

import { LeaderboardsScreen } from "@/components/game/leaderboards-screen";

export default function LeaderboardsRoute(): ReactNode {
  return <LeaderboardsScreen />;
}
