import { createTimeFormat, type TimeFormat, UTC_FORMAT } from "@/lib/format/times";
import { oncePerApp } from "@/lib/once-per-app";
import type { Services } from "@/services/services";

import { useServices } from "./use-services";
import { useSetting } from "./use-setting";

const formatsByOffset = oncePerApp(() => new Map<number, TimeFormat>());

// A formatter keeps the zone that it was made in, and phones travel.
function getLocalFormat(services: Services): TimeFormat {
  const formats = formatsByOffset(services);
  const offset = new Date(services.clock.nowMs()).getTimezoneOffset();
  const format = formats.get(offset) ?? createTimeFormat("local");
  formats.set(offset, format);
  return format;
}

/** Writes times in the phone's zone, or in UTC if the user has chosen that. */
export function useTimeFormat(): TimeFormat {
  const services = useServices();
  return useSetting("utcTimes") ? UTC_FORMAT : getLocalFormat(services);
}
