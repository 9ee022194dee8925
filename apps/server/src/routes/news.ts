import { createRouter, type Router } from "../http/router";

export function newsRoutes(): Router {
  return createRouter();
}
