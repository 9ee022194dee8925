import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAnnouncement } from "@/hooks/use-announcement";
import { useBackButton } from "@/hooks/use-back-button";
import { useBottomInset } from "@/hooks/use-bottom-inset";
import { useCatalogObject } from "@/hooks/use-catalog";
import { useColours } from "@/hooks/use-colours";

import { ObjectOverview, type ObjectOverviewProps } from "./object-overview";

function OpenSheet({ object, onClose }: ObjectOverviewProps): ReactNode {
  const { surface, line, muted } = useColours();
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  useAnnouncement(object.name);
  useBackButton(onClose);

  return (
    <BottomSheet
      enablePanDownToClose
      // Otherwise VoiceOver takes the whole sheet for one element, and cannot reach its buttons.
      accessible={false}
      onClose={onClose}
      topInset={top}
      bottomInset={bottomInset}
      backgroundStyle={{ backgroundColor: surface, borderColor: line, borderWidth: 1, margin: -1 }}
      handleStyle={{ paddingBottom: 0 }}
      handleIndicatorStyle={{ backgroundColor: muted }}
    >
      <BottomSheetScrollView>
        <ObjectOverview object={object} onClose={onClose} />
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

interface ObjectSheetProps {
  noradId: number | null;
  onClose(): void;
}

/** Put it last in a view that fills the screen. What lies above it can still be touched. */
export function ObjectSheet({ noradId, onClose }: ObjectSheetProps): ReactNode {
  const object = useCatalogObject(noradId);
  return object && <OpenSheet object={object} onClose={onClose} />;
}
