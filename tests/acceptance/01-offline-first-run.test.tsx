import { screen } from "@testing-library/react-native";

import { openApp } from "../support/app/open-app";
import { serverForFile } from "../support/app/server";

const server = serverForFile({ jobs: ["catalog"] });

test("a fresh install with no connection says that the catalog is not yet downloaded, and can retry", async () => {
  let isConnected = false;
  const { user } = await openApp(server, {
    send: (request, init) =>
      isConnected ? nodeFetch(request, init) : Promise.reject(new Error("fetch failed")),
  });
  expect(await screen.findByText("Catalog not yet downloaded")).toBeOnTheScreen();

  isConnected = true;
  await user.press(screen.getByRole("button", { name: "Retry" }));

  expect(await screen.findByText(/^[1-9]\d+ objects$/)).toBeOnTheScreen();
});
