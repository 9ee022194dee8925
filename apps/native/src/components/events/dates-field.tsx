import { type ReactNode, useState } from "react";
import { Keyboard, View } from "react-native";

import { Field, FIELD_BOX } from "@/components/ui/field";
import { PickerFace } from "@/components/ui/picker-face";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { TextButton } from "@/components/ui/text-button";
import { twMerge } from "@/lib/classes";
import { type DayRange, formatDayRange } from "@/lib/events/day-range";

import { RangeCalendar } from "./range-calendar";

const LABEL = "Dates, in UTC";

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
