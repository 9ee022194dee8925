import { createRouter, type Router } from "../http/router";

export function leaderboardsRoutes(): Router {
  return createRouter();
}
