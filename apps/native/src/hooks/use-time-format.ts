import { useEffect } from "react";

import { localTimeStore, refreshLocalTime, type TimeFormat, UTC_FORMAT } from "@/lib/time-format";
import { MINUTE_MS } from "@skyglint/astro/time";

import { useAppStore } from "./use-app-store";
import { useOnForeground } from "./use-on-foreground";
import { useServices } from "./use-services";
import { useSetting } from "./use-setting";

/** Writes times as the phone does, or in UTC if the user has chosen that. */
export function useTimeFormat(): TimeFormat {
  const localFormat = useAppStore(localTimeStore, ({ format }) => format);
  return useSetting("utcTimes") ? UTC_FORMAT : localFormat;
}

/** The zone can also change with the app open, as the phone finds a network after a flight. */
export function useLocalTimeRefresh(): void {
  const services = useServices();
  useOnForeground(() => refreshLocalTime(services));
  useEffect(() => services.clock.every(MINUTE_MS, () => refreshLocalTime(services)), [services]);
}
