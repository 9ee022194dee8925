import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { z } from "zod";

import { Button } from "@/components/ui/button";
import { TextField } from "@/components/ui/field";
import { FormScreen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useForm } from "@/hooks/use-form";
import { useChoosePlace } from "@/hooks/use-places";
import { formatCoordinates } from "@/lib/format";
import { placeOfLocator } from "@/lib/places/search";
import { TypedLocator } from "@/lib/places/typed-locator";
import { centreOfLocator } from "@skyglint/astro/geometry/locator";

export function LocatorScreen(): ReactNode {
  const choosePlace = useChoosePlace();
  const form = useForm({
    initial: { locator: "" },
    schema: z.object({ locator: TypedLocator }),
    onSuccess: ({ locator }) => choosePlace(placeOfLocator(locator)),
  });
  const parsed = TypedLocator.safeParse(form.texts.locator);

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
          {...form.field("locator")}
          onSubmitEditing={() => form.submit()}
        />
        <Button label="Use this locator" onPress={() => form.submit()} />
      </View>
    </FormScreen>
  );
}
