import { FlashList } from "@shopify/flash-list";
import { screen } from "@testing-library/react-native";

import { listShownRows } from "@/lib/globe/swarm";

import { fetchOrbitingObjects, findCount, pressButton } from "../support/app/globe";
import { openApp } from "../support/app/open-app";
import { serverForFile } from "../support/app/server";

const server = serverForFile({ jobs: ["catalog"] });

test("filtering to debris leaves only debris dots, and the count matches the list", async () => {
  const objects = await fetchOrbitingObjects(server);
  const debrisIds = new Set(
    objects.filter(({ type }) => type === "debris").map(({ noradId }) => noradId),
  );
  const app = await openApp(server);
  await findCount(objects.length);

  await pressButton(app, "Debris");
  await app.user.press(await findCount(debrisIds.size));
  await screen.findAllByText(/^Debris · /);

  // Jest cannot draw, so these are the dots as the shader is given them. A browser test sees them drawn.
  const swarm = app.services.globe.getState().swarm;
  const dotRows = listShownRows(swarm);
  expect(new Set(dotRows.map((row) => swarm.catalog.noradId[row]))).toEqual(debrisIds);
  expect(screen.UNSAFE_getByType(FlashList.type).props.data).toEqual(dotRows);
});
