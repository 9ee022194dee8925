import { randomUUID } from "node:crypto";

import { Platform } from "react-native";

import { createStandInNetwork } from "@skyglint/dev-app/stand-ins/network";
import { createStandInPhone } from "@skyglint/dev-app/stand-ins/phone";
import { createMemoryStorage, createStandInSecrets } from "@skyglint/dev-app/stand-ins/storage";

import { createTestClock } from "./clock";

function createTestSystem() {
  const system = {
    wakeLocks: 0,
    openSettings: jest.fn(async () => {}),
    openUrl: jest.fn(async () => {}),
    sharePicture: jest.fn(async () => {}),
    editCalendarEvent: jest.fn(async () => true),
    pickFile: jest.fn(async () => null),
    keepAwake() {
      system.wakeLocks += 1;
      return () => void (system.wakeLocks -= 1);
    },
    randomUuid: randomUUID,
  };
  return system;
}

/** What stays when the app is closed and opened again. */
export function createTestPhone(nowMs, send = nodeFetch) {
  const clock = createTestClock(nowMs);
  return {
    ...createStandInPhone(Platform.OS, clock),
    catalogStorage: createMemoryStorage(),
    clock,
    crashReporter: { report: jest.fn() },
    network: createStandInNetwork(send),
    secrets: createStandInSecrets(createMemoryStorage()),
    storage: createMemoryStorage(),
    system: createTestSystem(),
  };
}
