import { createRouter, type Router } from "../http/router";

export function modelsRoutes(): Router {
  return createRouter();
}
