import { screen } from "@testing-library/react-native";

import { openApp } from "../support/app/open-app";
import { serverForFile } from "../support/app/server";

const server = serverForFile();

test.each([
  ["/launch/2099-001", "We have no record of this launch."],
  ["/decay/25544", "No re-entry is expected for this object."],
  [
    "/conjunction/00000000-0000-4000-8000-000000000000",
    "We no longer have a record of this close approach.",
  ],
  ["/article/gone", "We have no record of this article."],
])("the unknown id in %s gets the server's explanation", async (route, message) => {
  await openApp(server, { route });
  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test.each(["/launch/a%20b", "/decay/iss", "/decay/-1", "/conjunction/7", "/article/a.b"])(
  "the malformed id in %s leads nowhere",
  async (route) => {
    await openApp(server, { route });
    expect(await screen.findByText("Nothing in this orbit")).toBeOnTheScreen();
  },
);
