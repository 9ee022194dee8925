import { createRouter, type Router } from "../http/router";

export function deletionPageRoutes(): Router {
  return createRouter();
}
