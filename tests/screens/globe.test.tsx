import "@/polyfills";
import { Canvas } from "@react-three/fiber/native";
import { screen, waitFor } from "@testing-library/react-native";

import { DAY_MS, MINUTE_MS } from "@skyglint/astro/time";

import { fetchOrbitingObjects, findCount, pressButton } from "../support/app/globe";
import { openApp } from "../support/app/open-app";
import { serverForFile } from "../support/app/server";

const server = serverForFile({ jobs: ["catalog"] });

async function search(app, query) {
  await pressButton(app, "Search the catalog");
  await app.user.paste(screen.getByLabelText("Name or number"), query);
}

function listFrameloops() {
  return screen.UNSAFE_queryAllByType(Canvas).map(({ props }) => props.frameloop);
}

test("a search result leads back to the Globe with that object's sheet open", async () => {
  const app = await openApp(server);
  await search(app, "so 50");

  await app.user.press(await screen.findByText("SO-50"));

  expect(await screen.findByRole("heading", { name: "SO-50" })).toBeOnTheScreen();
  expect(screen.queryByLabelText("Name or number")).toBeNull();
});

test("the same object can be found again after its sheet was closed", async () => {
  const app = await openApp(server, { route: "/?focus=20580" });
  await pressButton(app, "Close");
  expect(screen.queryByText("Hubble Space Telescope")).toBeNull();

  await pressButton(app, "Search the catalog");
  await app.user.press(await screen.findByText("Hubble Space Telescope"));

  expect(await screen.findByRole("heading", { name: "Hubble Space Telescope" })).toBeOnTheScreen();
});

test("a search that finds nothing says what to try", async () => {
  await search(await openApp(server), "death star");

  expect(await screen.findByText("Nothing found")).toBeOnTheScreen();
});

test("an object with a six-digit number stays a favourite after a restart", async () => {
  const app = await openApp(server);
  await search(app, "101840");
  await pressButton(app, "Add IRIDE Nimbus SAR object F to favourites");

  await app.restart();
  await pressButton(app, "Favourites");
  await app.user.press(await findCount(1));

  expect(await screen.findByText("IRIDE Nimbus SAR object F")).toBeOnTheScreen();
});

test("removing the last favourite leaves a prompt", async () => {
  const app = await openApp(server, { route: "/?focus=20580" });
  await pressButton(app, "Add Hubble Space Telescope to favourites");
  await pressButton(app, "Favourites");

  await pressButton(app, "Remove Hubble Space Telescope from favourites");

  expect(await screen.findByText("No favourites yet")).toBeOnTheScreen();
});

test("the sheet's altitude and speed follow the clock", async () => {
  const app = await openApp(server, { route: "/?focus=25544" });
  expect(await screen.findByLabelText("Altitude: 433 km")).toBeOnTheScreen();

  await app.advance(20 * MINUTE_MS);

  expect(screen.getByLabelText("Altitude: 422 km")).toBeOnTheScreen();
  expect(screen.getByLabelText("Speed: 7.66 km/s")).toBeOnTheScreen();
});

test("the sheet's next pass skips those that stay under 10°", async () => {
  await openApp(server, {
    route: "/?focus=25544",
    now: "2027-01-02T01:00:00Z",
    settings: { utcTimes: true },
    prepare: ({ location }) => (location.fix = { ...location.fix, latDeg: -31, lonDeg: 152 }),
  });

  expect(await screen.findByText("Next pass: Today, 07:10 UTC")).toBeOnTheScreen();
  expect(await screen.findByText("The sky is too bright. Climbs to 59°.")).toBeOnTheScreen();
});

test("the sheet's next pass leads straight to its reminder", async () => {
  const app = await openApp(server, { route: "/?focus=25544" });

  await app.user.press(await screen.findByText(/^Next pass/));

  expect(await screen.findByRole("button", { name: "Remind me" })).toBeOnTheScreen();
});

test.each([
  ["IO-117", 53_109, "Up now"],
  ["QO-100", 43_700, "Always up"],
  ["GOES 18", 51_850, "Does not rise here"],
])("the sheet of %s (%d) says %j", async (_, noradId, words) => {
  await openApp(server, { route: `/?focus=${noradId}`, now: "2027-01-02T10:00:00Z" });

  expect(await screen.findByText(words)).toBeOnTheScreen();
});

test("with no place, the sheet asks for one", async () => {
  await openApp(server, { route: "/?focus=25544", permissions: { location: "blocked" } });

  expect(await screen.findByText("When does it come over you?")).toBeOnTheScreen();
});

test("elements are marked stale once they are 14 days old", async () => {
  const app = await openApp(server, { route: "/?focus=25544", now: "2027-01-15T09:00:00Z" });
  await screen.findByText("International Space Station");
  expect(screen.queryByText("Stale")).toBeNull();

  await app.advance(DAY_MS);

  expect(screen.getByText("Stale")).toBeOnTheScreen();
});

test.each([
  [true, 1],
  [false, 0],
])("when motion sensors are %s, the sheet has %d way into the sky", async (available, count) => {
  await openApp(server, {
    route: "/?focus=25544",
    hasMotion: available,
  });

  await screen.findByText("Details");

  expect(screen.queryAllByText("Find in the sky")).toHaveLength(count);
});

test("the Globe draws no frames while the app is inactive", async () => {
  const app = await openApp(server);
  await screen.findByLabelText("Search the catalog");

  await app.setActive(false);

  expect(listFrameloops()).toEqual(["never"]);
});

test("the Globe gives up its GL view while another tab is in front", async () => {
  const app = await openApp(server);
  await screen.findByLabelText("Search the catalog");

  await app.go("/news");

  expect(listFrameloops()).toEqual([]);
});

test("the Globe carries on with the same GL view after a search", async () => {
  const app = await openApp(server);
  await screen.findByLabelText("Search the catalog");
  const canvas = screen.UNSAFE_getByType(Canvas);

  await pressButton(app, "Search the catalog");
  await app.user.press(await screen.findByText("Hubble Space Telescope"));

  await screen.findByRole("heading", { name: "Hubble Space Telescope" });
  expect(screen.UNSAFE_getByType(Canvas) === canvas).toBe(true);
});

test("a link to an object that is not in orbit says so", async () => {
  const app = await openApp(server, { route: "/?focus=nonsense" });

  await screen.findByText(/^[1-9]\d+ objects$/);

  expect(app.readToasts()).toEqual(["That object is not in orbit"]);
});

test("a launch's objects are shown alone until its chip is removed", async () => {
  const app = await openApp(server, { route: "/?launch=2017-073&objects=43013,43017" });
  await findCount(2);

  await pressButton(app, "Remove Launch 2017-073");

  expect(await findCount((await fetchOrbitingObjects(server)).length)).toBeOnTheScreen();
});

test("an error in the Globe's sliced work is reported, and leaves the other tabs", async () => {
  const error = new Error("Broken on purpose");
  const reactLog = jest.spyOn(console, "error").mockImplementation(() => {});
  const app = await openApp(server);
  const globe = app.services.globe;
  await waitFor(() => expect(globe.getState().dots).not.toBeNull());
  Object.defineProperty(globe.getState().dots, "catalog", {
    get() {
      throw error;
    },
  });

  await app.advance(1000);

  expect(await screen.findByText("Something went wrong")).toBeOnTheScreen();
  expect(app.phone.crashReporter.report).toHaveBeenCalledWith(error);
  expect(screen.getByText("Events")).toBeOnTheScreen();
  reactLog.mockRestore();
});
