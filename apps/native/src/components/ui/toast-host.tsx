import IconAlertCircle from "@tabler/icons-react-native/IconAlertCircle";
import IconCircleCheck from "@tabler/icons-react-native/IconCircleCheck";
import IconInfoCircle from "@tabler/icons-react-native/IconInfoCircle";
import { type ReactNode, useEffect } from "react";
import { Platform, View } from "react-native";
import Animated, { FadeInUp, FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FullWindowOverlay } from "react-native-screens";
import { useStore } from "zustand";

import { useAnnouncement } from "@/hooks/use-announcement";
import { useApp } from "@/hooks/use-app";
import { haptics } from "@/lib/haptics";
import { toast, type Toast, toastStore } from "@/lib/toast";
import { SECOND_MS } from "@skyglint/astro/time";

import { TextButton } from "./button";
import { Icon } from "./icon";
import { Text } from "./text";

const DURATION_MS = 3 * SECOND_MS;
const DURATION_WITH_ACTION_MS = 8 * SECOND_MS;
const ENTER = FadeInUp.duration(200);
const EXIT = FadeOut.duration(150);

const ICONS = {
  success: { icon: IconCircleCheck, colour: "good" },
  error: { icon: IconAlertCircle, colour: "danger" },
  info: { icon: IconInfoCircle, colour: "muted" },
} as const;

function ToastCard({ kind, message, action }: Toast): ReactNode {
  const { clock } = useApp();
  const durationMs = action ? DURATION_WITH_ACTION_MS : DURATION_MS;
  useEffect(() => clock.every(durationMs, toast.dismiss), [clock, durationMs]);
  useEffect(() => {
    if (kind !== "info") haptics[kind]();
  }, [kind]);
  useAnnouncement(action ? `${message}. ${action.label} is at the top of the screen.` : message);

  function runAction(): void {
    toast.dismiss();
    action?.onPress();
  }

  return (
    // It covers the header, so taps pass through it unless it has a button.
    <Animated.View entering={ENTER} exiting={EXIT} pointerEvents={action ? "auto" : "none"}>
      <View className="border-continuous border-line bg-raised min-h-12 flex-row items-center gap-2.5 rounded-xl border px-4">
        <Icon {...ICONS[kind]} />
        <Text className="shrink py-3 font-medium">{message}</Text>
        {action && <TextButton label={action.label} onPress={runAction} className="-mr-2" />}
      </View>
    </Animated.View>
  );
}

/** Put it after the root's stack, so that on Android it covers every screen. */
export function ToastHost(): ReactNode {
  const current = useStore(toastStore, (state) => state.current);
  const { top } = useSafeAreaInsets();
  const layer = (
    <View pointerEvents="box-none" className="absolute inset-x-4 items-center pt-2" style={{ top }}>
      {current && <ToastCard key={current.id} {...current} />}
    </View>
  );
  if (Platform.OS !== "ios") return layer;
  // iOS puts modals above the root view. The overlay stays mounted, as mounting it takes
  // VoiceOver's focus, and is not modal, or VoiceOver could reach nothing else.
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {layer}
    </FullWindowOverlay>
  );
}
