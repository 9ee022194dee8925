import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CatalogMissing } from "@/components/catalog/sync-status";
import { PlaceNeeded } from "@/components/places/device-location";
import { useCatalog } from "@/hooks/use-catalog";
import { useBottomInset } from "@/hooks/use-insets";
import { usePlace } from "@/hooks/use-places";

import { SkyView } from "./sky-view";

export function SkyScreen(): ReactNode {
  const catalog = useCatalog();
  const place = usePlace();
  const paddingTop = useSafeAreaInsets().top;
  const paddingBottom = useBottomInset();
  if (catalog && place) return <SkyView catalog={catalog} observer={place.observer} />;

  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1, paddingTop, paddingBottom }}>
      {place ? <CatalogMissing /> : <PlaceNeeded />}
    </ScrollView>
  );
}
