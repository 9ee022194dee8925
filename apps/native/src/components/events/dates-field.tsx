import IconChevronLeft from "@tabler/icons-react-native/IconChevronLeft";
import IconChevronRight from "@tabler/icons-react-native/IconChevronRight";
import { rangeRight } from "es-toolkit";
import { createContext, type ReactNode, use, useState } from "react";
import { Keyboard, View } from "react-native";
import { Calendar, type DateData } from "react-native-calendars";

import { IconButton, TextButton } from "@/components/ui/button";
import { Field, FIELD_BOX, PickerFace } from "@/components/ui/field";
import { PickerField } from "@/components/ui/picker-field";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { useApp } from "@/hooks/use-app";
import { twMerge } from "@/lib/classes";
import { type DayRange, formatDay, formatDayRange, pickDay } from "@/lib/events/day-range";
import { haptics } from "@/lib/haptics";

const MONTH = new Intl.DateTimeFormat(undefined, { month: "short", timeZone: "UTC" });
const WEEKDAY = new Intl.DateTimeFormat(undefined, { weekday: "narrow", timeZone: "UTC" });
/** Any year that began on a Monday would do. */
const YEAR = 2024;

/** "Jan" to "Dec". */
const MONTH_NAMES = Array.from({ length: 12 }, (_, month) => MONTH.format(Date.UTC(YEAR, month)));

/** From Monday to Sunday. */
const WEEKDAY_INITIALS = [1, 2, 3, 4, 5, 6, 7].map((day) => WEEKDAY.format(Date.UTC(YEAR, 0, day)));

/** The calendar's `markedDates` needs an entry for each day, and a range can span decades. */
const ChosenRange = createContext<DayRange | null>(null);

const SPUTNIK_YEAR = 1957;
const YEARS_AHEAD = 10;
const MONDAY = 1;
const MONTHS = MONTH_NAMES.map((label, value) => ({ label, value }));

// The library reads its theme only once, so all that has a colour is drawn by components of ours.
const THEME = { calendarBackground: "transparent", weekVerticalMargin: 1 };

const LABEL = "Dates, in UTC";

interface CalendarDayProps {
  date?: DateData;
  onPress?(date: DateData): void;
}

function CalendarDay({ date, onPress }: CalendarDayProps): ReactNode {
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

function RangeCalendar({ range, onChange }: RangeCalendarProps): ReactNode {
  const { clock } = useApp();
  const [now] = useState(() => new Date(clock.nowMs()));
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

interface DatesFieldProps {
  range: DayRange | null;
  onChange(range: DayRange | null): void;
}

export function DatesField({ range, onChange }: DatesFieldProps): ReactNode {
  const [open, setOpen] = useState(false);
  const text = formatDayRange(range);
  return (
    <Field label={LABEL}>
      <Pressable
        role="button"
        aria-label={LABEL}
        aria-valuetext={text}
        aria-expanded={open}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(!open);
        }}
        className={twMerge(FIELD_BOX, "active:opacity-70", open && "border-glint")}
      >
        <PickerFace text={text} />
      </Pressable>
      {open && (
        // It runs into the gutters, or a small phone's days would be under 44 points wide.
        <View className="border-edge bg-surface -mx-4 mt-1.5 border-y pt-3">
          <RangeCalendar range={range} onChange={onChange} />
          <View className="flex-row items-center py-1 pr-2 pl-4">
            <Text variant="caption" className="flex-1">
              Tap one day, or two for a range.
            </Text>
            {range && <TextButton label="Any date" onPress={() => onChange(null)} />}
            <TextButton label="Done" onPress={() => setOpen(false)} />
          </View>
        </View>
      )}
    </Field>
  );
}
