import { Picker } from "@react-native-picker/picker";
import { type ReactNode, useState } from "react";
import { Modal, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useColour } from "@/hooks/use-colours";
import { twMerge } from "@/lib/classes";
import { FONTS } from "@/lib/fonts";

import { Button } from "./button";
import { Field, FIELD_BOX, PickerFace, type PickerFieldProps } from "./field";
import { Pressable } from "./pressable";
import { Text } from "./text";

interface WheelProps {
  title: string;
  labels: string[];
  initialIndex: number;
  onDone(index: number): void;
  onCancel(): void;
}

// A wheel reports every row that it rests on, so nothing is chosen until "Done".
function Wheel({ title, labels, initialIndex, onDone, onCancel }: WheelProps): ReactNode {
  const [index, setIndex] = useState(initialIndex);
  const { bottom } = useSafeAreaInsets();
  const color = useColour("ink");
  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <Pressable
        role="button"
        aria-label="Cancel"
        onPress={onCancel}
        className="bg-ground/70 flex-1"
      />
      <View className="border-line bg-raised border-t" style={{ paddingBottom: bottom }}>
        <View className="flex-row items-center pt-1 pr-1 pl-4">
          <Text variant="section" role="heading" className="flex-1">
            {title}
          </Text>
          <Button label="Done" variant="plain" onPress={() => onDone(index)} />
        </View>
        <Picker
          selectedValue={index}
          onValueChange={(_, row) => setIndex(row)}
          itemStyle={{ color, fontFamily: FONTS.sans }}
        >
          {labels.map((label, row) => (
            <Picker.Item key={row} label={label} value={row} />
          ))}
        </Picker>
      </View>
    </Modal>
  );
}

/** The iOS picker is a tall wheel, so it comes up from the foot of the screen when asked for. */
export function PickerField<Value>({
  options,
  value,
  onChange,
  ...field
}: PickerFieldProps<Value>): ReactNode {
  const [open, setOpen] = useState(false);
  const chosen = options.findIndex((option) => option.value === value);
  const text = options[chosen]?.label;

  function finish(index: number): void {
    setOpen(false);
    if (index !== chosen) onChange(options[index]!.value);
  }

  return (
    <Field {...field}>
      <Pressable
        role="button"
        aria-label={field.label}
        aria-valuetext={text}
        onPress={() => setOpen(true)}
        className={twMerge(FIELD_BOX, "active:opacity-70")}
      >
        <PickerFace text={text} />
      </Pressable>
      {open && (
        <Wheel
          title={field.label}
          labels={options.map(({ label }) => label)}
          initialIndex={Math.max(chosen, 0)}
          onDone={finish}
          onCancel={() => setOpen(false)}
        />
      )}
    </Field>
  );
}
