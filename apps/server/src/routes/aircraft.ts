import { createRouter, type Router } from "../http/router";

export function aircraftRoutes(): Router {
  return createRouter();
}
