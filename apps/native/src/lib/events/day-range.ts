import { UTC_FORMAT } from "@/lib/time-format";

/** UTC days as `YYYY-MM-DD`, both included. */
export interface DayRange {
  from: string;
  to: string;
}

/** One tap chooses a day, a second stretches it to a range, and a third starts again. */
export function pickDay(range: DayRange | null, day: string): DayRange {
  if (!range || range.from !== range.to) return { from: day, to: day };
  return day < range.from ? { ...range, from: day } : { ...range, to: day };
}

export function formatDay(day: string): string {
  return UTC_FORMAT.date(Date.parse(day));
}

export function formatDayRange(range: DayRange | null): string {
  if (!range) return "Any date";
  const { from, to } = range;
  return from === to ? formatDay(from) : `${formatDay(from)} to ${formatDay(to)}`;
}
