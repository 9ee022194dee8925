import { screen, waitFor } from "@testing-library/react-native";

import { openAt, readLabel } from "../support/app/passes";
import { pickOption } from "../support/app/picker";
import { serverForFile } from "../support/app/server";

const HUBBLE = 20_580;
const SO_50_ROW = /^SO-50, 17:56 to 18:10, FM, 436\.795 MHz, 71° high/;

const server = serverForFile({ jobs: ["catalog", "transmitters"] });

async function readRows() {
  return (await screen.findAllByLabelText(/° high/)).map(readLabel);
}

test("offline, and never opened before, the planner leads from the Globe to a pass's channels", async () => {
  const app = await openAt(server, "17:50:00", "/");
  const button = await screen.findByLabelText("Radio planner");
  await waitFor(() => expect(app.services.radio.listSatellites()).toBeDefined());
  await app.setOnline(false);

  await app.user.press(button);
  await app.user.press(await screen.findByLabelText(SO_50_ROW));

  expect(await screen.findByLabelText(/^Channel 1, from 17:56/)).toBeOnTheScreen();
});

test("the mode and the hours narrow the list, and are remembered", async () => {
  const app = await openAt(server, "12:00:00", "/planner");
  await app.user.press(await screen.findByRole("button", { name: "FM" }));
  await app.user.press(screen.getByLabelText("Planner filters"));
  pickOption("From", "17:00");

  await app.restart("/planner");

  const rows = await readRows();
  expect(rows).toContainEqual(expect.stringMatching(SO_50_ROW));
  expect(rows.filter((row) => !/ to (1[7-9]|2\d|00):\d\d, FM,/.test(row))).toEqual([]);
});

test("another station's locator gives both ends' heights, and leaves the user's place alone", async () => {
  const { user } = await openAt(server, "17:50:00", "/planner");

  await user.press(await screen.findByText("Add a station"));
  await user.paste(await screen.findByLabelText("Locator or city"), "in80 DK");
  await user.press(screen.getByText("IN80dk"));

  expect(await readRows()).toContainEqual(expect.stringMatching(/^SO-50.*° high, \d+° there/));
  expect(screen.getByText(/^QO-100 · 27°, 3\d° there/)).toBeOnTheScreen();
  expect(screen.getByText("Your location")).toBeOnTheScreen();
});

test("while the transmitters cannot be fetched, a favourite's passes are still there", async () => {
  const { user } = await openAt(server, "17:50:00", "/planner", {
    prepare({ favourites, location }) {
      favourites.setState({ noradIds: [HUBBLE] });
      location.fix = { ...location.fix, latDeg: 20 };
    },
    send: (request, init) =>
      request.url.endsWith("/transmitters")
        ? Promise.resolve(new Response("", { status: 502 }))
        : nodeFetch(request, init),
  });
  await screen.findByText("This did not load");

  await user.press(screen.getByText("Favourites"));

  expect((await readRows())[0]).toMatch(/^Hubble, /);
});
