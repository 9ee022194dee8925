const DAY_FORMAT = new Intl.DateTimeFormat("en-GB", {
  day: "numeric",
  month: "long",
  timeZone: "UTC",
});
const TIME_FORMAT = new Intl.DateTimeFormat("en-GB", { timeStyle: "short", timeZone: "UTC" });

export function formatDay(time: Date): string {
  return DAY_FORMAT.format(time);
}

/** The server knows no player's time zone. The event's own screen shows local time. */
export function formatDateTime(time: Date): string {
  return `${formatDay(time)} at ${TIME_FORMAT.format(time)} UTC`;
}
