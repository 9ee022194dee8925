import { createStore } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";

import type { TimeSettings } from "@/services/localization";
import type { Services } from "@/services/services";

import { createTimeFormat, type TimeFormat, UTC_FORMAT } from "./format/times";
import { oncePerApp } from "./once-per-app";
import { settingsStore } from "./settings";

interface LocalTime {
  settings: TimeSettings;
  format: TimeFormat;
}

function toLocalTime(settings: TimeSettings): LocalTime {
  return { settings, format: createTimeFormat(settings) };
}

/** The phone's zone and 24-hour switch, and the format that follows them. */
export const localTimeStore = oncePerApp(({ localization }) =>
  createStore(() => toLocalTime(localization.readTimeSettings())),
);

export function refreshLocalTime(services: Services): void {
  const store = localTimeStore(services);
  const settings = services.localization.readTimeSettings();
  if (!shallow(settings, store.getState().settings)) store.setState(toLocalTime(settings));
}

/** `useTimeFormat`, for text that is written outside a screen. */
export function getTimeFormat(services: Services): TimeFormat {
  const { utcTimes } = settingsStore(services).getState();
  return utcTimes ? UTC_FORMAT : localTimeStore(services).getState().format;
}
