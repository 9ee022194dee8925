import manifest from "../../package.json" with { type: "json" };
import { aircraftRoutes } from "../routes/aircraft";
import { catalogRoutes } from "../routes/catalog";
import { checkInsRoutes } from "../routes/check-ins";
import { deletionPageRoutes } from "../routes/deletion-page";
import { eventsRoutes } from "../routes/events";
import { favouritesRoutes } from "../routes/favourites";
import { orbitRoutes } from "../routes/friends";
import { orbitFeedRoutes } from "../routes/friends-feed";
import { healthRoutes } from "../routes/health";
import { launchesRoutes } from "../routes/launches";
import { leaderboardsRoutes } from "../routes/leaderboards";
import { meRoutes } from "../routes/me";
import { modelsRoutes } from "../routes/models";
import { newsRoutes } from "../routes/news";
import { notificationsRoutes } from "../routes/notifications";
import { objectsRoutes } from "../routes/objects";
import { presetsRoutes } from "../routes/presets";
import { signInRoutes } from "../routes/sign-in";
import { transmittersRoutes } from "../routes/transmitters";
import { createRouter, type Router } from "./router";

const SUBJECTS = [
  aircraftRoutes,
  catalogRoutes,
  checkInsRoutes,
  deletionPageRoutes,
  eventsRoutes,
  favouritesRoutes,
  healthRoutes,
  launchesRoutes,
  leaderboardsRoutes,
  meRoutes,
  modelsRoutes,
  newsRoutes,
  notificationsRoutes,
  objectsRoutes,
  orbitRoutes,
  orbitFeedRoutes,
  presetsRoutes,
  signInRoutes,
  transmittersRoutes,
];

/** Every route, and the OpenAPI document that describes them. */
export function createApi(): Router {
  const api = createRouter();
  for (const routes of SUBJECTS) api.route("/", routes());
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
