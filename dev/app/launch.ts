import type { Clock } from "@/services/clock";

// What `npm run dev` tells this entry.
export const API_PORT = process.env.EXPO_PUBLIC_API_PORT ?? "3000";
export const CLOCK_OFFSET_MS = Number(process.env.EXPO_PUBLIC_CLOCK_OFFSET_MS ?? 0);
export const DATA_SOURCE = process.env.EXPO_PUBLIC_DATA_SOURCE ?? "sample";

export function shiftClock(clock: Clock, offsetMs: number): Clock {
  return { ...clock, nowMs: () => clock.nowMs() + offsetMs };
}
