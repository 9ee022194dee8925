import { createRouter, type Router } from "../http/router";

export function presetsRoutes(): Router {
  return createRouter();
}
