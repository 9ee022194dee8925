import manifest from "../../package.json";
import { deletionPageRoutes } from "../pages/deletion";
import { accountRoutes } from "../routes/account";
import { catalogRoutes } from "../routes/catalog";
import { eventsRoutes } from "../routes/events";
import { friendsRoutes } from "../routes/friends";
import { gameRoutes } from "../routes/game";
import { healthRoutes } from "../routes/health";
import { newsRoutes } from "../routes/news";
import { notificationsRoutes } from "../routes/notifications";
import { radioRoutes } from "../routes/radio";
import { skyRoutes } from "../routes/sky";
import { createRouter, type Router } from "./router";

const ROUTERS = [
  accountRoutes,
  catalogRoutes,
  eventsRoutes,
  friendsRoutes,
  gameRoutes,
  healthRoutes,
  newsRoutes,
  notificationsRoutes,
  radioRoutes,
  skyRoutes,
  deletionPageRoutes,
];

/** Every route, and the OpenAPI document that describes them. */
export function createApi(): Router {
  const api = createRouter();
  for (const routes of ROUTERS) api.route("/", routes());
  api.openAPIRegistry.registerComponent("securitySchemes", "bearer", {
    type: "http",
    scheme: "bearer",
  });
  api.doc31("/openapi.json", {
    openapi: "3.1.0",
    info: { title: "Skyglint", version: manifest.version },
  });
  return api;
}
