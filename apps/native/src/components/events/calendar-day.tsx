import { createContext, type ReactNode, use } from "react";
import { View } from "react-native";
import type { DateData } from "react-native-calendars";

import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { twMerge } from "@/lib/classes";
import { type DayRange, formatDay } from "@/lib/events/day-range";

/** The library would want a mark for each day of a range, and ours can span decades. */
export const ChosenRange = createContext<DayRange | null>(null);

interface CalendarDayProps {
  date?: DateData;
  onPress?(date: DateData): void;
}

export function CalendarDay({ date, onPress }: CalendarDayProps): ReactNode {
  const range = use(ChosenRange);
  if (!date) return null;
  const day = date.dateString;
  const isChosen = range !== null && range.from <= day && day <= range.to;
  const isEnd = day === range?.from || day === range?.to;
  return (
    <Pressable
      // One day can be both ends of the range.
      repeatable
      role="button"
      aria-label={formatDay(day)}
      aria-selected={isChosen}
      onPress={() => onPress?.(date)}
      className={twMerge(
        "w-full active:opacity-60",
        isChosen && "bg-glint/15",
        day === range?.from && "rounded-l-full",
        day === range?.to && "rounded-r-full",
      )}
    >
      <View
        className={twMerge("h-11 items-center justify-center rounded-full", isEnd && "bg-glint")}
      >
        <Text variant="row" className={twMerge(isEnd && "text-on-glint font-medium")}>
          {date.day}
        </Text>
      </View>
    </Pressable>
  );
}
