import IconNews from "@tabler/icons-react-native/IconNews";
import IconRocket from "@tabler/icons-react-native/IconRocket";
import IconTelescope from "@tabler/icons-react-native/IconTelescope";
import IconUserCircle from "@tabler/icons-react-native/IconUserCircle";
import IconWorld from "@tabler/icons-react-native/IconWorld";
import { BlurView } from "expo-blur";
import { type BottomTabNavigationOptions, Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { Glyph } from "@/components/ui/icon";
import { useColour } from "@/hooks/use-colours";
import { TAB_BAR_HEIGHT } from "@/hooks/use-insets";
import { useHasMotion } from "@/hooks/use-sky";
import { haptics } from "@/lib/haptics";

function describeTab(title: string, Drawing: Glyph): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ color, focused }) => <Drawing color={color} strokeWidth={focused ? 2 : 1.5} />,
  };
}

function renderBackground(): ReactNode {
  return (
    <BlurView tint="dark" intensity={60} style={StyleSheet.absoluteFill}>
      <View className="bg-ground/80 android:bg-ground/95 flex-1" />
    </BlurView>
  );
}

export function AppTabs(): ReactNode {
  const hasMotion = useHasMotion();
  const muted = useColour("muted");
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs
      screenListeners={{ tabPress: haptics.tap }}
      screenOptions={{
        headerShown: false,
        tabBarBackground: renderBackground,
        tabBarInactiveTintColor: muted,
        // Five labels have no room to grow. iOS shows a large one on a long press instead.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { fontSize: 12, lineHeight: 16 },
        tabBarStyle: { position: "absolute", height: TAB_BAR_HEIGHT + bottom, elevation: 0 },
      }}
    >
      <Tabs.Screen name="(globe)" options={describeTab("Globe", IconWorld)} />
      <Tabs.Protected guard={hasMotion}>
        <Tabs.Screen name="sky" options={describeTab("Sky", IconTelescope)} />
      </Tabs.Protected>
      <Tabs.Screen name="events" options={describeTab("Events", IconRocket)} />
      <Tabs.Screen name="news" options={describeTab("News", IconNews)} />
      <Tabs.Screen name="profile" options={describeTab("Profile", IconUserCircle)} />
    </Tabs>
  );
}
