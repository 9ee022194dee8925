import { type Href, router, useFocusEffect, useNavigation } from "expo-router";
import { BottomTabBarHeightContext } from "expo-router/js-tabs";
import { usePreventRemove } from "expo-router/react-navigation";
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

/** Asks before a form with unsaved input is left, by a button or by a swipe. */
export function useConfirmDiscard(isUnsaved: boolean, title: string): void {
  const { dialogs } = useApp();
  const navigation = useNavigation();
  usePreventRemove(isUnsaved, async ({ data }) => {
    const message = "What you entered has not been saved.";
    if (await dialogs.confirm({ title, message, action: "Discard", destructive: true }))
      navigation.dispatch(data.action);
  });
}
