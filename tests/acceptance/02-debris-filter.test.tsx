import { FlashList } from "@shopify/flash-list";
import { screen } from "@testing-library/react-native";

import { listShownRows } from "@/lib/globe/dots";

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
  const dots = app.services.globe.getState().dots;
  const dotRows = listShownRows(dots);
  expect(new Set(dotRows.map((row) => dots.catalog.noradId[row]))).toEqual(debrisIds);
  expect(screen.UNSAFE_getByType(FlashList.type).props.data).toEqual(dotRows);
});
