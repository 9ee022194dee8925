import "@/polyfills";
import { Canvas } from "@react-three/fiber/native";
import { act, screen, waitFor } from "@testing-library/react-native";
import { BackHandler, Platform } from "react-native";

import { pressButton } from "../support/app/globe";
import { openApp } from "../support/app/open-app";
import { openAt, SO_50_PASS } from "../support/app/passes";
import { serverForFile } from "../support/app/server";
import { openSky } from "../support/app/sky";

const server = serverForFile({ jobs: ["catalog"] });

if (Platform.OS === "android") {
  test("the back button closes the sheet", async () => {
    const listen = jest.spyOn(BackHandler, "addEventListener");
    await openApp(server, { route: "/?focus=20580" });
    await screen.findByText("Hubble Space Telescope");

    const [, pressBack] = listen.mock.lastCall;
    await act(async () => pressBack());

    expect(screen.queryByText("Hubble Space Telescope")).toBeNull();
  });
}

test("beneath a modal, the Globe keeps a still GL view on iOS and none on Android", async () => {
  const app = await openApp(server);

  await pressButton(app, "Filters");

  const frameloops = screen.UNSAFE_queryAllByType(Canvas).map(({ props }) => props.frameloop);
  expect(frameloops).toEqual(Platform.select({ ios: ["never"], android: [] }));
});

test.each(["Latitude", "Longitude"])("the keyboard for %s has a minus sign", async (label) => {
  await openApp(server, { route: "/location/coordinates", offline: true });

  expect(await screen.findByLabelText(label)).toHaveProp(
    "keyboardType",
    Platform.select({ ios: "numbers-and-punctuation", android: "default" }),
  );
});

test("only Android warns, beside a new reminder, that it may come late", async () => {
  const app = await openAt(server, "17:00:00", SO_50_PASS);

  await pressButton(app, "Remind me");

  await waitFor(() => expect(app.readToasts()).toContain("Reminder set"));
  expect(screen.queryAllByText(/reminders late/)).toHaveLength(Platform.OS === "android" ? 1 : 0);
});

test("night mode blends red into the camera, except on Android, where that would hide it", async () => {
  await openSky(server, { settings: { nightMode: true } });

  const picture = await screen.findByRole("img", { name: "Camera view of the sky" });

  const isBlended = picture.findAll(({ props }) => Boolean(props.style?.mixBlendMode)).length > 0;
  expect(isBlended).toBe(Platform.OS !== "android");
});
