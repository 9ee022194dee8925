import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { useScrollProps } from "@/hooks/use-insets";
import { twMerge } from "@/lib/classes";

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
