import { screen } from "@testing-library/react-native";

import { listShownRows } from "@/lib/globe/dots";

import { fetchOrbitingObjects, findCount, pressButton } from "../support/app/globe";
import { readWholeList } from "../support/app/lists";
import { openApp } from "../support/app/open-app";
import { serverForFile } from "../support/app/server";

const server = serverForFile({ jobs: ["catalog"] });

async function filterToDebris() {
  const objects = await fetchOrbitingObjects(server);
  const app = await openApp(server);
  await findCount(objects.length);
  await pressButton(app, "Debris");
  const debrisIds = objects.filter(({ type }) => type === "debris").map(({ noradId }) => noradId);
  return { app, debrisIds: new Set(debrisIds), countButton: await findCount(debrisIds.length) };
}

// Jest cannot draw, so these are the dots that the scene is given. A browser test sees them drawn.
test("filtering to debris leaves only debris dots", async () => {
  const { app, debrisIds } = await filterToDebris();

  const { dots } = app.services.globe.getState();
  expect(new Set(listShownRows(dots).map((row) => dots.catalog.noradId[row]))).toEqual(debrisIds);
});

test("the count matches the list", async () => {
  const { app, debrisIds, countButton } = await filterToDebris();

  await app.user.press(countButton);
  await screen.findAllByText(/^Debris · /);

  const rows = await readWholeList(/ · \d+ · /, debrisIds.size);
  expect(new Set(rows.map((facts) => Number(facts.split(" · ")[1])))).toEqual(debrisIds);
});
