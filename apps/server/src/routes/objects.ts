import { createRouter, type Router } from "../http/router";

export function objectsRoutes(): Router {
  return createRouter();
}
