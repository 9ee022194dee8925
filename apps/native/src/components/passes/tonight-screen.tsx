import IconAdjustmentsHorizontal from "@tabler/icons-react-native/IconAdjustmentsHorizontal";
import { router, Stack } from "expo-router";
import type { ReactNode } from "react";
import { useStore } from "zustand";

import { CatalogMissing } from "@/components/catalog/catalog-missing";
import { StalePlaceBanner } from "@/components/places/device-location";
import { IconButton } from "@/components/ui/button";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { useApp } from "@/hooks/use-app";
import { useCatalog } from "@/hooks/use-catalog";
import { usePlace } from "@/hooks/use-places";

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
  const view = useApp().tonightView;
  const kind = useStore(useApp().tonightView, (state) => state.kind);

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
