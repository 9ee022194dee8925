import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
  useBottomSheet,
} from "@gorhom/bottom-sheet";
import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAnnouncement } from "@/hooks/use-announcement";
import { useColours } from "@/hooks/use-colours";
import { useBottomInset } from "@/hooks/use-insets";
import { useBackButton } from "@/hooks/use-navigation";

import { Pressable } from "./pressable";

interface SheetProps {
  /** What a screen reader says as it opens. */
  name: string;
  /** Dims what lies behind, where a tap then closes the sheet. */
  dimmed?: boolean;
  onClose(): void;
  children: ReactNode;
}

/** The library's own backdrop would close at the second half of the double tap that opened it. */
function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  const { close } = useBottomSheet();
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      pressBehavior="none"
      appearsOnIndex={0}
      disappearsOnIndex={-1}
    >
      <Pressable role="button" aria-label="Close" onPress={() => close()} className="flex-1" />
    </BottomSheetBackdrop>
  );
}

/** Open for as long as it is mounted. Put it last in a view that fills the screen. */
export function Sheet({ name, dimmed, onClose, children }: SheetProps): ReactNode {
  const { surface, line, muted } = useColours();
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  useAnnouncement(name);
  useBackButton(onClose);

  return (
    <BottomSheet
      enablePanDownToClose
      // Otherwise VoiceOver takes the whole sheet for one element, and cannot reach its buttons.
      accessible={false}
      onClose={onClose}
      topInset={top}
      bottomInset={bottomInset}
      backdropComponent={dimmed ? Backdrop : undefined}
      backgroundStyle={{ backgroundColor: surface, borderColor: line, borderWidth: 1, margin: -1 }}
      handleStyle={{ paddingBottom: 0 }}
      handleIndicatorStyle={{ backgroundColor: muted }}
    >
      <BottomSheetScrollView>{children}</BottomSheetScrollView>
    </BottomSheet>
  );
}
