import { utc } from "@date-fns/utc";
import { format } from "date-fns";

/** The server knows no player's time zone. The event's own screen shows local time. */
export function formatMoment(time: Date): string {
  return format(time, "d MMMM 'at' HH:mm 'UTC'", { in: utc });
}

export function formatDay(time: Date): string {
  return format(time, "d MMMM", { in: utc });
}
