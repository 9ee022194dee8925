import { BottomTabBarHeightContext } from "expo-router/js-tabs";
import { use, useState } from "react";
import { RefreshControl, type ScrollViewProps, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useColours } from "./use-colours";

/** Above the home bar. */
export const TAB_BAR_HEIGHT = 56;

/** How much of the screen's foot is covered: by the tab bar, or else by the home bar. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  // The navigator's figure waits for the bar to be measured, so it lags behind a change of insets.
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  return hasTabBar ? TAB_BAR_HEIGHT + bottom : bottom;
}

const MIN_TALL_HEIGHT = 700;

/** Whether the whole of an object's sheet would hide the scene behind it. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < MIN_TALL_HEIGHT;
}

const END_GAP = 24;

type ScrollProps = Pick<
  ScrollViewProps,
  | "contentContainerStyle"
  | "contentInsetAdjustmentBehavior"
  | "keyboardDismissMode"
  | "keyboardShouldPersistTaps"
  | "refreshControl"
>;

/** What any screen's scroll view or list needs to clear the header, the tab bar and the home bar. */
export function useScrollProps(onRefresh?: () => Promise<unknown>): ScrollProps {
  const bottomInset = useBottomInset();
  const { glint, raised } = useColours();
  // Only a pull shows the spinner; a refresh in the background does not.
  const [pulled, setPulled] = useState(false);

  function refresh(): void {
    setPulled(true);
    void onRefresh?.().finally(() => setPulled(false));
  }

  return {
    contentContainerStyle: { paddingBottom: bottomInset + END_GAP },
    contentInsetAdjustmentBehavior: "automatic",
    keyboardDismissMode: "on-drag",
    keyboardShouldPersistTaps: "handled",
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={pulled}
        onRefresh={refresh}
        tintColor={glint}
        colors={[glint]}
        progressBackgroundColor={raised}
      />
    ),
  };
}
