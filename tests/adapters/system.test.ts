import { randomUUID } from "node:crypto";

import { delay } from "es-toolkit";
import { requireNativeModule } from "expo";
import { File, Paths } from "expo-file-system";
import { Linking, Platform } from "react-native";

import { deviceSystem } from "@/services/system";

const PICTURE = Buffer.from("pixels").toString("base64");
const EVENT = { title: "Look up", notes: "Low in the west", fromMs: 0, toMs: 60_000 };

const calendar = requireNativeModule("ExpoCalendar");
const keepAwake = requireNativeModule("ExpoKeepAwake");
const sharing = requireNativeModule("ExpoSharing");
requireNativeModule("ExpoCrypto").randomUUID = randomUUID;

function watchWakeLocks() {
  const tags = new Set();
  keepAwake.activate = (tag) => delay(0).then(() => tags.add(tag));
  keepAwake.deactivate = async (tag) => tags.delete(tag);
  jest.useFakeTimers();
  return tags;
}

/** Gives the native function that shows the editor. The user refuses any permission. */
function installCalendar(os, version) {
  jest.replaceProperty(Platform, "OS", os);
  jest.spyOn(Platform, "Version", "get").mockReturnValue(version);
  calendar.requestCalendarPermissionsAsync = async () => ({ granted: false });
  calendar.createEventInCalendarAsync = jest.fn(async () => ({ action: "done" }));
  return calendar.createEventInCalendarAsync;
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ["ios", "17.0"],
  ["android", 34],
])("on %s %s, the event editor opens with no permission", async (os, version) => {
  const showEditor = installCalendar(os, version);

  await deviceSystem.editCalendarEvent(EVENT);

  expect(showEditor).toHaveBeenCalledWith({
    title: "Look up",
    notes: "Low in the west",
    startDate: "1970-01-01T00:00:00.000Z",
    endDate: "1970-01-01T00:01:00.000Z",
  });
});

test("on iOS 16, the event editor stays shut if calendar access is refused", async () => {
  const showEditor = installCalendar("ios", "16.7");

  expect(await deviceSystem.editCalendarEvent(EVENT)).toBe(false);
  expect(showEditor).not.toHaveBeenCalled();
});

test("a shared picture is written to the cache, though its name has a slash", async () => {
  sharing.shareAsync = jest.fn();

  await deviceSystem.sharePicture("SL-16 R/B", PICTURE);

  const file = new File(Paths.cache, "SL-16-R-B.png");
  expect(sharing.shareAsync).toHaveBeenCalledWith(file.uri, { mimeType: "image/png" });
  expect(await file.text()).toBe("pixels");
});

test("a share that the system refuses rejects", async () => {
  sharing.shareAsync = () => Promise.reject(new Error("Another share request is being processed"));

  await expect(deviceSystem.sharePicture("ISS", PICTURE)).rejects.toThrow("Another share request");
});

test("a picked file tells its name and size before it is read", async () => {
  const file = new File(Paths.cache, "keps.tle");
  file.write("1 98765U");
  requireNativeModule("FileSystem").pickFileAsync = async () => ({ uri: file.uri });

  const picked = await deviceSystem.pickFile();

  expect(picked).toMatchObject({ name: "keps.tle", size: 8 });
  expect(await picked.text()).toBe("1 98765U");
});

test.each([
  ["primary%3ADownload%2Fkeps.tle", "keps.tle"],
  ["primary%3Akeps.tle", "keps.tle"],
  ["acc%3D1%3Bdoc%3Dencoded%3DkW3x", "Your file"],
])("the Android document %s is called %s", async (id, name) => {
  const uri = `content://documents/document/${id}`;
  requireNativeModule("FileSystem").pickFileAsync = async () => ({ uri });

  expect(await deviceSystem.pickFile()).toMatchObject({ name });
});

test("a picker that is closed gives no file", async () => {
  requireNativeModule("FileSystem").pickFileAsync = () => Promise.reject(new Error("Cancelled"));

  expect(await deviceSystem.pickFile()).toBeNull();
});

test("a link that no app can open rejects", async () => {
  Linking.openURL.mockRejectedValue(new Error("No Activity found to handle Intent"));

  await expect(deviceSystem.openUrl("https://example.test")).rejects.toThrow("No Activity");
});

test("the display stays on while a second screen still wants it", async () => {
  const locks = watchWakeLocks();
  const release = deviceSystem.keepAwake();
  deviceSystem.keepAwake();

  release();
  await jest.runAllTimersAsync();

  expect(locks.size).toBe(1);
});

test("the display may sleep even if it is released before the system has answered", async () => {
  const locks = watchWakeLocks();
  const release = deviceSystem.keepAwake();

  release();
  await jest.runAllTimersAsync();

  expect(locks.size).toBe(0);
});
