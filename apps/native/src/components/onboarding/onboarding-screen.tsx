import { type ReactNode, useState } from "react";
import { View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Svg } from "react-native-svg";

import { Sparkle, Stars } from "@/components/drawing/stars";
import { Text } from "@/components/ui/text";
import { useApp } from "@/hooks/use-app";

import { IntroCards } from "./intro-cards";
import { LocationStep, NotificationsStep } from "./permission-steps";
import { BackButtonHandler } from "./slide";

type Step = "cards" | "location" | "notifications";

function StarryBackdrop(): ReactNode {
  return (
    <View aria-hidden className="absolute inset-x-0 top-0 h-2/5">
      <Svg
        width="100%"
        height="100%"
        viewBox="-200 -220 400 440"
        preserveAspectRatio="xMidYMid slice"
      >
        <Stars width={400} height={440} count={80} />
      </Svg>
    </View>
  );
}

function Wordmark(): ReactNode {
  return (
    <View className="flex-row items-center justify-center gap-2 pt-3">
      <Svg width={18} height={18} viewBox="-11 -11 22 22">
        <Sparkle x={0} y={0} />
      </Svg>
      <Text variant="section">Skyglint</Text>
    </View>
  );
}

export function OnboardingScreen(): ReactNode {
  const { settings } = useApp();
  const { top, bottom } = useSafeAreaInsets();
  const [step, setStep] = useState<Step>("cards");
  return (
    <View className="flex-1" style={{ paddingTop: top, paddingBottom: bottom }}>
      <StarryBackdrop />
      <Wordmark />
      <Animated.View key={step} entering={FadeIn} style={{ flex: 1 }}>
        {step === "cards" && <IntroCards onDone={() => setStep("location")} />}
        {step === "location" && <LocationStep onDone={() => setStep("notifications")} />}
        {step === "notifications" && (
          <NotificationsStep onDone={() => settings.setState({ onboarded: true })} />
        )}
      </Animated.View>
      {step !== "cards" && (
        <BackButtonHandler onBack={() => setStep(step === "location" ? "cards" : "location")} />
      )}
    </View>
  );
}
