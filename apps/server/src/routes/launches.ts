import { createRouter, type Router } from "../http/router";

export function launchesRoutes(): Router {
  return createRouter();
}
