import { Stack } from "expo-router";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { TextField } from "@/components/ui/field";
import { FormScreen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useChoosePlace } from "@/hooks/use-places";
import { formatCoordinates } from "@/lib/format";
import { haptics } from "@/lib/haptics";
import { TypedLocator } from "@/lib/places/typed-locator";
import { centreOfLocator } from "@skyglint/astro/geometry/locator";

export function LocatorScreen(): ReactNode {
  const choosePlace = useChoosePlace();
  const [text, setText] = useState("");
  const [error, setError] = useState<string | null>(null);
  const parsed = TypedLocator.safeParse(text);

  function change(typed: string): void {
    setText(typed);
    setError(null);
  }

  function save(): void {
    if (parsed.success) return choosePlace(centreOfLocator(parsed.data), parsed.data);
    haptics.error();
    setError(parsed.error.issues[0]!.message);
  }

  return (
    <FormScreen>
      <Stack.Screen options={{ title: "Locator" }} />
      <Text variant="muted">
        A Maidenhead locator names a square on the map. Six characters place you within about 5 km;
        four can be over 100 km off.
      </Text>
      <View className="gap-4">
        <TextField
          autoFocus
          label="Maidenhead locator"
          hint={
            parsed.success
              ? `Its centre is ${formatCoordinates(centreOfLocator(parsed.data))}.`
              : "Two letters, two digits and two letters, as in IO91wm."
          }
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          maxLength={20}
          returnKeyType="done"
          submitBehavior="submit"
          inputClassName="font-mono"
          value={text}
          error={error}
          onChangeText={change}
          onSubmitEditing={save}
        />
        <Button label="Use this locator" onPress={save} />
      </View>
    </FormScreen>
  );
}
