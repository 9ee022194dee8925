import type { Localization, TimeSettings } from "@/services/localization";

export interface StandInLocalization extends Localization {
  timeSettings: TimeSettings;
}

/** It starts with the zone and the clock of the browser, or of Node. */
export function createStandInLocalization(): StandInLocalization {
  const { timeZone, hour12 } = new Intl.DateTimeFormat(undefined, {
    hour: "numeric",
  }).resolvedOptions();
  const localization: StandInLocalization = {
    timeSettings: { timeZone, uses24HourClock: !hour12 },
    readTimeSettings: () => ({ ...localization.timeSettings }),
  };
  return localization;
}
