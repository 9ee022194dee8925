import { act, screen, waitFor } from "@testing-library/react-native";

import { fetchOrbitingObjects, findCount, pressButton } from "../support/app/globe";
import { openApp } from "../support/app/open-app";
import { pickOption } from "../support/app/picker";
import { serverForFile } from "../support/app/server";
import { locate, lookTowards, openSky } from "../support/app/sky";
import { GEOSTATIONARY } from "../support/check-ins";

const QO_100_LABEL = /(Es'hail 2|QO-100).*degrees up$/i;

const server = serverForFile({ jobs: ["catalog"] });

async function countMembers(...ids) {
  const objects = await fetchOrbitingObjects(server);
  return objects.filter(({ groups }) => groups.some((id) => ids.includes(id))).length;
}

async function openGlobe(route = "/") {
  const app = await openApp(server, { route });
  await screen.findByRole("button", { name: /^[1-9]\d* objects$/ });
  return app;
}

test("offline, a tile in Search shows its group on the Globe, whatever filters were on", async () => {
  const count = await countMembers("gps");
  const app = await openGlobe();
  await act(async () => app.services.filters.change({ types: ["debris"] }));
  await app.setOnline(false);
  await pressButton(app, /^Search/);

  await pressButton(app, new RegExp(`^GPS, ${count} objects. The United States’ navigation`));

  expect(await findCount(count)).toBeOnTheScreen();
});

test("a group with no members has no tile", async () => {
  await openApp(server, { route: "/search" });
  await screen.findByRole("button", { name: /^Starlink, \d+ objects/ });

  expect(screen.queryByText("Guowang")).toBeNull();
});

test("a group's chip brings everything back", async () => {
  const app = await openGlobe("/?group=starlink");

  await pressButton(app, "Remove Starlink");

  expect(await findCount((await fetchOrbitingObjects(server)).length)).toBeOnTheScreen();
});

test("a preset keeps the groups that were picked, and shows the objects of either", async () => {
  const app = await openApp(server, { route: "/filters" });
  await screen.findByLabelText(/^Show [1-9]\d* objects/);
  pickOption("Group", "Weather");
  pickOption("Group", "Geostationary");
  await app.user.paste(screen.getByLabelText("Preset name"), "Mine");
  await pressButton(app, "Save these filters");
  await pressButton(app, "Reset");

  await app.user.press(screen.getByText("Weather · Geostationary"));

  const count = await countMembers("weather", "geostationary");
  expect(await screen.findByLabelText(`Show ${count} objects`)).toBeOnTheScreen();
});

test("the Sky labels an object only while its group is shown", async () => {
  const app = await openSky(server, {
    now: "2027-01-02T12:00:00Z",
    prepare: ({ filters }) => filters.change({ groups: ["geostationary"] }),
  });
  await lookTowards(app, locate(app, GEOSTATIONARY));
  await screen.findByRole("button", { name: QO_100_LABEL });

  await act(async () => app.services.filters.change({ groups: ["starlink"] }));

  await waitFor(() => expect(screen.queryByRole("button", { name: QO_100_LABEL })).toBeNull());
});
