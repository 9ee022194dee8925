import { createRouter, type Router } from "../http/router";

export function favouritesRoutes(): Router {
  return createRouter();
}
