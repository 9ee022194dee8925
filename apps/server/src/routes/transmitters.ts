import { createRouter, type Router } from "../http/router";

export function transmittersRoutes(): Router {
  return createRouter();
}
