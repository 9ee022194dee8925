import { act, screen, waitFor } from "@testing-library/react-native";
import { NativeModules } from "react-native";

import { MINUTE_MS, SECOND_MS } from "@skyglint/astro/time";

import {
  at,
  findPassRows,
  ISS,
  openAt,
  queryPassRows,
  readLabel,
  SO_50,
  SO_50_PASS,
  travelTo,
} from "../support/app/passes";
import { pickOption } from "../support/app/picker";
import { serverForFile } from "../support/app/server";

// Expected times are Skyfield 1.54's, and are allowed 3 s either way.

const QO_100 = 43_700;
const GOES_18 = 51_850;
const IO_117 = 53_109;

const server = serverForFile({ jobs: ["catalog", "transmitters"] });

const FROM_AUSTRALIA = {
  prepare: (services) =>
    services.places.setManual({
      label: "Walcha",
      observer: { latDeg: -31, lonDeg: 152, heightM: 0 },
    }),
};

/** That evening's pass of SO-50, were it as large as a rocket stage: visible from 17:59 to 18:06. */
async function openBrightPass(time) {
  const app = await openAt(server, time, SO_50_PASS);
  await screen.findByText("Not visible");
  act(() =>
    app.services.catalog.setState(({ catalog }) => ({
      catalog: { ...catalog, standardMagnitude: catalog.standardMagnitude.map(() => 1) },
    })),
  );
  return app;
}

async function sharePicture(pngBase64) {
  NativeModules.RNSVGSvgViewModule ??= {};
  NativeModules.RNSVGSvgViewModule.toDataURL = (_view, _size, done) => done(pngBase64);
  const app = await openBrightPass("17:00:00");
  await app.user.press(screen.getByText("Share"));
  await app.user.press(await screen.findByText("Share this picture"));
  return app;
}

function readRises() {
  return queryPassRows().map((row) => /Rises at (\d+:\d+)/.exec(readLabel(row))[1]);
}

/** The first day's heading, and the time of the first pass under it. */
function readTop() {
  const texts = screen.getAllByText(/^(Today|Tomorrow|\d+:\d\d\s\w+)$/);
  return texts.slice(0, 2).map(({ props }) => props.children);
}

function measureRadius({ props }) {
  return Math.hypot(props.cx, props.cy);
}

function measureOffS(text, expected) {
  return Math.abs(at(/\d\d:\d\d:\d\d/.exec(text)[0]) - at(expected)) / SECOND_MS;
}

test.each(["17:56:00", "18:10:00"])(
  "a pass listed at %s is there once, and whole",
  async (time) => {
    const { user } = await openAt(server, time, `/object/${SO_50}`);
    const [first] = await findPassRows();
    expect(readRises().slice(0, 2)).toEqual(["17:56", "19:37"]);

    await user.press(first);
    await user.press(await screen.findByText("Rise, peak and set"));

    expect(
      measureOffS(readLabel(await screen.findByLabelText(/^Rises:/)), "17:56:44"),
    ).toBeLessThanOrEqual(3);
    expect(measureOffS(readLabel(screen.getByLabelText(/^Sets:/)), "18:10:20")).toBeLessThanOrEqual(
      3,
    );
    expect(screen.getByText("Peaks at 70.7°")).toBeOnTheScreen();
  },
);

test("a pass is marked while it is up, and leaves the list when it sets", async () => {
  const app = await openAt(server, "10:00:00", `/object/${IO_117}`, {
    settings: { leastPeakElevationDeg: 0 },
  });
  expect(readLabel((await findPassRows())[0])).toMatch(
    /^Up now\. Not visible: too far\. Rises at 09:31 UTC.*sets at 10:49 UTC/,
  );

  await app.advance(50 * MINUTE_MS);

  expect(readRises().slice(0, 3)).toEqual(["13:35", "17:40", "21:34"]);
});

test("the sheet and Detail give one next pass, skipping those under 10°", async () => {
  const { user } = await openAt(server, "01:00:00", `/?focus=${ISS}`, FROM_AUSTRALIA);
  await screen.findByText("Next pass: Today, 07:10 UTC");

  await user.press(screen.getByText("Details"));

  expect(readLabel((await findPassRows())[0])).toMatch(/Rises at 07:10 UTC.*peaks at 59°/);
  expect(await screen.findByText("Next pass: Today, 07:10 UTC")).toBeOnTheScreen();
});

test("lowering the least peak brings in the low passes", async () => {
  const app = await openAt(server, "01:00:00", "/pass-settings", FROM_AUSTRALIA);

  pickOption("List passes that reach", "Any height");
  await app.go(`/object/${ISS}`);

  await findPassRows();
  expect(readRises().indexOf("07:10")).toBe(3);
});

test("Detail opens out to three days of passes", async () => {
  const { user } = await openAt(server, "12:00:00", `/object/${ISS}`);

  await user.press(await screen.findByText("Show all 14 in three days"));

  expect(queryPassRows()).toHaveLength(14);
  expect(screen.getByText("Tue, Jan 5")).toBeOnTheScreen();
});

// The phone is in New York, where the passes after midnight UTC are still on the evening before.
test("the day headings follow the UTC switch", async () => {
  const app = await openAt(server, "23:30:00", `/object/${ISS}`, { settings: { utcTimes: false } });
  await findPassRows();
  expect(readTop()).toEqual(["Today", expect.stringMatching(/^7:45\sPM$/)]);

  await app.user.press(screen.getByText("Settings"));
  await app.user.press(screen.getByLabelText("Show times in UTC"));
  await app.go(`/object/${ISS}`);

  expect(readTop()).toEqual(["Tomorrow", "00:45 UTC"]);
});

test("tomorrow's passes become today's at midnight", async () => {
  const app = await openAt(server, "23:59:00", `/object/${ISS}`);
  await findPassRows();

  await app.advance(2 * MINUTE_MS);

  expect(readTop()).toEqual(["Today", "00:45 UTC"]);
});

test("what is always up has a direction to aim in, and no passes", async () => {
  await openAt(server, "12:00:00", `/object/${QO_100}`);

  expect(await screen.findByLabelText("Direction: 154° SSE")).toBeOnTheScreen();
  expect(await screen.findByText("Always up")).toBeOnTheScreen();
  expect(queryPassRows()).toEqual([]);
});

test("what never rises says so", async () => {
  await openAt(server, "12:00:00", `/object/${GOES_18}`);

  expect(await screen.findByText("Does not rise here")).toBeOnTheScreen();
});

test("the countdown runs to the rise, then to the set, and then says that the pass is over", async () => {
  const app = await openAt(server, "17:56:00", SO_50_PASS);
  expect(await screen.findByText(/^Rises in 00:4[2-6]$/)).toBeOnTheScreen();

  await app.advance(14 * MINUTE_MS);
  expect(screen.getByText(/^Sets in 00:(18|19|20|21|22)$/)).toBeOnTheScreen();

  await app.advance(3 * MINUTE_MS);
  expect(screen.getByText("Ended 2 minutes ago")).toBeOnTheScreen();
});

test("a pass that has just set leads on to the next", async () => {
  const app = await openAt(server, "18:10:15", SO_50_PASS);
  await screen.findByText(/^Sets in/);
  await app.advance(10 * SECOND_MS, { stepMs: SECOND_MS });

  await app.user.press(await screen.findByText("Next pass: Today, 19:37 UTC"));

  expect(await screen.findByText(/^Today, 19:37 UTC/)).toBeOnTheScreen();
});

test("the plot's live position appears at the rim and moves in towards overhead", async () => {
  const app = await openAt(server, "17:56:00", SO_50_PASS);
  await screen.findByText("Remind me");
  expect(screen.queryByTestId("live-position")).toBeNull();

  await app.advance(46 * SECOND_MS);
  const atRise = measureRadius(screen.getByTestId("live-position"));
  await app.advance(at("18:03:30") - at("17:56:46"));

  expect(measureRadius(screen.getByTestId("live-position")) / atRise).toBeCloseTo(1 - 70.7 / 90, 1);
});

test("the screen stays awake from five minutes before a sighting until it ends", async () => {
  const app = await openBrightPass("17:55:00");
  await waitFor(() => expect(app.phone.system.wakeLocks).toBe(1));

  await app.advance(12 * MINUTE_MS);

  expect(app.phone.system.wakeLocks).toBe(0);
});

test("a sighting counts down to its start, and then says where to look", async () => {
  const app = await openBrightPass("17:58:30");
  expect(screen.getByText(/^Visible in 00:3\d$/)).toBeOnTheScreen();

  await app.advance(MINUTE_MS);

  expect(screen.getByText("Look low in the north-west")).toBeOnTheScreen();
});

test("a pass in shadow says so, and leads to the next that can be seen", async () => {
  const { user } = await openAt(server, "23:00:00", `/object/${ISS}`);
  await user.press((await findPassRows())[0]);
  await screen.findByText(/^Today, .* It is in the Earth’s shadow\.$/);

  await user.press(await screen.findByLabelText("Next visible on Tue, Jan 12"));

  expect(await screen.findByText("Tue, Jan 12, about 18:19 UTC")).toBeOnTheScreen();
});

test("the sheet leads to the next sighting, though it is ten days off", async () => {
  const { user } = await openAt(server, "21:00:00", `/?focus=${ISS}`);

  await user.press(await screen.findByText("Next visible on Tue, Jan 12"));

  expect(await screen.findByText("Visible in 9 days")).toBeOnTheScreen();
});

test("a sighting opens in the calendar's editor", async () => {
  const { user, phone } = await openBrightPass("17:00:00");

  await user.press(screen.getByText("Add to calendar"));

  expect(phone.system.editCalendarEvent.mock.calls).toMatchObject([[{ title: "Look up: SO-50" }]]);
});

test("a sighting is shared as a picture", async () => {
  const { phone } = await sharePicture("iVBOR");

  await waitFor(() => expect(phone.system.sharePicture.mock.calls).toEqual([["SO-50", "iVBOR"]]));
});

test("a picture that comes out empty is reported", async () => {
  const app = await sharePicture(undefined);

  await waitFor(() => expect(app.readToasts()).toEqual(["Could not share the picture"]));
});

test("a pass that does not happen from a new place leads on to those that do", async () => {
  const app = await openAt(server, "17:00:00", SO_50_PASS);
  await screen.findByText("Remind me");

  await travelTo(app, -31, 152);
  await app.user.press(await screen.findByText("See its passes"));

  expect(await screen.findByLabelText("Catalog number: 27607")).toBeOnTheScreen();
});

test("a pass asks for a place when none is set", async () => {
  await openAt(server, "17:00:00", SO_50_PASS, { permissions: { location: "blocked" } });

  expect(await screen.findByText("Where are you watching from?")).toBeOnTheScreen();
});

test.each(["27607", "27607-soon", "27607-99999999999999"])(
  "the pass id %s leads nowhere",
  async (id) => {
    await openAt(server, "17:00:00", `/pass/${id}`);

    expect(await screen.findByText("Nothing in this orbit")).toBeOnTheScreen();
  },
);
