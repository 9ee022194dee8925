import { type Href, router, useFocusEffect } from "expo-router";
import { BottomTabBarHeightContext } from "expo-router/js-tabs";
import { use } from "react";
import { BackHandler, Platform } from "react-native";

import { toast } from "@/lib/toast";

import { useApp } from "./use-app";

/** Goes to a route in the tabs. From a modal, `router.navigate` would stack a second set of tabs on top. */
export function useOpenTab(): (href: Href) => void {
  const isInTabs = use(BottomTabBarHeightContext) !== undefined;
  return isInTabs ? router.navigate : router.dismissTo;
}

function reportFailure(): void {
  toast.error("This link cannot be opened");
}

/** Opens a web page in the browser. Links come from feeds, so no other scheme is followed. */
export function useOpenLink(): (url: string) => void {
  const { system } = useApp();
  return (url) => {
    if (/^https?:\/\//i.test(url)) system.openUrl(url).catch(reportFailure);
    else reportFailure();
  };
}

/** Has Android's back button close something that lies over the screen, rather than leave the screen. */
export function useBackButton(close: () => void): void {
  useFocusEffect(() => {
    if (Platform.OS !== "android") return undefined;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      close();
      return true;
    });
    return () => subscription.remove();
  });
}
