import { join } from "node:path";

import { act, render, userEvent, waitFor } from "@testing-library/react-native";
import { shuffle } from "es-toolkit";
import { router } from "expo-router";
import { getMockContext } from "expo-router/build/testing-library/mock-config";

import { createApp } from "@/create-app";
import { toast, toastStore } from "@/lib/toast";
import { Root } from "@/root";
import { changePermission } from "@skyglint/dev-app/stand-ins/phone";

import { createTestPhone } from "./phone";

const ROUTES_FOLDER = join(__dirname, "../../../apps/native/src/app");
const ALL_GRANTED = { camera: "granted", location: "granted", notifications: "granted" };

// Loaded now, when no time limit runs: with a cold cache, compiling one screen can outlast any wait.
// Each worker takes them in another order, so that it finds most of them compiled by the others.
const appRoutes = getMockContext(ROUTES_FOLDER);
for (const file of shuffle(appRoutes.keys())) appRoutes(file);

let closeRunningApp = null;
let toastMessages = [];

toastStore.subscribe(({ current }) => {
  if (current) toastMessages.push(current.message);
});

afterEach(() => {
  closeRunningApp?.();
  toastMessages = [];
});

/** One run of the app. Like a killed process, a closed one sends nothing more and hears no reply. */
async function launch({ phone, apiUrl, routes }, route, prepare) {
  let running = true;
  const whileRunning = () => (running ? undefined : new Promise(() => {}));
  const fetch = (request, init) =>
    whileRunning() ?? phone.network.fetch(request, init).finally(whileRunning);
  const services = createApp({ ...phone, apiUrl, network: { ...phone.network, fetch } });
  await prepare?.(services);

  const view = render(
    <>
      <Root app={services} routes={routes} location={route} />
      <phone.dialogs.Host />
    </>,
  );
  closeRunningApp = () => {
    closeRunningApp = null;
    running = false;
    view.unmount();
    toast.dismiss();
    services.queryClient.clear();
  };
  await waitFor(() => expect(view.toJSON()).not.toBeNull());
  return services;
}

/**
 * Opens the app on a new stand-in phone: past onboarding, at 52°N 5°E, with every permission.
 *
 * - `player`: from `server.createPlayer`, to start signed in.
 * - `now`: where both clocks stand.
 * - `permissions`: such as `{ camera: "blocked" }`.
 * - `prepare(services)`: runs before the first render, to fill a store or change a stand-in.
 * - `send`: stands between the app and the server, in place of `nodeFetch`.
 * - `extraRoutes`: components by route file, for testing a shared piece on its own.
 */
export async function openApp(
  server,
  {
    route = "/",
    player,
    now,
    offline = false,
    hasMotion = true,
    settings,
    permissions,
    prepare,
    send,
    extraRoutes = {},
  } = {},
) {
  if (now) await server.setClock(now);
  const phone = createTestPhone(server.nowMs, send);
  phone.network.setOnline(!offline);
  phone.motion.available = hasMotion;
  for (const [name, state] of Object.entries({ ...ALL_GRANTED, ...permissions })) {
    phone[name].permission.state = state;
  }

  const routes = getMockContext({ appDir: ROUTES_FOLDER, overrides: extraRoutes });
  const install = { phone, apiUrl: server.url, routes };
  const app = {
    phone,
    user: userEvent.setup(),
    services: await launch(install, route, async (services) => {
      services.settings.setState({ onboarded: true, ...settings });
      if (player) await services.session.signIn({ token: player.token, user: player });
      await prepare?.(services);
    }),
    /** Moves the clocks of the server and the phone: in one jump, or in steps that each tick. */
    async advance(durationMs, { stepMs = durationMs } = {}) {
      await server.setClock(server.nowMs + durationMs);
      const endMs = phone.clock.nowMs() + durationMs;
      while (phone.clock.nowMs() < endMs) {
        await act(async () => phone.clock.moveTo(Math.min(phone.clock.nowMs() + stepMs, endMs)));
      }
    },
    go: (href) => act(async () => router.navigate(href)),
    setOnline: (online) => act(async () => phone.network.setOnline(online)),
    setActive: (active) => act(async () => phone.lifecycle.setActive(active)),
    setPermission: (name, state) => act(async () => changePermission(phone, name, state)),
    tapNotification: (url) => act(async () => phone.notifications.tap(url)),
    readToasts: () => toastMessages,
    /** What was fetched is written to storage at most once a second. */
    waitUntilStored: (text) =>
      waitFor(() => expect(phone.storage.getString("queries")).toContain(text)),
    close: () => closeRunningApp?.(),
    async restart(startRoute = "/") {
      app.close();
      app.services = await launch(install, startRoute);
    },
  };
  return app;
}
