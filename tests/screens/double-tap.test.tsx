import { act, fireEvent, screen } from "@testing-library/react-native";

import { fillIn } from "../support/app/account";
import { openApp } from "../support/app/open-app";
import { ISS, openAt, SO_50, SO_50_PASS } from "../support/app/passes";
import { serverForFile } from "../support/app/server";

const server = serverForFile({ jobs: ["catalog"] });

const STAR = /^Remove .* from favourites$/;
const AT_ONCE = { afterMs: 200 };

let timestamp = 0;

/** Touches the first button of this name. Unlike `user.press`, the touch has a place and a time. */
async function tap(name, { afterMs = 5000, pageY = 300 } = {}) {
  const [button] = await screen.findAllByRole("button", { name });
  timestamp += afterMs;
  await act(async () => fireEvent.press(button, { nativeEvent: { pageX: 200, pageY, timestamp } }));
}

test("a double tap on Remind me leaves the reminder set", async () => {
  const { phone } = await openAt(server, "17:00:00", SO_50_PASS);

  await tap("Remind me");
  await tap(/^Cancel .*reminder$/, AT_ONCE);

  expect(phone.notifications.scheduled.size).toBe(1);
});

test.each([
  ["at once, in the same place,", "leaves it", AT_ONCE, [SO_50]],
  ["a second later", "removes it too", { afterMs: 1000 }, []],
  ["at once, one row down,", "removes it too", { ...AT_ONCE, pageY: 356 }, []],
])("a tap %s on the next favourite's star %s", async (_when, _outcome, secondTap, left) => {
  const { services } = await openApp(server, {
    route: "/profile/favourites",
    prepare: ({ favourites }) => favourites.setState({ noradIds: [ISS, SO_50] }),
  });

  await tap(STAR);
  await tap(STAR, secondTap);

  expect(services.favourites.getState().noradIds).toEqual(left);
});

test("a double tap on Skip stops at the question of location", async () => {
  await openApp(server, { settings: { onboarded: false }, permissions: { location: "askable" } });

  await tap("Skip");
  await tap("Not now", AT_ONCE);

  expect(screen.getByText("Find your sky")).toBeOnTheScreen();
});

test("a double tap on Save these filters shows no error", async () => {
  const app = await openApp(server, { route: "/filters" });
  await fillIn(app, "Preset name", "Everything");

  await tap("Save these filters");
  await tap("Save these filters", AT_ONCE);

  expect(app.readToasts()).toEqual(["Preset saved"]);
  expect(screen.queryByText("Give the preset a name.")).not.toBeOnTheScreen();
});

test("every quick tap on a stepper counts", async () => {
  await openApp(server, { route: "/launch-search" });
  await tap("Dates, in UTC");

  await tap("Next month");
  await tap("Next month", AT_ONCE);

  expect(await screen.findByLabelText(/^Mar.* 15, 2027$/)).toBeOnTheScreen();
});
