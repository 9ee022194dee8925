import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { ISS, openAt } from "../support/app/passes";
import { serverForFile } from "../support/app/server";

/** By Skyfield 1.54, 98 km south-west of Sydney. */
const SUN_TRANSIT = `/transit/${ISS}-sun-${Date.parse("2027-01-04T22:18:20Z") / 1000}`;
const SYDNEY = { observer: { latDeg: -33.87, lonDeg: 151.21, heightM: 40 }, label: "Sydney" };

const server = serverForFile({ jobs: ["catalog"] });

function openInSydney(route) {
  return openAt(server, "21:00:00", route, { prepare: ({ places }) => places.setManual(SYDNEY) });
}

test("the station's Detail leads to a transit, with its exact time and a warning", async () => {
  const { user } = await openInSydney(`/object/${ISS}`);

  await user.press((await screen.findAllByText("ISS crosses the Sun"))[0]);

  expect(await screen.findByText(/^22:18:\d\d\.\d UTC$/)).toBeOnTheScreen();
  expect(screen.getByText(/^Never look at the Sun.*solar filter/)).toBeOnTheScreen();
});

test("the centre line opens in the phone's own maps app", async () => {
  const { user, phone } = await openInSydney(SUN_TRANSIT);

  await user.press(await screen.findByText("Open in a maps app"));

  const scheme = Platform.select({ ios: "maps://?ll=", android: "geo:" });
  expect(phone.system.openUrl).toHaveBeenCalledWith(expect.stringContaining(`${scheme}-34.50`));
});

test("a transit's reminder is listed with the others", async () => {
  const app = await openInSydney(SUN_TRANSIT);
  await app.user.press(await screen.findByText("Remind me"));

  await app.go("/reminders");

  expect(
    await screen.findByLabelText(/^Cancel the reminder for ISS crosses the Sun/),
  ).toBeOnTheScreen();
});

test("a transit that is opened from far away says that it cannot be seen", async () => {
  await openAt(server, "21:00:00", SUN_TRANSIT);

  expect(await screen.findByText("No crossing near here")).toBeOnTheScreen();
});
