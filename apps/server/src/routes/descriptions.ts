import { createRouter, type Router } from "../http/router";

export function descriptionsRoutes(): Router {
  return createRouter();
}
