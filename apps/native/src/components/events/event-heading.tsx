import { capitalize, lowerCase } from "es-toolkit";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Badge, type Tone } from "@/components/ui/badge";
import { Text } from "@/components/ui/text";

export interface StatusLook {
  label: string;
  tone: Tone;
}

/** A status that only a newer server has is shown by its own name. */
export function findStatusLook(looks: Record<string, StatusLook>, status: string): StatusLook {
  return looks[status] ?? { label: capitalize(lowerCase(status)), tone: "muted" };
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
