import { act, screen } from "@testing-library/react-native";

import { openApp } from "../support/app/open-app";
import { serverForFile } from "../support/app/server";

const server = serverForFile();

test("switching night mode keeps what a screen holds", async () => {
  const app = await openApp(server, { route: "/sign-in" });
  await app.user.paste(await screen.findByLabelText("Email address"), "ada@example.com");

  await act(async () => app.services.settings.setState({ nightMode: true }));

  expect(screen.getByLabelText("Email address")).toHaveDisplayValue("ada@example.com");
});
