import { Picker } from "@react-native-picker/picker";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useColours } from "@/hooks/use-colours";

import { Field, FIELD_BOX, PickerFace, type PickerFieldProps } from "./field";

/** TalkBack skips a view whose opacity is 0. */
const MIN_OPACITY = 0.01;

/** Android's picker opens its own list. It is transparent, over a box styled like our other fields. */
export function PickerField<Value>({
  options,
  value,
  onChange,
  ...field
}: PickerFieldProps<Value>): ReactNode {
  const { ink, glint, raised } = useColours();
  const chosen = options.findIndex((option) => option.value === value);
  return (
    <Field {...field}>
      <View className={FIELD_BOX}>
        <PickerFace text={options[chosen]?.label} />
        <Picker
          accessibilityLabel={field.label}
          mode="dropdown"
          selectedValue={chosen}
          onValueChange={(_, index) => onChange(options[index]!.value)}
          style={[StyleSheet.absoluteFill, { opacity: MIN_OPACITY, backgroundColor: raised }]}
        >
          {options.map(({ label }, index) => (
            <Picker.Item
              key={index}
              label={label}
              value={index}
              color={index === chosen ? glint : ink}
              style={{ backgroundColor: raised }}
            />
          ))}
        </Picker>
      </View>
    </Field>
  );
}
