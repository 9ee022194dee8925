import { Stack } from "expo-router";
import { type ReactNode, useRef } from "react";
import { Platform, type TextInput, View } from "react-native";

import { Button } from "@/components/ui/button";
import { TextField } from "@/components/ui/field";
import { FormScreen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useForm } from "@/hooks/use-form";
import { useChoosePlace } from "@/hooks/use-places";
import { formatCoordinates } from "@/lib/format";
import {
  type CoordinateTexts,
  splitPair,
  spreadPair,
  TypedCoordinates,
} from "@/lib/places/typed-coordinates";

const ANGLE_FIELD = {
  // The number pads lack the letters N, S, E and W, and on iOS a minus sign too.
  keyboardType: Platform.OS === "ios" ? "numbers-and-punctuation" : "default",
  autoCapitalize: "characters",
  autoComplete: "off",
  autoCorrect: false,
  // A map's link must fit whole.
  maxLength: 2000,
  submitBehavior: "submit",
  inputClassName: "font-mono",
} as const;

export function CoordinatesScreen(): ReactNode {
  const choosePlace = useChoosePlace();
  const longitudeField = useRef<TextInput>(null);
  const form = useForm({
    initial: { latDeg: "", lonDeg: "" },
    schema: TypedCoordinates,
    onSuccess: (point) =>
      choosePlace({ observer: { ...point, heightM: 0 }, label: formatCoordinates(point) }),
  });

  function change(field: keyof CoordinateTexts, text: string): void {
    // A pair that is still being typed must not be split, so only a paste is.
    const isKeystroke = Math.abs(text.length - form.texts[field].length) === 1;
    const pair = isKeystroke ? null : splitPair(text);
    form.change(pair ?? { [field]: text });
  }

  function save(): void {
    const texts = spreadPair(form.texts);
    form.change(texts);
    form.submit(texts);
  }

  return (
    <FormScreen>
      <Stack.Screen options={{ title: "Coordinates" }} />
      <Text variant="muted">Type them, or paste a pair or a map’s link into either field.</Text>
      <View className="gap-4">
        <TextField
          {...ANGLE_FIELD}
          autoFocus
          label="Latitude"
          hint="South is negative: 52.37, −34.6 or 34°36′ S."
          returnKeyType="next"
          {...form.field("latDeg")}
          onChangeText={(text) => change("latDeg", text)}
          onSubmitEditing={() => longitudeField.current?.focus()}
        />
        <TextField
          {...ANGLE_FIELD}
          ref={longitudeField}
          label="Longitude"
          hint="West is negative: 4.9, −58.4 or 58°24′ W."
          returnKeyType="done"
          {...form.field("lonDeg")}
          onChangeText={(text) => change("lonDeg", text)}
          onSubmitEditing={save}
        />
        <Button label="Use these coordinates" onPress={save} />
      </View>
    </FormScreen>
  );
}
