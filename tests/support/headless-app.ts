import { vi } from "vitest";

import { createApp } from "@/create-app";
import { createStandInLifecycle } from "@skyglint/dev-app/stand-ins/lifecycle";
import { createStandInLocalization } from "@skyglint/dev-app/stand-ins/localization";
import { createStandInLocation } from "@skyglint/dev-app/stand-ins/location";
import { createStandInMotion } from "@skyglint/dev-app/stand-ins/motion";
import { createStandInNotifications } from "@skyglint/dev-app/stand-ins/notifications";
import { createMemoryStorage, createStandInSecrets } from "@skyglint/dev-app/stand-ins/storage";

import { createTestClock } from "./app/clock";
import { TEST_NOW } from "./now";

/** The app's stores on stand-in services, with no screens and no background tasks. */
export function createHeadlessApp(services = {}) {
  const clock = createTestClock(Date.parse(TEST_NOW));
  return createApp({
    apiUrl: "http://api.test",
    catalogStorage: createMemoryStorage(),
    clock,
    crashReporter: { report: vi.fn() },
    lifecycle: createStandInLifecycle(),
    localization: createStandInLocalization(),
    location: createStandInLocation(),
    motion: createStandInMotion("android", clock),
    network: { fetch: () => Promise.reject(new Error("fetch failed: offline")) },
    notifications: createStandInNotifications("ios"),
    secrets: createStandInSecrets(createMemoryStorage()),
    storage: createMemoryStorage(),
    ...services,
  });
}
