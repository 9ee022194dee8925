import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { useScrollProps } from "@/hooks/use-insets";
import { twMerge } from "@/lib/classes";

/** Enough to show a field's error and the button after it. */
const KEYBOARD_OFFSET = 128;

interface ScrollScreenProps {
  onRefresh?(): Promise<unknown>;
  className?: string;
  children: ReactNode;
}

/** A screen of sections. Make it the outermost view, or iOS will not fold a large title. */
export function ScrollScreen({ onRefresh, className, children }: ScrollScreenProps): ReactNode {
  const scrollProps = useScrollProps(onRefresh);
  return (
    <ScrollView {...scrollProps}>
      <View className={twMerge("gap-6 px-4 pt-4", className)}>{children}</View>
    </ScrollView>
  );
}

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
      bottomOffset={KEYBOARD_OFFSET}
    >
      <View className={twMerge("gap-6 px-4 pt-4", className)}>{children}</View>
    </KeyboardAwareScrollView>
  );
}
