import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { routeOfRadio } from "@/lib/passes/identity";

import { openApp } from "../support/app/open-app";
import {
  at,
  findPassRows,
  ISS,
  openAt,
  readLabel,
  SO_50,
  SO_50_RADIO,
} from "../support/app/passes";
import { pickOption } from "../support/app/picker";
import { serverForFile } from "../support/app/server";

// Expected frequencies are Skyfield 1.54's. Four decimals of a megahertz allow 50 Hz either way.

const HUBBLE = 20_580;
const QO_100 = 43_700;
const RS_44_PASS = routeOfRadio({ noradId: 44_909, peakMs: at("07:07:24") });

const server = serverForFile({ jobs: ["catalog", "transmitters"] });

function readDialMhz(name) {
  return Number(/[\d.]+/.exec(readLabel(screen.getByLabelText(new RegExp(`^${name} on`))))[0]);
}

async function openTransponder() {
  const app = await openAt(server, "06:57:39", RS_44_PASS);
  await screen.findByLabelText("Uplink (MHz)");
  return app;
}

async function typeUplink(user, text) {
  await user.clear(screen.getByLabelText("Uplink (MHz)"));
  await user.type(screen.getByLabelText("Uplink (MHz)"), text);
}

async function restartOffline(app, route) {
  await findPassRows();
  await app.setOnline(false);
  await app.restart(route);
}

test("twin transmitters are both listed, the active one first", async () => {
  await openApp(server, { route: `/object/${ISS}` });

  const [first, second] = await screen.findAllByRole("listitem", { name: /Crew voice/ });

  expect(first).toHaveTextContent(/Active.*145\.800 MHz.*145\.200 MHz/);
  expect(second).toHaveTextContent(/Inactive.*143\.625 MHz/);
});

test("a band at 10 GHz keeps every digit", async () => {
  await openApp(server, { route: `/object/${QO_100}` });

  expect(await screen.findByText("10489.500–10490.000 MHz")).toBeOnTheScreen();
});

test("transmitters that were never downloaded are not said to be none", async () => {
  const app = await openApp(server, { route: "/tonight" });

  await restartOffline(app, `/object/${HUBBLE}`);

  expect(await screen.findByText("Transmitters are not downloaded yet.")).toBeOnTheScreen();
  expect(screen.queryByText("No transmitter data")).toBeNull();
});

test("that an object has no transmitters is remembered offline", async () => {
  const app = await openApp(server, { route: `/object/${HUBBLE}` });
  await screen.findByText("No transmitter data");
  await app.go("/tonight");

  await restartOffline(app, `/object/${HUBBLE}`);

  await screen.findByText(/^Offline\. Showing/);
  expect(screen.getByText("No transmitter data")).toBeOnTheScreen();
});

test("a favourite can be tuned to offline without ever having been opened", async () => {
  const app = await openAt(server, "17:56:44", "/tonight", {
    prepare: (services) => services.favourites.add(SO_50),
  });
  await waitFor(() => expect(app.services.radio.find(SO_50)).toBeDefined());

  await restartOffline(app, SO_50_RADIO);

  await waitFor(() => expect(readDialMhz("Listen")).toBeCloseTo(436.80466, 4));
});

test("Doppler has you listen high and send low at the rise, and the reverse at the set", async () => {
  const app = await openAt(server, "17:56:44", SO_50_RADIO);
  await waitFor(() => expect(readDialMhz("Listen")).toBeCloseTo(436.80466, 4));
  expect(readDialMhz("Send")).toBeCloseTo(145.84677, 4);

  await app.advance(at("18:10:20") - at("17:56:44"));

  expect(readDialMhz("Listen")).toBeCloseTo(436.78528, 4);
  expect(readDialMhz("Send")).toBeCloseTo(145.85325, 4);
});

test("before a pass, the dials are set for its rise", async () => {
  await openAt(server, "17:20:00", SO_50_RADIO);

  expect(await screen.findByText(/^Corrected for Doppler at the rise/)).toBeOnTheScreen();
  expect(readDialMhz("Listen")).toBeCloseTo(436.80466, 4);
});

test.each(["145.950", "145,95"])(
  "an inverting transponder pairs an uplink of %s with 435.655",
  async (typed) => {
    const { user } = await openTransponder();

    await typeUplink(user, typed);

    expect(screen.getByLabelText("Downlink (MHz)")).toHaveDisplayValue("435.655");
    expect(readDialMhz("Send")).toBeCloseTo(145.947, 4);
    expect(readDialMhz("Listen")).toBeCloseTo(435.66395, 4);
  },
);

test("a frequency outside the band is refused, and the tuning stays", async () => {
  const { user } = await openTransponder();

  await typeUplink(user, "146.5");

  expect(screen.getByText("Stay within 145.935–145.995 MHz.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Downlink (MHz)")).toHaveDisplayValue("435.640");
});

test("sliding and nudging move both links, over what was typed", async () => {
  const { user } = await openTransponder();
  await typeUplink(user, "145,95");

  fireEvent(screen.getByLabelText("Place in the band"), "valueChange", 10);
  await user.press(screen.getByLabelText("Tune up 100 Hz"));

  expect(screen.getByLabelText("Downlink (MHz)")).toHaveDisplayValue("435.6201");
  expect(screen.getByLabelText("Uplink (MHz)")).toHaveDisplayValue("145.9849");
});

test("a pass of the ISS starts tuned to its repeater, not to the crew's own channel", async () => {
  await openAt(server, "21:00:00", routeOfRadio({ noradId: ISS, peakMs: at("21:38:00") }));

  expect(await screen.findByText(/^Voice repeater, tone 67\.0 Hz/)).toBeOnTheScreen();
});

test("the locator to give in a contact is beside the dials", async () => {
  await openTransponder();

  expect(screen.getByText("From JO22ma")).toBeOnTheScreen();
});

test("the chosen transmitter is still chosen the next time", async () => {
  const app = await openTransponder();

  pickOption("Transmitter", "435.605 Morse beacon");
  await app.restart(RS_44_PASS);

  await waitFor(() => expect(readDialMhz("Listen")).toBeCloseTo(435.61395, 4));
  expect(screen.queryByLabelText(/^Send on/)).toBeNull();
});
