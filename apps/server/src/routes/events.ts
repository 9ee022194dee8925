import { createRouter, type Router } from "../http/router";

export function eventsRoutes(): Router {
  return createRouter();
}
