import { capitalize } from "es-toolkit";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Badge } from "@/components/ui/badge";
import { Text } from "@/components/ui/text";
import { formatLink, formatMode } from "@/lib/radio/format";
import type { Transmitter } from "@skyglint/api/radio";

function Line({ label, value }: { label: string; value: string | null }): ReactNode {
  if (value === null) return null;
  return (
    <View className="flex-row items-baseline gap-2">
      <Text variant="caption" className="min-w-9">
        {label}
      </Text>
      <Text variant="mono" className="flex-1">
        {value}
      </Text>
    </View>
  );
}

export function TransmitterRow({ transmitter }: { transmitter: Transmitter }): ReactNode {
  const { description, status } = transmitter;
  return (
    <View accessible role="listitem" className="gap-1 px-4 py-3">
      <View className="flex-row items-start gap-3">
        <Text variant="row" className="flex-1 font-medium">
          {description}
        </Text>
        <Badge
          label={capitalize(status)}
          tone={status === "active" ? "good" : "muted"}
          className="mt-0.5"
        />
      </View>
      <Line label="Down" value={formatLink(transmitter, "downlink")} />
      <Line label="Up" value={formatLink(transmitter, "uplink")} />
      <Line label="Mode" value={formatMode(transmitter)} />
    </View>
  );
}
