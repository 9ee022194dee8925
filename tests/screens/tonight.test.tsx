import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { pressButton } from "../support/app/globe";
import { at, openAt } from "../support/app/passes";
import { pickOption } from "../support/app/picker";
import { serverForFile } from "../support/app/server";
import { locate, pointAt } from "../support/app/sky";

const server = serverForFile({ jobs: ["catalog"] });

const ENVISAT = 27_386;

function from(latDeg, lonDeg) {
  return { prepare: ({ location }) => (location.fix = { ...location.fix, latDeg, lonDeg }) };
}

test("the Globe names the next thing to see, and Tonight opens on it", async () => {
  const { user } = await openAt(server, "13:00:00", "/", from(-45, 170));

  await user.press(await screen.findByText("See BlueWalker 3"));

  expect(await screen.findByRole("button", { name: /Best of the night/ })).toHaveTextContent(
    /In 21 minutes.*13:21 UTC.*BlueWalker 3.*High in the east/,
  );
});

test("a night with nothing bright leads to the next good one", async () => {
  const { user } = await openAt(server, "21:00:00", "/tonight");
  await screen.findByText("Nothing bright tonight");

  await user.press(await screen.findByText(/^Next good night/));

  expect(await screen.findByText("Best of the night")).toBeOnTheScreen();
});

test("a darker sky adds fainter sightings, which wait behind a button", async () => {
  const app = await openAt(server, "15:00:00", "/tonight", { settings: { skyDarkness: "town" } });
  await screen.findByText(/^\d+ sightings?$/);
  expect(screen.queryByText(/faint/i)).toBeNull();
  await app.user.press(screen.getByText("Dark sky"));

  await pressButton(app, /^\d+ fainter in the evening$/);

  expect(await screen.findAllByText("Very faint")).not.toEqual([]);
});

test("later nights are reached by a swipe or by a button", async () => {
  const app = await openAt(server, "21:00:00", "/tonight");
  await screen.findByText("Nothing bright tonight");

  fireEvent.scroll(screen.UNSAFE_getAllByProps({ pagingEnabled: true })[0], {
    nativeEvent: { contentOffset: { x: Dimensions.get("window").width } },
  });
  expect(screen.queryByText("Nothing bright tonight")).toBeNull();
  await pressButton(app, "Previous night");

  expect(screen.getByText("Nothing bright tonight")).toBeOnTheScreen();
});

test("under the midnight sun, Tonight says that it does not get dark", async () => {
  await openAt(server, "18:00:00", "/tonight", from(-78, 5));

  expect(await screen.findByText("It does not get dark")).toBeOnTheScreen();
});

test("Tonight asks for a place when none is set", async () => {
  await openAt(server, "18:00:00", "/tonight", { permissions: { location: "blocked" } });

  expect(await screen.findByText("Where are you watching from?")).toBeOnTheScreen();
});

test("Tonight waits for the catalog on a first run offline", async () => {
  await openAt(server, "18:00:00", "/tonight", { offline: true });

  expect(await screen.findByText("Catalog not yet downloaded")).toBeOnTheScreen();
});

test("a light seen earlier is named from where the phone points, and replayed in the Sky", async () => {
  const app = await openAt(server, "21:00:00", "/sky", { settings: { skyDarkness: "dark" } });
  await waitFor(() => expect(app.phone.motion.subscriberCount).toBe(1));
  await pointAt(app, { azimuthDeg: 0, elevationDeg: 45 });
  await pressButton(app, "What’s that light?");
  await pressButton(app, "I saw something earlier");
  await pressButton(app, "Point");
  await pointAt(app, locate(app, ENVISAT, at("17:56:00")));
  await pressButton(app, "It was there");
  pickOption("When", "Today, about 18:00 UTC");
  await screen.findByText("Envisat");

  await pressButton(app, "Replay in the Sky");

  await screen.findByLabelText("Stop following Envisat");
  expect(app.services.viewTime.timeMs()).toBeCloseTo(at("17:56:00"), -5);
});

test("a phone with no motion sensors can ask about an earlier light from Tonight", async () => {
  const app = await openAt(server, "23:30:00", "/tonight", { hasMotion: false });
  await app.user.press(await screen.findByText("I saw something earlier"));

  await waitFor(() => pickOption("When", "In the last ten minutes"));

  expect(await screen.findByText("Nothing fits")).toBeOnTheScreen();
  expect(screen.queryByText("Point")).toBeNull();
});
