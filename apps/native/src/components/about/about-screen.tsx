import IconLicense from "@tabler/icons-react-native/IconLicense";
import IconShieldLock from "@tabler/icons-react-native/IconShieldLock";
import { router, Stack } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Horizon } from "@/components/drawing/horizon";
import { Card } from "@/components/ui/card";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { SettingsRow } from "@/components/ui/settings-row";
import { SettingsSection } from "@/components/ui/settings-section";
import { Text } from "@/components/ui/text";

import { version } from "../../../package.json";
import { CreditRow } from "./credit-row";
import { BUNDLED_CREDITS, DATA_CREDITS } from "./credits";

export function AboutScreen(): ReactNode {
  return (
    <ScrollScreen>
      <Stack.Screen options={{ title: "About" }} />
      <Card className="p-0">
        <View className="gap-0.5 px-4 pt-4">
          <Text variant="title" role="heading">
            Skyglint
          </Text>
          <Text variant="muted" selectable>
            Version {version}
          </Text>
        </View>
        <Horizon trail="orbit" />
      </Card>
      <SettingsSection>
        <SettingsRow
          icon={IconShieldLock}
          label="Privacy"
          description="What leaves your phone, and how to delete it"
          onPress={() => router.push("/about/privacy")}
        />
        <SettingsRow
          icon={IconLicense}
          label="Licence texts"
          onPress={() => router.push("/about/licences")}
        />
      </SettingsSection>
      <SettingsSection
        title="Data sources"
        footnote="Re-entry dates are our own estimates. Do not rely on anything here for safety or navigation."
      >
        {DATA_CREDITS.map((credit) => (
          <CreditRow key={credit.name} {...credit} />
        ))}
      </SettingsSection>
      <SettingsSection
        title="Built into the app"
        footnote="The 3D models are our own, and simplified."
      >
        {BUNDLED_CREDITS.map((credit) => (
          <CreditRow key={credit.name} {...credit} />
        ))}
      </SettingsSection>
    </ScrollScreen>
  );
}
