import IconMoonStars from "@tabler/icons-react-native/IconMoonStars";
import IconStar from "@tabler/icons-react-native/IconStar";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { EmptyState } from "@/components/ui/empty-state";
import { useAppStore } from "@/hooks/use-app-store";
import { useFavourites } from "@/hooks/use-favourites";
import { useServices } from "@/hooks/use-services";
import { tonightViewStore } from "@/lib/passes/tonight";

export function TonightEmpty(): ReactNode {
  const view = tonightViewStore(useServices());
  const { kind, brightOnly } = useAppStore(tonightViewStore, (state) => state);
  const hasFavourites = useFavourites().length > 0;

  if (kind === "favourites" && !hasFavourites) {
    return (
      <EmptyState
        icon={IconStar}
        title="No favourites yet"
        message="Star the satellites that you follow, and their passes gather here."
        action={{ label: "Find a satellite", onPress: () => router.push("/search") }}
      />
    );
  }
  if (kind === "visible" && brightOnly) {
    return (
      <EmptyState
        icon={IconMoonStars}
        title="No bright passes tonight"
        message="There may be fainter ones, for a darker sky."
        action={{ label: "Show all", onPress: () => view.setState({ brightOnly: false }) }}
      />
    );
  }
  return (
    <EmptyState
      icon={IconMoonStars}
      title={kind === "visible" ? "Nothing to see tonight" : "No passes in the next day"}
      message="There may be some that stay close to the horizon."
      action={{ label: "Include lower passes", onPress: () => router.push("/pass-settings") }}
    />
  );
}
