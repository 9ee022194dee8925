import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { TextButton } from "@/components/ui/button";
import { SkeletonRows } from "@/components/ui/loading";
import { Text } from "@/components/ui/text";
import { useCatalog } from "@/hooks/use-catalog";
import { usePlace } from "@/hooks/use-places";

/** What an event means for the user's own sky. */
export function EventSummary({
  headline,
  detail,
}: Record<"headline" | "detail", string>): ReactNode {
  return (
    <View accessible className="gap-0.5 p-4">
      <Text variant="row" className="font-medium">
        {headline}
      </Text>
      <Text variant="muted">{detail}</Text>
    </View>
  );
}

/** Says what a summary still needs: a place, the catalog, or a moment to work it out. */
export function PendingSummary(): ReactNode {
  const place = usePlace();
  const catalog = useCatalog();
  if (place && catalog) return <SkeletonRows count={1} />;
  return (
    <View className="flex-row items-center gap-2 pr-2 pl-4">
      <Text variant="muted" className="flex-1 py-4">
        {place
          ? "The answer comes once the orbits have downloaded."
          : "That depends on where you are."}
      </Text>
      {!place && <TextButton label="Set location" onPress={() => router.push("/location")} />}
    </View>
  );
}
