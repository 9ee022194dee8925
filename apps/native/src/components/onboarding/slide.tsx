import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/text";
import { useBackButton } from "@/hooks/use-navigation";

export function SlideTitle({ children }: { children: string }): ReactNode {
  return (
    <Text variant="title" role="heading" className="px-4 pt-2 text-center">
      {children}
    </Text>
  );
}

export function SlideText({ children }: { children: string }): ReactNode {
  return (
    <Text variant="row" className="text-muted min-h-20 max-w-96 self-center px-5 pt-2 text-center">
      {children}
    </Text>
  );
}

/** Takes whatever height the words leave. */
export function SlidePicture({ children }: { children: ReactNode }): ReactNode {
  return (
    <View aria-hidden className="w-full flex-1 overflow-hidden">
      {children}
    </View>
  );
}

/** Render it only while there is a step to go back to, so that the first one can leave the app. */
export function BackButtonHandler({ onBack }: { onBack(): void }): null {
  useBackButton(onBack);
  return null;
}
