import IconChevronLeft from "@tabler/icons-react-native/IconChevronLeft";
import IconChevronRight from "@tabler/icons-react-native/IconChevronRight";
import { rangeRight } from "es-toolkit";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Calendar } from "react-native-calendars";

import { IconButton } from "@/components/ui/icon-button";
import { PickerField } from "@/components/ui/picker-field";
import { Text } from "@/components/ui/text";
import { useApp } from "@/hooks/use-app";
import { MONTH_NAMES, WEEKDAY_INITIALS } from "@/lib/events/calendar-names";
import { type DayRange, pickDay } from "@/lib/events/day-range";
import { haptics } from "@/lib/haptics";

import { CalendarDay, ChosenRange } from "./calendar-day";

const SPUTNIK_YEAR = 1957;
const YEARS_AHEAD = 10;
const MONDAY = 1;
const MONTHS = MONTH_NAMES.map((label, value) => ({ label, value }));

// The library reads its theme only once, so all that has a colour is drawn by components of ours.
const THEME = { calendarBackground: "transparent", weekVerticalMargin: 1 };

function Weekdays(): ReactNode {
  return (
    <View aria-hidden className="flex-row py-2">
      {WEEKDAY_INITIALS.map((initial, index) => (
        <Text key={index} variant="caption" className="flex-1 text-center font-medium">
          {initial}
        </Text>
      ))}
    </View>
  );
}

interface MonthPickerProps {
  shown: Date;
  lastYear: number;
  onChange(shown: Date): void;
}

function MonthPicker({ shown, lastYear, onChange }: MonthPickerProps): ReactNode {
  const year = shown.getUTCFullYear();
  const month = shown.getUTCMonth();
  const years = rangeRight(SPUTNIK_YEAR, lastYear + 1).map((value) => ({
    label: String(value),
    value,
  }));
  const show = (toYear: number, toMonth: number): void =>
    onChange(new Date(Date.UTC(toYear, toMonth)));
  return (
    <View className="flex-row items-end px-1">
      <IconButton
        repeatable
        icon={IconChevronLeft}
        label="Previous month"
        disabled={year === SPUTNIK_YEAR && month === 0}
        onPress={() => show(year, month - 1)}
        className="mb-0.5"
      />
      <PickerField
        label="Month"
        options={MONTHS}
        value={month}
        onChange={(chosen) => show(year, chosen)}
        className="mr-2 flex-1"
      />
      <PickerField
        label="Year"
        options={years}
        value={year}
        onChange={(chosen) => show(chosen, month)}
        className="flex-1"
      />
      <IconButton
        repeatable
        icon={IconChevronRight}
        label="Next month"
        disabled={year === lastYear && month === 11}
        onPress={() => show(year, month + 1)}
        className="mb-0.5"
      />
    </View>
  );
}

interface RangeCalendarProps {
  range: DayRange | null;
  onChange(range: DayRange): void;
}

export function RangeCalendar({ range, onChange }: RangeCalendarProps): ReactNode {
  const now = new Date(useApp().clock.nowMs());
  const [shown, setShown] = useState(range ? new Date(range.from) : now);
  return (
    <ChosenRange value={range}>
      <MonthPicker
        shown={shown}
        lastYear={now.getUTCFullYear() + YEARS_AHEAD}
        onChange={setShown}
      />
      <Calendar
        initialDate={shown.toISOString().slice(0, 10)}
        firstDay={MONDAY}
        hideExtraDays
        disableMonthChange
        theme={THEME}
        customHeader={Weekdays}
        dayComponent={CalendarDay}
        onDayPress={({ dateString }) => {
          haptics.tick();
          onChange(pickDay(range, dateString));
        }}
      />
    </ChosenRange>
  );
}
