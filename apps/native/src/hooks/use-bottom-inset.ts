import { BottomTabBarHeightContext } from "expo-router/js-tabs";
import { use } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** How much of the screen's foot is covered: by the tab bar, or else by the home bar. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return use(BottomTabBarHeightContext) ?? bottom;
}
