import IconAdjustmentsHorizontal from "@tabler/icons-react-native/IconAdjustmentsHorizontal";
import { router, Stack } from "expo-router";
import { type ReactNode, useState } from "react";

import { CatalogMissing } from "@/components/catalog/catalog-missing";
import { IconButton } from "@/components/ui/icon-button";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { useCatalog } from "@/hooks/use-catalog";
import { usePlace } from "@/hooks/use-place";
import type { TonightKind } from "@/lib/passes/tonight";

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
  const [kind, setKind] = useState<TonightKind>("visible");

  if (!catalog) return <CatalogMissing />;
  if (!place) return <PlaceNeeded />;
  return (
    <>
      <SegmentedControl options={KINDS} value={kind} onChange={setKind} className="mx-4 my-2" />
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
