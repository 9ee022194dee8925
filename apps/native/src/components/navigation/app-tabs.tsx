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
import { useColours } from "@/hooks/use-colours";
import { TAB_BAR_HEIGHT } from "@/hooks/use-insets";
import { useUnreadCounts } from "@/hooks/use-notifications";
import { useHasMotion } from "@/hooks/use-sky";
import { haptics } from "@/lib/haptics";

const MAX_BADGE_COUNT = 9;

function describeTab(title: string, Drawing: Glyph, unread = 0): BottomTabNavigationOptions {
  return {
    title,
    ...(unread > 0 && {
      tabBarBadge: unread > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unread,
      tabBarAccessibilityLabel: `${title}, ${unread} unread`,
    }),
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
  const colours = useColours();
  const { unreadFromFriends } = useUnreadCounts({ polled: true });
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs
      screenListeners={{ tabPress: haptics.tap }}
      screenOptions={{
        headerShown: false,
        tabBarBackground: renderBackground,
        tabBarInactiveTintColor: colours.muted,
        tabBarBadgeStyle: {
          backgroundColor: colours.glint,
          color: colours["on-glint"],
          fontSize: 12,
          end: -10,
        },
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
      {/* Profile has both the inbox and the Orbit, so its mark leads to the notice and to its subject. */}
      <Tabs.Screen
        name="profile"
        options={describeTab("Profile", IconUserCircle, unreadFromFriends)}
      />
    </Tabs>
  );
}
