import { screen } from "@testing-library/react-native";

import { pressButton } from "../support/app/globe";
import { openApp } from "../support/app/open-app";
import { pickOption } from "../support/app/picker";
import { createRideshare } from "../support/app/rideshare";
import { serverForFile } from "../support/app/server";

const objects = createRideshare(8);
const server = serverForFile({
  catalog: objects,
  jobs: ["catalog", "past-launches", "upcoming-launches"],
});

test("searching a known launch date leads to every object from that launch", async () => {
  const app = await openApp(server, { route: "/events" });

  await pressButton(app, "Search launches");
  await pressButton(app, "Dates, in UTC");
  pickOption("Year", "2021");
  await pressButton(app, "Jan 24, 2021");
  await screen.findByText("1 launch");
  await pressButton(app, /Falcon 9 · 8 objects/);

  await screen.findByRole("heading", { name: "8 objects" });
  // Those in orbit show at once from the phone's catalog. The decayed one comes with the reply.
  await screen.findByText(/· Came down$/);
  const listed = screen.getAllByText(/^Rider \d$/).map(({ props }) => props.children.toUpperCase());
  expect(new Set(listed)).toEqual(new Set(objects.map(({ name }) => name)));
});
