import { screen, waitFor } from "@testing-library/react-native";

import { createWellKnownObjects, WEBB_TELESCOPE } from "@skyglint/dev/sample/objects/well-known";

import { pressButton } from "../support/app/globe";
import { openApp } from "../support/app/open-app";
import { serverForFile } from "../support/app/server";

const server = serverForFile({
  catalog: [...createWellKnownObjects(), WEBB_TELESCOPE],
  jobs: ["catalog", "transmitters"],
});
const OFFLINE = "Offline. Searching only what is in Earth orbit.";

function openSearch(options) {
  return openApp(server, { route: "/search", ...options });
}

async function search(app, query) {
  await app.user.paste(await screen.findByLabelText("Name or number"), query);
}

/** Gives `reply()` for the server's part of a search, unless that is null. */
function answerSearchWith(reply) {
  return async (request, init) =>
    (new URL(request.url).pathname === "/objects" && reply()) || nodeFetch(request, init);
}

async function restartOffline() {
  const app = await openSearch();
  await screen.findByText("Suggestions");
  await app.setOnline(false);
  await app.restart("/search");
  return app;
}

test("a result shows the other name that matched", async () => {
  await search(await openSearch(), "qo100");

  expect(await screen.findByText("Also called QO-100")).toBeOnTheScreen();
});

test("an object beyond Earth orbit says where it is, and opens its details", async () => {
  const app = await openSearch();
  await search(app, "jwst");

  await app.user.press(await screen.findByText(/50463 · Near L2/));

  expect(await screen.findByText(/^It is near L2/)).toBeOnTheScreen();
});

test("a kind of thing finds its group, which a tap shows on the Globe", async () => {
  const app = await openSearch();
  await search(app, "gps");

  await app.user.press(await screen.findByText(/^2 objects · The United States’ navigation/));

  await waitFor(() => expect(app.services.filters.getState().groups).toEqual(["gps"]));
});

test("a search does not say that it found nothing while the server may yet find something", async () => {
  await search(await openSearch({ send: answerSearchWith(() => new Promise(() => {})) }), "jwst");

  expect(await screen.findByLabelText("Loading")).toBeOnTheScreen();
  expect(screen.queryByText("Nothing found")).toBeNull();
});

test("offline, a search finds what is in orbit and says that it looks no further", async () => {
  await search(await restartOffline(), "zarya");

  expect(await screen.findByText(/25544/)).toBeOnTheScreen();
  expect(await screen.findByText(OFFLINE)).toBeOnTheScreen();
});

test("the server's matches arrive when the phone is back online", async () => {
  const app = await restartOffline();
  await search(app, "jwst");
  await screen.findByText(OFFLINE);

  await app.setOnline(true);

  expect(await screen.findByText(/50463/)).toBeOnTheScreen();
  expect(screen.queryByText(OFFLINE)).toBeNull();
});

test("a search that the server refused can be tried again", async () => {
  const refusals = [Response.json({ code: "unavailable", message: "Down." }, { status: 503 })];
  const app = await openSearch({ send: answerSearchWith(() => refusals.pop()) });
  await search(app, "jwst");
  await screen.findByText("Could not search what has come down or left Earth orbit.");

  await pressButton(app, "Retry");

  expect(await screen.findByText(/50463/)).toBeOnTheScreen();
});
