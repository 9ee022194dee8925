import { screen, waitFor } from "@testing-library/react-native";

import { DAY_MS } from "@skyglint/astro/time";

import { fetchOrbitingObjects, findCount, pressButton } from "../support/app/globe";
import { openApp } from "../support/app/open-app";
import { pickOption } from "../support/app/picker";
import { serverForFile } from "../support/app/server";

const server = serverForFile({ jobs: ["catalog"] });

async function countObjects(matches = () => true) {
  return (await fetchOrbitingObjects(server)).filter(matches).length;
}

function findShowButton(count) {
  return screen.findByLabelText(count === 1 ? "Show 1 object" : `Show ${count} objects`);
}

async function openFilters() {
  const app = await openApp(server, { route: "/filters" });
  await findShowButton(await countObjects());
  return app;
}

async function savePreset(app, name) {
  await app.user.paste(screen.getByLabelText("Preset name"), name);
  await pressButton(app, "Save these filters");
}

test("a filter in use moves to the front of the chips", async () => {
  const app = await openApp(server);

  await pressButton(app, "Active");

  const [first] = screen.getAllByRole("button", { name: /^(Satellite|Debris|Active)$/ });
  expect(first).toHaveTextContent("Active");
});

test("two types show the objects of either", async () => {
  const app = await openFilters();

  await pressButton(app, "Debris");
  await pressButton(app, "Rocket body");

  const count = await countObjects(({ type }) => type === "debris" || type === "rocket_body");
  expect(await findShowButton(count)).toBeOnTheScreen();
});

test("active only and an owner show the objects that are both", async () => {
  const app = await openFilters();

  await app.user.press(screen.getByRole("switch", { name: "Active only" }));
  pickOption("Country or owner", "United States");

  const count = await countObjects(({ active, owner }) => active && owner === "US");
  expect(await findShowButton(count)).toBeOnTheScreen();
});

test("each owner picked becomes a chip that removes it", async () => {
  const app = await openFilters();
  pickOption("Country or owner", "United States");
  pickOption("Country or owner", "Italy");

  await pressButton(app, "Remove United States");

  expect(await findShowButton(await countObjects(({ owner }) => owner === "IT"))).toBeOnTheScreen();
});

test("added within 7 days shows only that week's objects", async () => {
  await openFilters();

  pickOption("Added to the catalog within", "7 days");

  const count = await countObjects(({ addedAtMs }) => addedAtMs >= server.nowMs - 7 * DAY_MS);
  expect(count).toBeGreaterThan(0);
  expect(await findShowButton(count)).toBeOnTheScreen();
});

test("an altitude band lists what is in it, and not what is below", async () => {
  const app = await openFilters();
  pickOption("Lowest altitude", "5,000 km");
  pickOption("Highest altitude", "10,000 km");
  pickOption("Country or owner", "Italy");

  await app.user.press(await findShowButton(1));
  await app.user.press(await findCount(1));

  expect(await screen.findByText("IO-117")).toBeOnTheScreen();
});

test("an altitude band cannot be turned upside down", async () => {
  await openFilters();

  pickOption("Lowest altitude", "800 km");

  expect(() => pickOption("Highest altitude", "400 km")).toThrow("no option");
});

test("filters that match nothing offer to show everything", async () => {
  const app = await openApp(server);
  await pressButton(app, "Debris");
  await pressButton(app, "Active");
  await screen.findByText("No objects match");

  await pressButton(app, "Show all");

  expect(await findCount(await countObjects())).toBeOnTheScreen();
});

test("a preset brings its filters back after a restart", async () => {
  const app = await openFilters();
  await pressButton(app, "Debris");
  await savePreset(app, " Junk ");
  await pressButton(app, "Reset");
  await app.restart("/filters");
  await findShowButton(await countObjects());

  await app.user.press(screen.getByText("Junk"));

  expect(
    await findShowButton(await countObjects(({ type }) => type === "debris")),
  ).toBeOnTheScreen();
});

test.each([
  ["  ", "Give the preset a name."],
  ["JUNK", "You already have a preset with this name."],
  ["x".repeat(41), "Use at most 40 characters."],
])("the preset name %j is refused, and stays in its field", async (name, message) => {
  const app = await openFilters();
  await savePreset(app, "Junk");

  await savePreset(app, name);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText("Preset name").props.value).toBe(name);
});

test("a preset is deleted once that is confirmed", async () => {
  const app = await openFilters();
  await savePreset(app, "Junk");

  await pressButton(app, "Delete Junk");
  await pressButton(app, "Delete");

  await waitFor(() => expect(screen.queryByText("Junk")).toBeNull());
});
