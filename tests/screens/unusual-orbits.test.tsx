import { screen } from "@testing-library/react-native";

import { DAY_MS } from "@skyglint/astro/time";

import { makeCatalog, NOW_MS } from "../../apps/native/test/catalog/builders";
import { openAt, queryPassRows, SO_50 } from "../support/app/passes";
import { serverForFile } from "../support/app/server";

const server = serverForFile({ jobs: ["catalog", "transmitters"] });

const DETAIL = `/object/${SO_50}`;
const SHEET = `/?focus=${SO_50}`;

/** About 220 km high. The window of its re-entry closes after four days. */
const FALLING = { epochMs: NOW_MS, meanMotion: 16.2, bstar: 0.001 };
const OVERDUE = { ...FALLING, epochMs: NOW_MS - 6 * DAY_MS };
const NEGATIVE_DRAG = { epochMs: NOW_MS - DAY_MS, meanMotion: 16.45, bstar: -0.001 };
/** Up from 21 December to 7 January. */
const DRIFTER = {
  epochMs: NOW_MS,
  meanMotion: 0.978,
  inclination: 0.1,
  raan: 0,
  argPerigee: 0,
  meanAnomaly: 27,
};

/** Gives SO-50 these elements, and goes offline so that they stay. */
function openWith(elements, route) {
  async function prepare(services) {
    await services.radio.download(SO_50);
    services.network.setOnline(false);
    const catalog = makeCatalog([{ noradId: SO_50, active: true, elements }]);
    services.catalog.setState({ catalog });
  }
  return openAt(server, "21:00:00", route, { prepare });
}

test("an object whose re-entry is overdue is probably down, with no passes", async () => {
  await openWith(OVERDUE, DETAIL);

  expect(await screen.findByText("Probably down")).toBeOnTheScreen();
  expect(screen.queryByText(/In service|working satellite|circles the Earth/)).toBeNull();
  expect(queryPassRows()).toHaveLength(0);
});

test("an open page learns that the window of a re-entry has closed", async () => {
  const app = await openWith(FALLING, DETAIL);
  await screen.findByText("In service");

  await app.advance(5 * DAY_MS);

  expect(await screen.findByText("Probably down")).toBeOnTheScreen();
});

test("the transmitter of an object that is probably down is inactive", async () => {
  await openWith(OVERDUE, DETAIL);

  expect(await screen.findByText("Inactive")).toBeOnTheScreen();
});

test.each([
  [DETAIL, /^It has probably come down/, OVERDUE],
  [SHEET, /^It has probably come down/, OVERDUE],
  [DETAIL, /was changing too fast/, NEGATIVE_DRAG],
  [SHEET, /was changing too fast/, NEGATIVE_DRAG],
])("with no position, %s says %s and does not offer the sky", async (route, reason, elements) => {
  await openWith(elements, route);

  expect(await screen.findByText(reason)).toBeOnTheScreen();
  expect(screen.queryByText(/Find in the sky|Show on the Globe|Next pass/)).toBeNull();
});

test("a listed pass of 17 days opens, with the dates of its rise and set", async () => {
  const { user } = await openWith(DRIFTER, DETAIL);

  await user.press(await screen.findByLabelText(/^Up now\. .*Rises on/));
  await user.press(await screen.findByText("Rise, peak and set"));

  expect(await screen.findByLabelText(/^Rises: Dec 21, 2026, /)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Sets: Jan 7, 2027, /)).toBeOnTheScreen();
});
