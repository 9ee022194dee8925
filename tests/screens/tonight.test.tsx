import { screen } from "@testing-library/react-native";

import { findPassRows, ISS, openAt, readLabel, SO_50 } from "../support/app/passes";
import { serverForFile } from "../support/app/server";

const server = serverForFile({ jobs: ["catalog", "transmitters"] });

const WITH_FAVOURITES = {
  prepare: (services) => services.favourites.setState({ noradIds: [ISS, SO_50] }),
};
const FROM_NEW_ZEALAND = {
  prepare: ({ location }) => (location.fix = { ...location.fix, latDeg: -45, lonDeg: 170 }),
};

test("one tap from the Globe lists the passes that can be seen", async () => {
  const { user } = await openAt(server, "17:50:00", "/", WITH_FAVOURITES);

  await user.press(await screen.findByText("Tonight"));

  const labels = (await findPassRows()).map(readLabel);
  expect(labels).toContainEqual(expect.stringMatching(/SO-50.*Rises at 17:56 UTC/));
  expect(labels).toContainEqual(expect.stringMatching(/^Envisat/));
  expect(labels.filter((label) => !/Bright|Visible|Faint/i.test(label))).toEqual([]);
});

test("the favourites' list also has their passes that cannot be seen", async () => {
  const { user } = await openAt(server, "20:00:00", "/tonight", WITH_FAVOURITES);

  await user.press(await screen.findByRole("tab", { name: "Favourites" }));

  const labels = (await findPassRows()).map(readLabel);
  expect(labels[0]).toMatch(/^International Space Station\. Rises at 21:33 UTC/);
  expect(labels.filter((label) => !/^(International|SO-50)/.test(label))).toEqual([]);
});

test("the faint passes can be left out", async () => {
  const { user } = await openAt(server, "07:00:00", "/tonight", FROM_NEW_ZEALAND);
  const all = (await findPassRows()).map(readLabel);

  await user.press(screen.getByText("Bright only"));

  const bright = (await findPassRows()).map(readLabel);
  expect(all).toContainEqual(expect.stringMatching(/faint/i));
  expect(bright.filter((label) => !label.includes("Bright"))).toEqual([]);
});

test("the brightest pass leads the list, ahead of fainter ones that come sooner", async () => {
  await openAt(server, "07:00:00", "/tonight", FROM_NEW_ZEALAND);

  const [lead, soonest] = (await findPassRows()).map(readLabel);

  expect(lead).toMatch(/^BlueWalker 3\. Bright\. Rises at 13:15/);
  expect(soonest).not.toContain("Bright");
});

test("Tonight opens on the list that was chosen last time", async () => {
  const app = await openAt(server, "20:00:00", "/tonight");
  await app.user.press(await screen.findByRole("tab", { name: "Favourites" }));

  await app.restart("/tonight");

  expect(await screen.findByRole("tab", { name: "Favourites" })).toBeSelected();
});

test("with no favourites, their list says how to get some", async () => {
  const { user } = await openAt(server, "18:00:00", "/tonight");

  await user.press(await screen.findByRole("tab", { name: "Favourites" }));

  expect(await screen.findByText("No favourites yet")).toBeOnTheScreen();
});

test("under the midnight sun there is nothing to see", async () => {
  await openAt(server, "18:00:00", "/tonight", {
    prepare: ({ location }) => (location.fix = { ...location.fix, latDeg: -78 }),
  });

  expect(await screen.findByText("Nothing to see tonight")).toBeOnTheScreen();
});

test("Tonight asks for a place when none is set", async () => {
  await openAt(server, "18:00:00", "/tonight", { permissions: { location: "blocked" } });

  expect(await screen.findByText("Where are you watching from?")).toBeOnTheScreen();
});

test("Tonight waits for the catalog on a first run offline", async () => {
  await openAt(server, "18:00:00", "/tonight", { offline: true });

  expect(await screen.findByText("Catalog not yet downloaded")).toBeOnTheScreen();
});
