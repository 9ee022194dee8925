import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/text";
import { useAnnouncement } from "@/hooks/use-announcement";

export function StepHeading({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  useAnnouncement(title);
  return (
    <View className="gap-2">
      <Text variant="figure" role="heading">
        {title}
      </Text>
      <Text variant="muted">{children}</Text>
    </View>
  );
}
