import { createRouter, type Router } from "../http/router";

export function signInRoutes(): Router {
  return createRouter();
}
