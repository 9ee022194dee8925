import type { ReactNode } from "react";
import { View } from "react-native";

import { twMerge } from "@/lib/classes";

import { Card } from "./card";
import { Text } from "./text";

interface FactProps {
  label: string;
  value: string;
  /** For designators, frequencies, coordinates and whatever ticks. */
  mono?: boolean;
  className?: string;
}

/** A card of `Fact`s, two to a line. */
export function FactGrid({ children }: { children: ReactNode }): ReactNode {
  return <Card className="flex-row flex-wrap gap-y-4 pr-1">{children}</Card>;
}

export function Fact({ label, value, mono, className }: FactProps): ReactNode {
  return (
    <View
      accessible
      aria-label={`${label}: ${value}`}
      className={twMerge("w-1/2 justify-between gap-0.5 pr-3", className)}
    >
      <Text variant="caption">{label}</Text>
      <Text variant="row" className={mono ? "font-mono" : "font-medium"}>
        {value}
      </Text>
    </View>
  );
}

/** A big number over its name. */
export function Figure({ label, value, mono, className }: FactProps): ReactNode {
  return (
    <View accessible aria-label={`${label}: ${value}`} className={className}>
      <Text
        variant="figure"
        numberOfLines={1}
        adjustsFontSizeToFit
        className={mono ? "font-mono" : undefined}
      >
        {value}
      </Text>
      <Text variant="caption">{label}</Text>
    </View>
  );
}
