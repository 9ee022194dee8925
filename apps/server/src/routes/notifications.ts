import { createRouter, type Router } from "../http/router";

export function notificationsRoutes(): Router {
  return createRouter();
}
