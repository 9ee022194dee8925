import { range } from "es-toolkit";

const MONTH = new Intl.DateTimeFormat(undefined, { month: "short", timeZone: "UTC" });
const WEEKDAY = new Intl.DateTimeFormat(undefined, { weekday: "narrow", timeZone: "UTC" });
/** Any year that began on a Monday would do. */
const YEAR = 2024;

/** "Jan" to "Dec". */
export const MONTH_NAMES = range(12).map((month) => MONTH.format(Date.UTC(YEAR, month)));

/** From Monday to Sunday. */
export const WEEKDAY_INITIALS = range(1, 8).map((day) => WEEKDAY.format(Date.UTC(YEAR, 0, day)));
