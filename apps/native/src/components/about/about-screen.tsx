import IconExternalLink from "@tabler/icons-react-native/IconExternalLink";
import IconLicense from "@tabler/icons-react-native/IconLicense";
import IconShieldLock from "@tabler/icons-react-native/IconShieldLock";
import { router, Stack } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Horizon } from "@/components/drawing/horizon";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Pressable } from "@/components/ui/pressable";
import { ScrollScreen } from "@/components/ui/screen";
import { SETTINGS_ROW, SettingsRow, SettingsSection } from "@/components/ui/settings";
import { Text } from "@/components/ui/text";
import { useOpenLink } from "@/hooks/use-navigation";
import { twMerge } from "@/lib/classes";

import { version } from "../../../package.json";
import { BUNDLED_CREDITS, type Credit, DATA_CREDITS } from "./credits";

function CreditRow({ name, contribution, terms, url }: Credit): ReactNode {
  const openLink = useOpenLink();
  return (
    <Pressable
      role="link"
      onPress={() => openLink(url)}
      className={twMerge(SETTINGS_ROW, "active:bg-raised")}
    >
      <View className="flex-1 gap-0.5">
        <Text variant="row">{name}</Text>
        <Text variant="muted">{contribution}</Text>
        <Text variant="caption" className="font-medium">
          {terms}
        </Text>
      </View>
      <Icon icon={IconExternalLink} size={16} colour="muted" />
    </Pressable>
  );
}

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
