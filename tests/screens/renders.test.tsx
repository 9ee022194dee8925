import { act, screen } from "@testing-library/react-native";

import { SECOND_MS } from "@skyglint/astro/time";

import { findPassRows, ISS, openAt, SO_50, SO_50_PASS } from "../support/app/passes";
import { listRenders } from "../support/app/renders";
import { serverForFile } from "../support/app/server";
import { locate, lookTowards, openSky } from "../support/app/sky";

const server = serverForFile({ jobs: ["catalog", "transmitters"] });

function passTenSeconds({ clock }) {
  for (let second = 0; second < 10; second++) act(() => clock.moveTo(clock.nowMs() + SECOND_MS));
}

/** The first ticks flush what the screen still had to draw. No reply can arrive during the others. */
function listTickRenders({ phone }) {
  passTenSeconds(phone);
  return listRenders(() => passTenSeconds(phone));
}

test("on the Globe, the clock renders only the sheet's live figures and next pass", async () => {
  const app = await openAt(server, "18:00:00", `/?focus=${ISS}`);
  await screen.findByText("Next pass");

  expect(listTickRenders(app)).toEqual(["LiveFigures", "NextPassFrom"]);
});

test("in Sky, the clock renders only the labels and the selected object's whereabouts", async () => {
  const app = await openSky(server, { now: "2027-01-02T00:01:46Z", route: `/sky?find=${ISS}` });
  await lookTowards(app, locate(app, ISS));
  await screen.findByRole("button", { name: /^ISS \(ZARYA\), \d+ degrees up$/ });

  expect(listTickRenders(app)).toEqual(["SkyLabels", "Following"]);
});

test("on Detail, the clock renders only the live figures and the next pass", async () => {
  const app = await openAt(server, "18:00:00", `/object/${SO_50}`);
  await findPassRows();

  expect(listTickRenders(app)).toEqual(["LiveFigures", "NextPassFrom"]);
});

test("during a pass, the clock renders only the countdown, the pointer and the dials", async () => {
  const app = await openAt(server, "18:00:00", SO_50_PASS);
  await screen.findAllByText(/436\.\d+/);

  expect(listTickRenders(app)).toEqual([
    "PassCountdown",
    "LivePosition",
    "LivePointing",
    "DopplerDials",
  ]);
});
