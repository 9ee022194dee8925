import { createRouter, type Router } from "../http/router";

export function checkInsRoutes(): Router {
  return createRouter();
}
