import { act, screen } from "@testing-library/react-native";

import { SECOND_MS } from "@skyglint/astro/time";

import { findPassRows, ISS, openAt, SO_50, SO_50_RADIO } from "../support/app/passes";
import { readRenderedText } from "../support/app/renders";
import { serverForFile } from "../support/app/server";
import { locate, lookTowards, openSky } from "../support/app/sky";

const server = serverForFile({ jobs: ["catalog", "transmitters"] });

function passTenSeconds({ clock }) {
  for (let second = 0; second < 10; second++) act(() => clock.moveTo(clock.nowMs() + SECOND_MS));
}

/** The first ticks flush what the screen still had to draw. No reply can arrive during the others. */
function readRenderedByTicks({ phone }) {
  passTenSeconds(phone);
  return readRenderedText(() => passTenSeconds(phone));
}

test("on the Globe, the clock renders the sheet's live figures, not the sheet or the controls", async () => {
  const app = await openAt(server, "18:00:00", `/?focus=${ISS}`);
  await screen.findByText(/^Next pass/);

  const rendered = readRenderedByTicks(app);

  expect(rendered).toMatch(/Altitude/);
  expect(rendered).not.toMatch(/Search|Satellite|Details/);
});

test("in Sky, the clock renders the selected object's position, not the controls", async () => {
  const app = await openSky(server, { now: "2027-01-02T00:01:46Z", route: `/sky?find=${ISS}` });
  await lookTowards(app, locate(app, ISS));
  await screen.findByRole("button", { name: /^ISS, \d+ degrees up$/ });

  const rendered = readRenderedByTicks(app);

  expect(rendered).toMatch(/up in the/);
  expect(rendered).not.toMatch(/SatSpot|that light/);
});

test("on Detail, the clock renders the live figures, not the sections below", async () => {
  const app = await openAt(server, "18:00:00", `/object/${SO_50}`);
  await findPassRows();

  const rendered = readRenderedByTicks(app);

  expect(rendered).toMatch(/Altitude/);
  expect(rendered).not.toMatch(/Show on the Globe|Passes|Radio|Perigee/);
});

test("during a pass, the clock renders the countdown and the dials, not the rest of the screen", async () => {
  const app = await openAt(server, "18:00:00", SO_50_RADIO);
  await screen.findAllByText(/436\.\d+/);

  const rendered = readRenderedByTicks(app);

  expect(rendered).toMatch(/Until it sets.*Listen on/);
  expect(rendered).not.toMatch(/Voice repeater|JO22/);
});
