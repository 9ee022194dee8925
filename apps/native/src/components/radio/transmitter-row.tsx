import { capitalize } from "es-toolkit";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Badge } from "@/components/ui/badge";
import { Text } from "@/components/ui/text";
import { formatLink, formatMode } from "@/lib/format/radio";
import type { Transmitter } from "@skyglint/api/transmitters";

function LinkLine({ label, frequency }: { label: string; frequency: string | null }): ReactNode {
  if (frequency === null) return null;
  return (
    <View className="flex-row flex-wrap items-baseline gap-x-2">
      <Text variant="caption" className="min-w-9">
        {label}
      </Text>
      <Text variant="mono">{frequency}</Text>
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
      <LinkLine label="Down" frequency={formatLink(transmitter, "downlink")} />
      <LinkLine label="Up" frequency={formatLink(transmitter, "uplink")} />
      <Text variant="muted">{formatMode(transmitter)}</Text>
    </View>
  );
}
