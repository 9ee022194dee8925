import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/text";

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
