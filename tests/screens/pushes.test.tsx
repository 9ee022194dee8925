import { act, screen, waitFor } from "@testing-library/react-native";
import { router, usePathname } from "expo-router";
import { Platform } from "react-native";

import { Text } from "@/components/ui/text";

import { openApp } from "../support/app/open-app";
import { serverForFile } from "../support/app/server";

const server = serverForFile();

function Address() {
  return <Text>{usePathname()}</Text>;
}

const extraRoutes = { "(details)/decay/[id]": Address, "(details)/pass/[id]": Address };

/** `accepted` lists what the server has been told about the phone's token, which starts as "first". */
async function openWatchedApp(options) {
  const accepted = [];
  const app = await openApp(server, {
    ...options,
    prepare: ({ notifications }) => notifications.changePushToken("first"),
    async send(request, init) {
      const body = request.url.endsWith("/push-token") && (await request.clone().json());
      const response = await nodeFetch(request, init);
      if (body && response.ok) accepted.push(body);
      return response;
    },
  });
  const expectLast = (request) => waitFor(() => expect(accepted.at(-1)).toEqual(request));
  return { ...app, accepted, expectLast };
}

function upload(token) {
  return { platform: Platform.OS, token };
}

test.each(["/decay/27607", "/pass/25544-1798912345"])("a tap opens %s", async (url) => {
  const app = await openApp(server, { extraRoutes });

  await app.tapNotification(url);

  expect(await screen.findByText(url)).toBeOnTheScreen();
});

test("a tap that starts the app opens its route over the tabs", async () => {
  const app = await openApp(server, { extraRoutes });
  app.close();
  await app.tapNotification("/decay/27607");

  await app.restart();

  expect(await screen.findByText("/decay/27607")).toBeOnTheScreen();
  await app.user.press(screen.getByRole("button", { name: "Close" }));
  expect(screen.getByText("Globe")).toBeOnTheScreen();
});

test.each(["/filters", "/decay/1/../../filters", "/no/such/page"])(
  "a tap does not open %s",
  async (url) => {
    const app = await openApp(server, { extraRoutes });

    await app.tapNotification(url);

    expect(router.canGoBack()).toBe(false);
  },
);

test("the token is uploaded at launch", async () => {
  const app = await openWatchedApp({ player: await server.createPlayer() });

  await app.expectLast(upload("first"));
});

test("the token is uploaded at sign-in", async () => {
  const player = await server.createPlayer();
  const app = await openWatchedApp();

  await act(() => app.services.session.signIn({ token: player.token, user: player }));

  await app.expectLast(upload("first"));
});

test("the token is uploaded only once the permission is given", async () => {
  const player = await server.createPlayer();
  const app = await openWatchedApp({
    route: "/inbox",
    player,
    permissions: { notifications: "askable" },
  });
  await screen.findByText("No alerts yet");
  expect(app.accepted).toEqual([]);

  await app.user.press(screen.getByText("Turn on"));

  await app.expectLast(upload("first"));
});

test("a token that the system replaces is uploaded", async () => {
  const app = await openWatchedApp({ player: await server.createPlayer() });
  await app.expectLast(upload("first"));

  app.phone.notifications.changePushToken("second");

  await app.expectLast(upload("second"));
});
