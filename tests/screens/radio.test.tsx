import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Vibration } from "react-native";
import { getAnimatedStyle } from "react-native-reanimated";

import { routeOfRadio } from "@/lib/passes/identity";

import { openApp } from "../support/app/open-app";
import { at, ISS, openAt, readLabel, SO_50, SO_50_PASS, SO_50_RADIO } from "../support/app/passes";
import { pressButtons } from "../support/app/press";
import { readRenderedText } from "../support/app/renders";
import { serverForFile } from "../support/app/server";

// Expected frequencies are Skyfield 1.54's. Four decimals of a megahertz allow 50 Hz either way.

const HUBBLE = 20_580;
const QO_100 = 43_700;
const RS_44_RADIO = routeOfRadio({ noradId: 44_909, peakMs: at("07:07:24") });
/** The plot is hidden from screen readers. */
const DRAWN = { includeHiddenElements: true };

const server = serverForFile({ jobs: ["catalog", "transmitters"] });

function readDialMhz(name) {
  return Number(/[\d.]+/.exec(readLabel(screen.getByLabelText(new RegExp(`^${name} on`))))[0]);
}

async function openTransponder() {
  const app = await openAt(server, "06:57:39", RS_44_RADIO);
  await screen.findByLabelText("Uplink at satellite");
  return app;
}

async function typeUplink(user, text) {
  await user.clear(screen.getByLabelText("Uplink at satellite"));
  await user.type(screen.getByLabelText("Uplink at satellite"), text);
}

async function restartOffline(app, route) {
  await waitFor(() => expect(app.services.catalog.getState().catalog).not.toBeNull());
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
  const app = await openApp(server, { route: "/about" });

  await restartOffline(app, `/object/${HUBBLE}`);

  expect(await screen.findByText("Transmitters are not downloaded yet.")).toBeOnTheScreen();
  expect(screen.queryByText("No transmitter data")).toBeNull();
});

test("that an object has no transmitters is remembered offline", async () => {
  const app = await openApp(server, { route: `/object/${HUBBLE}` });
  await screen.findByText("No transmitter data");
  await app.go("/about");

  await restartOffline(app, `/object/${HUBBLE}`);

  await screen.findByText(/^Offline\. Showing/);
  expect(screen.getByText("No transmitter data")).toBeOnTheScreen();
});

test("a favourite can be tuned to offline without ever having been opened", async () => {
  const app = await openAt(server, "17:57:00", "/about", {
    prepare: (services) => services.favourites.add(SO_50),
  });
  await waitFor(() => expect(app.services.radio.find(SO_50)).toBeDefined());

  await restartOffline(app, SO_50_RADIO);

  expect(await screen.findByLabelText("Listen on 436.805 MHz")).toBeOnTheScreen();
});

test("a pass leads to its channels, its tone and its reminder", async () => {
  await pressButtons(await openAt(server, "17:20:00", SO_50_PASS), /Work it by radio/);

  const channels = await screen.findAllByLabelText(/^Channel \d, from/);
  expect(channels).toHaveLength(5);
  expect(readLabel(channels[0])).toMatch(/17:56.*Listen on 436\.805 MHz\. Send on 145\.845 MHz/);
  expect(screen.getByText("FM · Tone 67.0 Hz")).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Remind me of/)).toBeOnTheScreen();
});

test("a step to the next channel is shown, felt and, if asked for, spoken", async () => {
  const app = await openAt(server, "17:57:00", SO_50_RADIO);
  await screen.findByLabelText(/^Channel 1 of 5\. Next in 4 min/);
  await pressButtons(app, "Spoken cues");
  const vibrate = jest.spyOn(Vibration, "vibrate").mockClear();

  await app.advance(at("18:02:30") - at("17:57:00"));

  expect(readDialMhz("Listen")).toBe(436.8);
  expect(vibrate).toHaveBeenCalledTimes(1);
  expect(app.phone.speech.said).toEqual([
    expect.stringMatching(/^Channel 1\. /),
    expect.stringMatching(/^Channel 2\. Listen on 436\.800\. .+, \d0 degrees up\.$/),
  ]);
});

test("the screen stays awake until the set, and then leads on to the next pass", async () => {
  const app = await openAt(server, "18:10:00", SO_50_RADIO);
  await waitFor(() => expect(app.phone.system.wakeLocks).toBe(1));

  await app.advance(at("18:10:30") - at("18:10:00"));
  expect(app.phone.system.wakeLocks).toBe(0);
  await pressButtons(app, /^Next pass/);

  expect(await screen.findByLabelText(/^Channel 1, from 19:/)).toBeOnTheScreen();
});

test("the plot follows the phone's top edge, and renders nothing as it does", async () => {
  const { phone } = await openAt(server, "18:00:00", SO_50_RADIO);
  await screen.findByTestId("boom", DRAWN);
  const readTurnDeg = () =>
    Number.parseFloat(
      getAnimatedStyle(screen.getByTestId("compass-card", DRAWN)).transform[0].rotate,
    );

  // With the camera 60° down, the top edge is 30° up. The compass is 3° out in Utrecht.
  const aimEast = () => act(() => phone.motion.aim({ azimuthDeg: 87, elevationDeg: -60 }));

  expect(readRenderedText(aimEast)).toBe("");
  await waitFor(() => expect(readTurnDeg()).toBeCloseTo(-90, 0));
});

test("a phone with no sensors still shows the satellite, and the locator to give", async () => {
  await openAt(server, "18:03:30", SO_50_RADIO, { hasMotion: false });

  expect(await screen.findByLabelText(/^Height: 7[01]°/)).toBeOnTheScreen();
  expect(screen.getByTestId("satellite", DRAWN)).toBeOnTheScreen();
  expect(screen.queryByTestId("boom", DRAWN)).toBeNull();
  expect(screen.getByText("JO22ma")).toBeOnTheScreen();
});

test("a satellite that never sets is worked from its page", async () => {
  await pressButtons(await openApp(server, { route: `/object/${QO_100}` }), /Work it by radio/);

  await screen.findByLabelText("Height: 27°");
  expect(readDialMhz("Listen")).toBeCloseTo(10_489.75, 3);
});

test("an uplink typed on an inverting transponder sets both dials, and outlasts a restart", async () => {
  const app = await openTransponder();

  await typeUplink(app.user, "145,950");
  await app.restart(RS_44_RADIO);

  expect(await screen.findByLabelText("Uplink at satellite")).toHaveDisplayValue("145.950");
  expect(screen.getByLabelText("Downlink at satellite")).toHaveDisplayValue("435.655");
  expect(readDialMhz("Send")).toBeCloseTo(145.947, 4);
  expect(readDialMhz("Listen")).toBeCloseTo(435.66395, 4);
});

test("a correction of the user's own moves the dial, and is named beside it", async () => {
  const app = await openTransponder();
  const uncorrectedMhz = readDialMhz("Listen");

  await pressButtons(app, "Correct the frequency");
  fireEvent.changeText(screen.getByLabelText("Your correction (kHz)"), "-1,5");
  await pressButtons(app, "Correct up 100 Hz", "Finish correcting");

  expect(readDialMhz("Listen")).toBeCloseTo(uncorrectedMhz - 0.0014, 4);
  expect(screen.getByText(/Corrected by −1\.40 kHz/)).toBeOnTheScreen();
});

test("a frequency outside the band is refused, and the tuning stays", async () => {
  const { user } = await openTransponder();

  await typeUplink(user, "146.5");

  expect(screen.getByText("Stay within 145.935–145.995 MHz.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Downlink at satellite")).toHaveDisplayValue("435.640");
});

test("sliding and nudging move both links, over what was typed", async () => {
  const { user } = await openTransponder();
  await typeUplink(user, "145,95");

  fireEvent(screen.getByLabelText("Place in the band"), "valueChange", 10);
  await user.press(screen.getByLabelText("Tune up 100 Hz"));

  expect(screen.getByLabelText("Downlink at satellite")).toHaveDisplayValue("435.6201");
  expect(screen.getByLabelText("Uplink at satellite")).toHaveDisplayValue("145.9849");
});

test("a pass of the ISS starts tuned to its repeater, not to the crew's own channel", async () => {
  await openAt(server, "21:00:00", routeOfRadio({ noradId: ISS, peakMs: at("21:38:00") }));

  expect(await screen.findByText("Voice repeater")).toBeOnTheScreen();
});

test("the chosen transmitter is still chosen the next time", async () => {
  const app = await openTransponder();

  await pressButtons(app, /^Linear transponder/);
  await app.user.press(await screen.findByRole("radio", { name: /Morse beacon/ }));
  await app.restart(RS_44_RADIO);

  await waitFor(() => expect(readDialMhz("Listen")).toBeCloseTo(435.61395, 4));
  expect(screen.queryByLabelText(/^Send on/)).toBeNull();
});
