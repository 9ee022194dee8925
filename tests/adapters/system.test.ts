import { randomUUID } from "node:crypto";

import { delay } from "es-toolkit";
import { requireNativeModule } from "expo";
import { File, Paths } from "expo-file-system";
import { Linking } from "react-native";

import { deviceSystem } from "@/services/system";

const CALENDAR = { name: "SL-16 R/B.ics", mimeType: "text/calendar", text: "BEGIN:VCALENDAR" };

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

test("a shared file is written to the cache, though its name has a slash", async () => {
  sharing.shareAsync = jest.fn();

  await deviceSystem.shareFile(CALENDAR);

  const file = new File(Paths.cache, "SL-16-R-B.ics");
  expect(sharing.shareAsync).toHaveBeenCalledWith(file.uri, { mimeType: "text/calendar" });
  expect(await file.text()).toBe(CALENDAR.text);
});

test("a share that the system refuses rejects", async () => {
  sharing.shareAsync = () => Promise.reject(new Error("Another share request is being processed"));

  await expect(deviceSystem.shareFile(CALENDAR)).rejects.toThrow("Another share request");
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
