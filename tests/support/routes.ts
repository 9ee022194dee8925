import { randomInt, randomUUID } from "node:crypto";

import { NO_FILTERS } from "@skyglint/api/catalog/filters";

import { checkIn, claimFor, GEOSTATIONARY, ISS } from "./check-ins";
import { toOddJson } from "./odd-values";
import { makeFriends, newAddress, requestCode } from "./players";

/** The jobs that bring what the examples ask for. */
export const FEED_JOBS = [
  "catalog",
  "conjunctions",
  "transmitters",
  "descriptions",
  "past-launches",
  "upcoming-launches",
  "news",
];

const PRESET = {
  ...NO_FILTERS,
  id: randomUUID(),
  name: "Low debris",
  types: ["debris"],
  owners: ["US"],
  altMaxKm: 600,
};

async function readFirst({ server }, path, list) {
  return (await server.api.get(path)).body[list][0];
}

/** An example that names another player in its path, once `relate` has dealt with the two. */
function aboutOther(relate) {
  return async ({ player, addPlayer }) => {
    const other = await addPlayer();
    await relate(player, other);
    return { params: { playerId: other.id } };
  };
}

function ask(asker, asked) {
  return asker.api.post("/orbit/requests", { playerId: asked.id });
}

async function aboutFriendsCheckIn({ server, player, addPlayer }) {
  const friend = await addPlayer();
  await makeFriends(player, friend);
  await checkIn(server, friend, { noradId: GEOSTATIONARY });
  return { params: { checkInId: (await player.api.get("/orbit/feed")).body.checkIns[0].id } };
}

/** A request that succeeds, or a function that prepares one. A route that takes nothing has none. */
const EXAMPLES = {
  "POST /auth/code": () => ({ body: { email: newAddress() } }),
  "POST /auth/verify": async ({ server, player: { email } }) => ({
    body: { email, code: await requestCode(server, email) },
  }),
  "PATCH /me": () => ({ body: { handle: `sky_${randomInt(1e12)}` } }),
  "POST /me/merge": { body: { favourites: [ISS, GEOSTATIONARY], presets: [PRESET] } },
  "PUT /me/favourites/{noradId}": { params: { noradId: ISS } },
  "DELETE /me/favourites/{noradId}": { params: { noradId: ISS } },
  "PUT /me/presets/{id}": { params: { id: PRESET.id }, body: PRESET },
  "DELETE /me/presets/{id}": { params: { id: PRESET.id } },
  "POST /checkins": ({ server }) => ({ body: claimFor(server, { noradId: GEOSTATIONARY }) }),

  "GET /aircraft": { query: { lat: 45.6, lon: -122.6 } },
  "GET /objects": { query: { q: "cosmos" } },
  "GET /objects/{id}": { params: { id: ISS } },
  "GET /objects/{id}/transmitters": { params: { id: ISS } },
  "GET /models/{file}": { params: { file: "iss.glb" } },
  "GET /launches/{id}": { params: { id: "1998-067" } },
  "GET /conjunctions/{id}": async (scene) => ({
    params: { id: (await readFirst(scene, "/events", "conjunctions")).id },
  }),
  "GET /decays/{id}": async (scene) => ({
    params: { id: (await readFirst(scene, "/events", "decays")).noradId },
  }),
  "GET /news/{id}": async (scene) => ({
    params: { id: (await readFirst(scene, "/news", "articles")).id },
  }),

  "GET /orbit/search": { query: { handle: "p" } },
  "POST /orbit/requests": async ({ addPlayer }) => ({ body: { playerId: (await addPlayer()).id } }),
  "POST /orbit/reports": async ({ addPlayer }) => ({
    body: { playerId: (await addPlayer()).id, reason: "cheating" },
  }),
  "POST /orbit/requests/{playerId}/accept": aboutOther((player, other) => ask(other, player)),
  "POST /orbit/requests/{playerId}/decline": aboutOther((player, other) => ask(other, player)),
  "DELETE /orbit/requests/{playerId}": aboutOther(ask),
  "GET /orbit/friends/{playerId}/badges": aboutOther(makeFriends),
  "DELETE /orbit/friends/{playerId}": aboutOther(makeFriends),
  "PUT /orbit/blocks/{playerId}": aboutOther(makeFriends),
  "DELETE /orbit/blocks/{playerId}": aboutOther(({ api }, { id }) =>
    api.put(`/orbit/blocks/${id}`),
  ),
  "PUT /orbit/cheers/{checkInId}": aboutFriendsCheckIn,
  "DELETE /orbit/cheers/{checkInId}": aboutFriendsCheckIn,

  "PUT /subscriptions": {
    body: { subscriptions: [{ kind: "decay", noradId: ISS, enabled: true }] },
  },
  "PUT /push-token": { body: { platform: "ios", token: "0a1b2c3d" } },
  "GET /inbox": { query: { friends: "true" } },
  "POST /inbox/read": { body: { url: `/object/${ISS}` } },
};

/** Every route of the OpenAPI document, named like `GET /news/{id}`. */
export async function listRoutes(server) {
  const { paths } = (await server.api.get("/openapi.json")).body;
  return Object.keys(paths).flatMap((path) =>
    Object.keys(paths[path]).map((method) => `${method.toUpperCase()} ${path}`),
  );
}

/** Gives `{ params, query, body }`. The scene is `{ server, player, addPlayer }`. */
export async function prepareExample(route, scene) {
  const example = EXAMPLES[route] ?? {};
  return typeof example === "function" ? example(scene) : example;
}

/** A `%` is left as it is, so that a test can send a broken escape. */
function escape(value) {
  return new URLSearchParams({ "": value }).toString().slice(1).replaceAll("%25", "%");
}

/** Gives the status and the body's bytes. */
export async function sendExample(route, { server, player }, { params = {}, query = {}, body }) {
  const [method, pattern] = route.split(" ");
  const path = pattern.replace(/{(\w+)}/g, (_, name) => escape(params[name]));
  const search = Object.entries(query).map(([name, value]) => `${name}=${escape(value)}`);
  const response = await fetch(`${server.url}${path}?${search.join("&")}`, {
    method,
    headers: { Authorization: `Bearer ${player.token}`, "Content-Type": "application/json" },
    body: toOddJson(body),
  });
  return { status: response.status, bytes: Buffer.from(await response.arrayBuffer()) };
}
