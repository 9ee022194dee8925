import IconMoonStars from "@tabler/icons-react-native/IconMoonStars";
import IconStar from "@tabler/icons-react-native/IconStar";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useStore } from "zustand";

import { EmptyState } from "@/components/ui/empty-state";
import { useFavourites } from "@/hooks/use-account";
import { useApp } from "@/hooks/use-app";

export function TonightEmpty(): ReactNode {
  const view = useApp().tonightView;
  const { kind, brightOnly } = useStore(view);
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
