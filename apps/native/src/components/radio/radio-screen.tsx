import IconSatelliteOff from "@tabler/icons-react-native/IconSatelliteOff";
import { router, Stack } from "expo-router";
import type { ReactNode } from "react";

import { CatalogMissing } from "@/components/catalog/sync-status";
import { PlaceNeeded } from "@/components/places/device-location";
import { EmptyState } from "@/components/ui/empty-state";
import { FormScreen } from "@/components/ui/screen";
import { useCatalog } from "@/hooks/use-catalog";
import { useObjectPass } from "@/hooks/use-passes";
import { usePlace } from "@/hooks/use-places";
import { toLabel } from "@/lib/catalog/catalog";
import type { PassKey } from "@/lib/passes/identity";

import { PassRadio } from "./pass-radio";

export function RadioScreen({ passKey }: { passKey: PassKey }): ReactNode {
  const catalog = useCatalog();
  const place = usePlace();
  const pass = useObjectPass(passKey);

  if (!catalog) return <CatalogMissing />;
  if (!place) return <PlaceNeeded />;
  if (!pass) {
    return (
      <EmptyState
        icon={IconSatelliteOff}
        title="No pass at that time"
        message="The orbit or your location has changed, and the object no longer rises then."
        action={{
          label: "See its passes",
          onPress: () => router.replace(`/object/${passKey.noradId}`),
        }}
      />
    );
  }
  return (
    <FormScreen>
      {/* On iOS, a swipe back from anywhere on the screen would take the drags that tune the radio. */}
      <Stack.Screen options={{ title: toLabel(pass), fullScreenGestureEnabled: false }} />
      <PassRadio pass={pass} />
    </FormScreen>
  );
}
