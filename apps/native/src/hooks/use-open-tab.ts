import { type Href, router } from "expo-router";
import { BottomTabBarHeightContext } from "expo-router/js-tabs";
import { use } from "react";

/** Goes to a route in the tabs. From a modal, `router.navigate` would stack a second set of tabs on top. */
export function useOpenTab(): (href: Href) => void {
  const isInTabs = use(BottomTabBarHeightContext) !== undefined;
  return isInTabs ? router.navigate : router.dismissTo;
}
