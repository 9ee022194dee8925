import { screen } from "@testing-library/react-native";

import { openApp } from "../support/app/open-app";
import { serverForFile } from "../support/app/server";

const METEOR_M2_3 = 57_166;
const HUBBLE = 20_580;

const server = serverForFile({ jobs: ["catalog", "transmitters"] });

test("Detail lists a satellite's frequencies and modes, or says that it has no transmitter data", async () => {
  const app = await openApp(server, { route: `/object/${METEOR_M2_3}` });

  const [weather, full] = await screen.findAllByRole("listitem");
  expect(weather).toHaveTextContent(/Weather pictures.*137\.900 MHz.*LRPT/);
  expect(full).toHaveTextContent(/Full-resolution pictures.*1700\.000 MHz.*HRPT/);
  expect(screen.queryByText("No transmitter data")).toBeNull();

  await app.go(`/object/${HUBBLE}`);

  expect(await screen.findByText("No transmitter data")).toBeOnTheScreen();
});
