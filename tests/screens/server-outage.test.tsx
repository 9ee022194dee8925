import { screen, waitFor } from "@testing-library/react-native";

import { MINUTE_MS, SECOND_MS } from "@skyglint/astro/time";

import { openApp } from "../support/app/open-app";
import { serverForFile } from "../support/app/server";
import { openSatSpot, spot } from "../support/app/sky";
import { GEOSTATIONARY, ISS } from "../support/check-ins";

const server = serverForFile({ jobs: ["catalog", "news"] });
const REFUSAL = { code: "unavailable", message: "The database is down." };

/** Answers one route as the server does while its database is down, and counts the requests. */
function createOutage(route, retryAfterS) {
  const path = route.replace(/\{\w+\}/, ISS);
  const outage = {
    isOver: false,
    requests: 0,
    async send(request, init) {
      if (outage.isOver || new URL(request.url).pathname !== path) return nodeFetch(request, init);
      outage.requests += 1;
      return Response.json(REFUSAL, { status: 503, headers: { "Retry-After": `${retryAfterS}` } });
    },
    waitForRefusal: ({ services }) =>
      waitFor(() => expect(services.api.backoffs.getState()[route]?.isWaiting).toBe(true)),
  };
  return outage;
}

async function openProfile(send) {
  return openApp(server, { route: "/profile", player: await server.createPlayer(), send });
}

async function addFavourite(send) {
  const app = await openProfile(send);
  app.services.favourites.add(ISS);
  return app;
}

async function checkIn(send) {
  const { app } = await openSatSpot(server, { send });
  await spot(app, GEOSTATIONARY, { errorDeg: 2 });
  return app;
}

function watchAircraft(send) {
  return openApp(server, {
    route: "/sky",
    prepare: (services) => services.skyOptions.setState({ aircraft: true }),
    send,
  });
}

async function leave(send) {
  const app = await openProfile(send);
  await app.services.session.signOut();
  return app;
}

test.each([
  ["/catalog", openProfile],
  ["/inbox", openProfile],
  ["/push-token", openProfile],
  ["/me/favourites/{noradId}", addFavourite],
  ["/objects/{id}/transmitters", addFavourite],
  ["/checkins", checkIn],
  ["/aircraft", watchAircraft],
  ["/auth/sign-out", leave],
])("%s is retried only once Retry-After has passed", async (route, start) => {
  const outage = createOutage(route, 200);
  const app = await start(outage.send);
  await outage.waitForRefusal(app);
  const { requests } = outage;

  await app.advance(180 * SECOND_MS, { stepMs: MINUTE_MS });
  expect(outage.requests).toBe(requests);
  await app.advance(120 * SECOND_MS);

  await waitFor(() => expect(outage.requests).toBeGreaterThan(requests));
});

test("two minutes of outage cost at most six requests for the catalog", async () => {
  const outage = createOutage("/catalog", 5);
  const app = await openProfile(outage.send);

  for (let step = 0; step < 40; step++) {
    await outage.waitForRefusal(app);
    await app.advance(3 * SECOND_MS);
  }

  expect([5, 6]).toContain(outage.requests);
});

test("coming back to the app or to a network does not cut the wait short", async () => {
  const outage = createOutage("/catalog", 200);
  const app = await openProfile(outage.send);
  await outage.waitForRefusal(app);

  await app.setActive(false);
  await app.setActive(true);
  await app.setOnline(true);
  await app.advance(SECOND_MS);

  expect(outage.requests).toBe(1);
});

test("nothing is retried while the app is in the background", async () => {
  const outage = createOutage("/catalog", 5);
  const app = await openProfile(outage.send);
  await outage.waitForRefusal(app);

  await app.setActive(false);
  await app.advance(5 * MINUTE_MS, { stepMs: MINUTE_MS });

  expect(outage.requests).toBe(1);
});

test("an unreachable server is probed less and less often", async () => {
  const send = jest.fn(() => Promise.reject(new Error("fetch failed: refused")));
  const app = await openApp(server, { route: "/news", send });
  await screen.findByText("No connection");

  await app.advance(10 * MINUTE_MS, { stepMs: 5 * SECOND_MS });

  const probes = send.mock.calls.filter(([{ url }]) => url.endsWith("/health"));
  expect([8, 9, 10]).toContain(probes.length);
});

test("a list shows the outage at once, and fills by itself when it is over", async () => {
  const outage = createOutage("/news", 1);
  await openApp(server, { route: "/news", send: outage.send });
  await screen.findByText(REFUSAL.message);

  outage.isOver = true;

  const [{ title }] = (await server.api.get("/news")).body.articles;
  expect(await screen.findByText(title)).toBeOnTheScreen();
});
