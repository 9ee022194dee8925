import type { ReactNode } from "react";
import { View } from "react-native";

import { Badge, type Tone } from "@/components/ui/badge";
import { Text } from "@/components/ui/text";

export interface StatusLook {
  label: string;
  tone: Tone;
}

interface EventHeadingProps {
  status: StatusLook;
  title: string;
  summary: string;
}

export function EventHeading({ status, title, summary }: EventHeadingProps): ReactNode {
  return (
    <View className="items-start gap-2">
      <Badge {...status} />
      <Text variant="title" role="heading">
        {title}
      </Text>
      <Text variant="row" className="text-muted">
        {summary}
      </Text>
    </View>
  );
}
