import IconAdjustmentsHorizontal from "@tabler/icons-react-native/IconAdjustmentsHorizontal";
import { router, Stack } from "expo-router";
import type { ReactNode } from "react";

import { CatalogMissing } from "@/components/catalog/catalog-missing";
import { StalePlaceBanner } from "@/components/places/stale-place-banner";
import { IconButton } from "@/components/ui/icon-button";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { useAppStore } from "@/hooks/use-app-store";
import { useCatalog } from "@/hooks/use-catalog";
import { usePlace } from "@/hooks/use-place";
import { useServices } from "@/hooks/use-services";
import { tonightViewStore } from "@/lib/passes/tonight";

import { PlaceNeeded } from "./place-needed";
import { TonightList } from "./tonight-list";

const KINDS = [
  { label: "Visible passes", value: "visible" },
  { label: "Favourites", value: "favourites" },
] as const;

function renderSettingsButton(): ReactNode {
  return (
    <IconButton
      icon={IconAdjustmentsHorizontal}
      label="Pass settings"
      onPress={() => router.push("/pass-settings")}
    />
  );
}

function TonightBody(): ReactNode {
  const catalog = useCatalog();
  const place = usePlace();
  const view = tonightViewStore(useServices());
  const kind = useAppStore(tonightViewStore, (state) => state.kind);

  if (!catalog) return <CatalogMissing />;
  if (!place) return <PlaceNeeded />;
  return (
    <>
      <SegmentedControl
        options={KINDS}
        value={kind}
        onChange={(chosen) => view.setState({ kind: chosen })}
        className="mx-4 my-2"
      />
      <StalePlaceBanner className="mx-4 mb-2" />
      <TonightList key={kind} catalog={catalog} observer={place.observer} kind={kind} />
    </>
  );
}

export function TonightScreen(): ReactNode {
  return (
    <>
      <Stack.Screen options={{ title: "Tonight", headerRight: renderSettingsButton }} />
      <TonightBody />
    </>
  );
}
