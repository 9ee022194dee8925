import { createRouter, type Router } from "../http/router";

export function catalogRoutes(): Router {
  return createRouter();
}
