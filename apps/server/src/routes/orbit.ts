import { createRouter, type Router } from "../http/router";

export function orbitRoutes(): Router {
  return createRouter();
}
