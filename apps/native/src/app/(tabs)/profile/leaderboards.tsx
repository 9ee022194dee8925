export { LeaderboardsScreen as default } from "@/components/game/leaderboards-screen";
