import { requireNativeModule } from "expo";
import { Platform } from "react-native";

import { startNotifications } from "@/services/notifications";
import { createMemoryStorage } from "@skyglint/dev-app/stand-ins/storage";

import stored from "../screens/stored-by-0.2.0.json";

const TAP_EVENT = "onDidReceiveNotificationResponse";
const REMINDER = {
  id: "25544-1",
  title: "ISS passes over",
  body: "At 21:04",
  url: "/pass/25544-1",
  atMs: Date.UTC(2027, 0, 2, 21),
};

const channels = requireNativeModule("ExpoNotificationChannelManager");
const emitter = requireNativeModule("ExpoNotificationsEmitter");
const handler = requireNativeModule("ExpoNotificationsHandlerModule");
const permissions = requireNativeModule("ExpoNotificationPermissionsModule");
const scheduler = requireNativeModule("ExpoNotificationScheduler");
const tokens = requireNativeModule("ExpoPushTokenManager");

// On iOS, Expo remarks that only Android has channels.
jest.spyOn(console, "debug").mockImplementation(() => {});

beforeEach(() => {
  channels.setNotificationChannelAsync = async () => {};
});
afterEach(() => emitter.removeAllListeners(TAP_EVENT));

function start(storage = createMemoryStorage()) {
  return startNotifications(storage, { report: jest.fn() });
}

/** As NotificationRecords.swift and NotificationSerializer.java write a push. */
function makeTap(identifier, data) {
  const content = Platform.select({ ios: { data }, android: { dataString: JSON.stringify(data) } });
  return {
    actionIdentifier: "expo.modules.notifications.actions.DEFAULT",
    notification: { date: 1, request: { identifier, content, trigger: { type: "push" } } },
  };
}

/** Gives the list of what the app opens in this run. */
function launch(tap, storage) {
  let lastTap = tap;
  emitter.getLastNotificationResponse = () => lastTap;
  emitter.clearLastNotificationResponse = () => (lastTap = null);
  const urls = [];
  start(storage).onTap((url) => urls.push(url));
  return urls;
}

describe("a tap", () => {
  const tap = makeTap("m1", { url: "/conjunction/c1" });

  test("on a running app is reported", () => {
    const urls = launch(null);

    emitter.emit(TAP_EVENT, tap);

    expect(urls).toEqual(["/conjunction/c1"]);
  });

  test("that started the app is reported, though nothing was listening", () => {
    expect(launch(tap)).toEqual(["/conjunction/c1"]);
  });

  test("that arrives twice is reported once", () => {
    const urls = launch(tap);

    emitter.emit(TAP_EVENT, tap);

    expect(urls).toEqual(["/conjunction/c1"]);
  });

  test("that Recents replays in a later run is ignored, even after other taps", () => {
    const storage = createMemoryStorage();
    launch(tap, storage);
    emitter.emit(TAP_EVENT, makeTap("m2", { url: "/decay/7" }));

    expect(launch(tap, storage)).toEqual([]);
  });

  test("that release 0.2.0 handled is ignored", () => {
    const storage = createMemoryStorage();
    storage.set("notification-taps", JSON.stringify(stored.storage["notification-taps"]));

    expect(launch(tap, storage)).toEqual([]);
  });

  test("on a push with no route opens nothing", () => {
    expect(launch(makeTap("m3", { url: 7 }))).toEqual([]);
  });
});

test.each([
  [
    "before Android's first prompt",
    { status: "denied", granted: false, canAskAgain: true },
    "askable",
  ],
  ["after a final refusal", { status: "denied", granted: false, canAskAgain: false }, "blocked"],
  ["once it is given", { status: "granted", granted: true, canAskAgain: true }, "granted"],
])("the permission %s", async (_, answer, state) => {
  permissions.getPermissionsAsync = async () => answer;

  expect(await start().permission.check()).toBe(state);
});

test("Android has its channels before it is asked to prompt", async () => {
  const steps = [];
  channels.setNotificationChannelAsync = async (id) => steps.push(id);
  permissions.requestPermissionsAsync = async () => {
    steps.push("prompt");
    return { granted: true };
  };

  await start().permission.request();

  expect(steps).toEqual(
    Platform.select({ ios: ["prompt"], android: ["events", "reminders", "prompt"] }),
  );
});

test("a notification shows while the app is open", async () => {
  const answer = new Promise((resolve) => {
    handler.handleNotificationAsync = async (_, behaviour) => resolve(behaviour);
  });
  start();

  handler.emit("onHandleNotification", { id: "m1", notification: makeTap("m1", {}).notification });

  expect(await answer).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
});

describe("the push token", () => {
  test("comes with its platform", async () => {
    tokens.getDevicePushTokenAsync = async () => "a1b2";

    expect(await start().getPushToken()).toEqual({ platform: Platform.OS, token: "a1b2" });
  });

  test("is missing in a build that is not set up for pushes", async () => {
    tokens.getDevicePushTokenAsync = () => Promise.reject(new Error("No Firebase app"));

    expect(await start().getPushToken()).toBeNull();
  });

  test("is given up on if it takes too long", async () => {
    jest.useFakeTimers();
    tokens.getDevicePushTokenAsync = () =>
      new Promise((resolve) => setTimeout(resolve, 60_000, "late"));

    const token = start().getPushToken();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(await token).toBeNull();
  });

  test("is reported when the system replaces it", () => {
    const onToken = jest.fn();
    start().onPushToken(onToken);

    tokens.emit("onDevicePushToken", { devicePushToken: "c3d4" });

    expect(onToken.mock.calls).toEqual([[{ platform: Platform.OS, token: "c3d4" }]]);
  });
});

describe("a reminder", () => {
  const waiting = new Map();

  beforeEach(() => {
    waiting.clear();
    scheduler.scheduleNotificationAsync = async (identifier, content, trigger) =>
      waiting.set(identifier, { identifier, content, trigger });
    scheduler.cancelScheduledNotificationAsync = async (identifier) => waiting.delete(identifier);
    scheduler.getAllScheduledNotificationsAsync = async () => [...waiting.values()];
  });

  test("reaches the system with its time, words and route", async () => {
    await start().schedule(REMINDER);

    expect(waiting.get(REMINDER.id)).toMatchObject({
      content: { title: REMINDER.title, body: REMINDER.body, data: { url: REMINDER.url } },
      trigger: { type: "date", timestamp: REMINDER.atMs, channelId: "reminders" },
    });
  });

  test.each([
    [undefined, "timeSensitive"],
    [true, "active"],
  ])("whose canWait is %s has the level %s", async (canWait, interruptionLevel) => {
    await start().schedule({ ...REMINDER, canWait });

    expect(waiting.get(REMINDER.id).content).toMatchObject({ interruptionLevel });
  });

  test("is listed until it is cancelled", async () => {
    const notifications = start();
    await notifications.schedule(REMINDER);
    await notifications.schedule({ ...REMINDER, id: "other" });

    await notifications.cancel(REMINDER.id);

    expect(await notifications.listScheduledIds()).toEqual(["other"]);
  });

  test("that the system refuses rejects", async () => {
    scheduler.scheduleNotificationAsync = () => Promise.reject(new Error("Failed to schedule"));

    await expect(start().schedule(REMINDER)).rejects.toThrow("Failed to schedule");
  });
});
