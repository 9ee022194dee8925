import { getCalendars } from "expo-localization";

export interface TimeSettings {
  /** Such as "Europe/Amsterdam". */
  timeZone: string | null;
  uses24HourClock: boolean;
}

export interface Localization {
  /** Android sends no event when the zone or the 24-hour switch changes, so ask again. */
  readTimeSettings(): TimeSettings;
}

export const deviceLocalization: Localization = {
  readTimeSettings() {
    const [{ timeZone, uses24hourClock }] = getCalendars();
    return { timeZone, uses24HourClock: Boolean(uses24hourClock) };
  },
};
