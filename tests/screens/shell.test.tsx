import { screen, waitFor } from "@testing-library/react-native";
import { router, useGlobalSearchParams, usePathname } from "expo-router";

import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useOpenTab } from "@/hooks/use-navigation";

import { openApp } from "../support/app/open-app";
import { serverForFile } from "../support/app/server";

const server = serverForFile();

function ModalWithTabLink() {
  const openTab = useOpenTab();
  return <Button label="Read the news" onPress={() => openTab("/news?topic=iss")} />;
}

function Address() {
  return <Text>{`${usePathname()} ${useGlobalSearchParams().topic}`}</Text>;
}

const extraRoutes = {
  "(details)/first": ModalWithTabLink,
  "(details)/second": () => <Text>Second</Text>,
  "(tabs)/news/index": Address,
};

function readTabs() {
  return screen
    .queryAllByText(/^(Globe|Sky|Events|News|Profile)$/)
    .map(({ props }) => props.children);
}

test("the app has five tabs", async () => {
  await openApp(server);

  expect(readTabs()).toEqual(["Globe", "Sky", "Events", "News", "Profile"]);
});

test("Sky is hidden on a phone with no motion sensors", async () => {
  await openApp(server, { hasMotion: false });

  await waitFor(() => expect(readTabs()).toEqual(["Globe", "Events", "News", "Profile"]));
});

test("the tabs stay away until onboarding is done", async () => {
  const app = await openApp(server, { settings: { onboarded: false } });
  expect(readTabs()).toEqual([]);

  app.services.settings.setState({ onboarded: true });

  await waitFor(() => expect(readTabs()).toContain("Globe"));
});

test("closing a modal that a link opened cold leads to the tabs", async () => {
  const { user } = await openApp(server, { route: "/first", extraRoutes });

  await user.press(screen.getByRole("button", { name: "Close" }));

  expect(screen.queryByText("Read the news")).toBeNull();
  expect(readTabs()).toContain("Globe");
});

test("a detail opened from another goes back instead of closing", async () => {
  const app = await openApp(server, { route: "/first", extraRoutes });

  await app.go("/second");

  expect(screen.getByText("Second")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Close" })).toBeNull();
});

test("a modal's link to a tab closes the modal and carries its parameters", async () => {
  const app = await openApp(server, { extraRoutes });
  await app.go("/second");
  await app.go("/first");

  await app.user.press(screen.getByText("Read the news"));

  expect(await screen.findByText("/news iss")).toBeOnTheScreen();
  expect(router.canDismiss()).toBe(false);
});

test("a link that leads nowhere offers the way home", async () => {
  const { user } = await openApp(server, { route: "/no/such/page" });

  await user.press(screen.getByText("Go to the Globe"));

  expect(readTabs()).toContain("Globe");
});

test("a screen that crashes is reported, and the app can carry on", async () => {
  const error = new Error("Broken on purpose");
  const reactLog = jest.spyOn(console, "error").mockImplementation(() => {});
  const app = await openApp(server, {
    extraRoutes: {
      "(details)/broken": () => {
        throw error;
      },
    },
  });

  await app.go("/broken");
  await app.user.press(screen.getByText("Try again"));

  expect(app.phone.crashReporter.report).toHaveBeenCalledWith(error);
  expect(readTabs()).toContain("Globe");
  reactLog.mockRestore();
});
