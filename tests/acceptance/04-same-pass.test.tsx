import { screen } from "@testing-library/react-native";

import { SAMPLE_CATALOG } from "../support/app/account";
import { pressButton } from "../support/app/globe";
import { serverForFile } from "../support/app/server";
import { chooseTarget, fetchPoints, holdOn, openSatSpot, spot } from "../support/app/sky";
import { checkIn, HOME, ISS } from "../support/check-ins";

const server = serverForFile({ jobs: ["catalog"] });

test.each([
  ["at once", "2027-01-02T00:01:46Z", 1000],
  ["after midnight", "2027-01-01T23:59:50Z", 178_000],
])("trying the same object again %s in the same pass is refused", async (_, now, waitMs) => {
  const { app, player } = await openSatSpot(server, { now });
  await spot(app, ISS);
  await screen.findByText("Checked in");
  const points = await fetchPoints(player);
  await app.advance(waitMs);
  await pressButton(app, "Next target");

  await spot(app, ISS);

  expect(await screen.findByText("Already checked in this pass")).toBeOnTheScreen();
  expect(await fetchPoints(player)).toBe(points);
});

test("the server refuses an object that another phone has checked in during this pass", async () => {
  const now = "2027-01-02T00:01:46Z";
  const send = jest.fn(nodeFetch);
  const { app, player } = await openSatSpot(server, { now, send });
  await chooseTarget(app, ISS);
  const { body: first } = await checkIn({ catalog: SAMPLE_CATALOG }, player, {
    at: now,
    place: HOME,
  });

  await holdOn(app, ISS);

  expect(await screen.findByText("Already checked in this pass")).toBeOnTheScreen();
  expect(
    send.mock.calls.map(([{ method, url }]) => `${method} ${new URL(url).pathname}`),
  ).toContain("POST /checkins");
  expect(await fetchPoints(player)).toBe(first.points);
});
