import { screen } from "@testing-library/react-native";

import { pressButton } from "../support/app/globe";
import { serverForFile } from "../support/app/server";
import { expectNamedAtCrosshair, lookTowards, openSky } from "../support/app/sky";

const server = serverForFile({ jobs: ["catalog"] });

test("with the camera denied, Sky is a star chart that follows the compass and links to Settings", async () => {
  const app = await openSky(server, { permissions: { camera: "blocked" } });

  expect(await screen.findByRole("img", { name: "Star chart" })).toBeOnTheScreen();
  expect(screen.queryByTestId("camera")).toBeNull();

  await lookTowards(app, { azimuthDeg: 141.44, elevationDeg: 13.24 });
  await expectNamedAtCrosshair("Sirius");

  await pressButton(app, "Settings");
  expect(app.phone.system.openSettings).toHaveBeenCalledTimes(1);
});
