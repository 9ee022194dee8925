import { Stack } from "expo-router";
import { type ReactNode, useRef, useState } from "react";
import { Platform, type TextInput, View } from "react-native";
import { z } from "zod";

import { Button } from "@/components/ui/button";
import { TextField } from "@/components/ui/field";
import { FormScreen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useChoosePlace } from "@/hooks/use-places";
import { formatCoordinates } from "@/lib/format";
import { haptics } from "@/lib/haptics";
import {
  type CoordinateTexts,
  splitPair,
  spreadPair,
  TypedCoordinates,
} from "@/lib/places/typed-coordinates";

type FieldName = keyof CoordinateTexts;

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
  const [texts, setTexts] = useState<CoordinateTexts>({ latDeg: "", lonDeg: "" });
  const [errors, setErrors] = useState<Partial<Record<FieldName, string[]>>>({});

  function change(field: FieldName, text: string): void {
    // A pair that is still being typed must not be split under the user's fingers.
    const isKeystroke = Math.abs(text.length - texts[field].length) === 1;
    const pair = isKeystroke ? null : splitPair(text);
    setTexts(pair ?? { ...texts, [field]: text });
    setErrors(pair ? {} : { ...errors, [field]: undefined });
  }

  function save(): void {
    const spread = spreadPair(texts);
    const parsed = TypedCoordinates.safeParse(spread);
    if (parsed.success) return choosePlace(parsed.data, formatCoordinates(parsed.data));
    haptics.error();
    setTexts(spread);
    setErrors(z.flattenError(parsed.error).fieldErrors);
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
          value={texts.latDeg}
          error={errors.latDeg?.[0]}
          onChangeText={(text) => change("latDeg", text)}
          onSubmitEditing={() => longitudeField.current?.focus()}
        />
        <TextField
          {...ANGLE_FIELD}
          ref={longitudeField}
          label="Longitude"
          hint="West is negative: 4.9, −58.4 or 58°24′ W."
          returnKeyType="done"
          value={texts.lonDeg}
          error={errors.lonDeg?.[0]}
          onChangeText={(text) => change("lonDeg", text)}
          onSubmitEditing={save}
        />
        <Button label="Use these coordinates" onPress={save} />
      </View>
    </FormScreen>
  );
}
