import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { MINUTE_MS } from "@skyglint/astro/time";

import { openApp } from "../support/app/open-app";
import { findPassRows, ISS, queryPassRows, readLabel } from "../support/app/passes";
import { serverForFile } from "../support/app/server";

const AO_91 = 43_017;
const MOLNIYA_STAGE = 27_990;
const DECAYED = 12_529;
const WITHOUT_ORBIT = 29_875;
const STALE = 26_278;
const CREW_DRAGON = 100_882;

const server = serverForFile({
  jobs: ["catalog", "transmitters", "descriptions", "past-launches"],
});

function openDetail(id, options) {
  return openApp(server, { route: `/object/${id}`, ...options });
}

async function readSummary(noradId) {
  return (await server.api.get(`/objects/${noradId}`)).body.summary;
}

async function openDetailOffline(noradId) {
  const app = await openApp(server, { route: "/search" });
  await screen.findByText("Suggestions");
  await app.setOnline(false);
  await app.restart(`/object/${noradId}`);
  await screen.findByText("Offline. Showing a saved copy.");
  return app;
}

test("a description links to the article that it came from", async () => {
  const { user, phone } = await openDetail(ISS);
  await screen.findByText(/laboratory as long as a football pitch/);

  await user.press(screen.getByText("From Wikipedia, CC BY-SA 4.0"));

  expect(phone.system.openUrl).toHaveBeenCalledWith(
    "https://en.wikipedia.org/wiki/International_Space_Station",
  );
});

test("a picture is credited, and is asked for in our name", async () => {
  await openDetail(ISS);

  await screen.findByText("Picture: Skyglint sample drawing, CC0");

  const [source] = screen.getByLabelText("A picture of International Space Station").props.source;
  expect(source.headers["User-Agent"]).toMatch(/^Skyglint\/.+ \(http.+\)$/);
});

test("a picture that does not load goes away with its credit", async () => {
  await openDetail(ISS);

  fireEvent(await screen.findByLabelText("A picture of International Space Station"), "error", {
    nativeEvent: { error: "404" },
  });

  await waitFor(() => expect(screen.queryByText(/^Picture:/)).toBeNull());
});

test("an object's summary is shown even when it has an article", async () => {
  await openDetail(ISS);
  await screen.findByText(/laboratory as long as a football pitch/);

  expect(screen.getByText(await readSummary(ISS))).toBeOnTheScreen();
});

test("the catalog's own name is among the facts", async () => {
  await openDetail(ISS);

  expect(await screen.findByLabelText("Catalog name: ISS (ZARYA)")).toBeOnTheScreen();
});

test("an object with no picture has its ground track", async () => {
  await openDetail(MOLNIYA_STAGE);

  expect(await screen.findByText("Where it is now, and its next orbit")).toBeOnTheScreen();
});

test("an orbit is described in plain words", async () => {
  await openDetail(MOLNIYA_STAGE);

  expect(
    await screen.findByText(
      /^It circles the Earth every 12 hours, between [\d,]+ km and 39,\d+ km up\.$/,
    ),
  ).toBeOnTheScreen();
});

test("the elements are folded away until they are asked for", async () => {
  const { user } = await openDetail(ISS);
  const button = await screen.findByText("Show elements");
  expect(screen.queryByLabelText(/^Ascending node/)).toBeNull();

  await user.press(button);

  expect(screen.getByLabelText("Ascending node: 38.9552°")).toBeOnTheScreen();
});

test("the orbit is explained, with the age of its elements", async () => {
  await openDetail(ISS);

  expect(await screen.findByLabelText("Period: 92.9 min. Once round the Earth.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Perigee: 412 km. The lowest point.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Apogee: 421 km. The highest point.")).toBeOnTheScreen();
  expect(screen.getByText(/dated 1 day ago/)).toBeOnTheScreen();
  expect(screen.queryByText("Stale")).toBeNull();
});

test("elements over two weeks old are marked as stale", async () => {
  await openDetail(STALE);

  expect(await screen.findByText(/dated 23 days ago/)).toBeOnTheScreen();
  expect(screen.getAllByText("Stale")).not.toHaveLength(0);
});

test("the altitude follows the clock", async () => {
  const app = await openDetail(MOLNIYA_STAGE);
  const before = readLabel(await screen.findByLabelText(/^Altitude: [\d,]+ km/));

  await app.advance(10 * MINUTE_MS);

  expect(readLabel(screen.getByLabelText(/^Altitude: [\d,]+ km/))).not.toBe(before);
});

test("the star makes the object a favourite", async () => {
  const app = await openDetail(ISS);

  await app.user.press(
    await screen.findByLabelText("Add International Space Station to favourites"),
  );

  expect(app.services.favourites.getState().noradIds).toEqual([ISS]);
});

test("showing it on the Globe closes Detail and opens its sheet", async () => {
  const { user } = await openDetail(ISS);
  await findPassRows();

  await user.press(screen.getByText("Show on the Globe"));

  expect(await screen.findByText("Details")).toBeOnTheScreen();
  expect(screen.getByText("International Space Station")).toBeOnTheScreen();
  expect(screen.getByText(await readSummary(ISS))).toBeOnTheScreen();
  expect(screen.queryByText("Show on the Globe")).toBeNull();
});

test("a launch-mate opens its own Detail", async () => {
  const { user } = await openDetail(AO_91);

  await user.press(await screen.findByText("NOAA 20"));

  expect(await screen.findByLabelText("Catalog number: 43013")).toBeOnTheScreen();
});

test("a 3D model is marked as simplified", async () => {
  await openDetail(ISS);

  expect(
    await screen.findByLabelText("A simplified 3D model of International Space Station"),
  ).toBeOnTheScreen();
  expect(screen.getByText(/^Simplified/)).toBeOnTheScreen();
});

test("a decayed object keeps its launch, but has nothing to track or to be alerted to", async () => {
  await openDetail(DECAYED);

  expect(await screen.findByText("It came down on Dec 31, 1985.")).toBeOnTheScreen();
  expect(await screen.findByText("Soyuz rocket stage")).toBeOnTheScreen();
  expect(screen.queryByText(/^(Next pass:.*|Show on the Globe|Orbit|Alerts)$/)).toBeNull();
});

test("an object with no published orbit says that it cannot be tracked", async () => {
  await openDetail(WITHOUT_ORBIT);

  expect(await screen.findByText(/^No orbit is published/)).toBeOnTheScreen();
  expect(screen.queryByText(/^(Next pass:.*|Show on the Globe|Orbit)$/)).toBeNull();
});

test("a docked craft leads to its station", async () => {
  const { user } = await openDetail(CREW_DRAGON);
  await screen.findByText(/^Docked to ISS/);

  await user.press(screen.getByText("Open"));

  expect(await screen.findByLabelText("Catalog number: 25544")).toBeOnTheScreen();
});

test("a number that no object has is not found", async () => {
  await openDetail(999_999);

  expect(await screen.findByText("Not found")).toBeOnTheScreen();
});

test.each(["iss", "-1", "25544.5", "99999999999"])("the id %s leads nowhere", async (id) => {
  await openDetail(id);

  expect(await screen.findByText("Nothing in this orbit")).toBeOnTheScreen();
});

test("with no place set, Detail asks for one in place of the passes", async () => {
  await openDetail(ISS, { permissions: { location: "blocked" } });

  expect(await screen.findByText("Set location")).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Altitude: \d+ km/)).toBeOnTheScreen();
  expect(queryPassRows()).toEqual([]);
});

test("offline, an object never opened before has its orbit, passes and launch-mates", async () => {
  await openDetailOffline(AO_91);

  expect(screen.getByText(await readSummary(AO_91))).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Perigee: 4\d\d km/)).toBeOnTheScreen();
  expect(queryPassRows()).toHaveLength(5);
  expect(await screen.findByText("NOAA 20")).toBeOnTheScreen();
});

test("what was missing offline fills in when the server is back", async () => {
  const app = await openDetailOffline(ISS);

  await app.setOnline(true);

  expect(await screen.findByText(/laboratory as long as a football pitch/)).toBeOnTheScreen();
  expect(await screen.findByText("Slow-scan pictures")).toBeOnTheScreen();
  expect(screen.queryByText(/^Offline/)).toBeNull();
});

test("offline with nothing saved, Detail offers to try again", async () => {
  await openDetail(ISS, { offline: true });

  expect(await screen.findByText("No connection")).toBeOnTheScreen();
  expect(screen.getByText("Try again")).toBeOnTheScreen();
});
