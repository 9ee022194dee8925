import type { ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { useScrollProps } from "@/hooks/use-insets";
import { twMerge } from "@/lib/classes";

/** Enough to show a field's error and the button after it. */
const ROOM_ABOVE_KEYBOARD = 128;

/** A scrolling screen that keeps the field in use clear of the keyboard. */
export function FormScreen({
  className,
  children,
}: {
  className?: string;
  children: ReactNode;
}): ReactNode {
  const scrollProps = useScrollProps();
  return (
    <KeyboardAwareScrollView
      {...scrollProps}
      keyboardDismissMode="interactive"
      bottomOffset={ROOM_ABOVE_KEYBOARD}
    >
      <View className={twMerge("gap-6 px-4 pt-4", className)}>{children}</View>
    </KeyboardAwareScrollView>
  );
}
