import { createRouter, type Router } from "../http/router";

export function meRoutes(): Router {
  return createRouter();
}
