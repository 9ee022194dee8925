import IconExternalLink from "@tabler/icons-react-native/IconExternalLink";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Pressable } from "@/components/ui/pressable";
import { SETTINGS_ROW } from "@/components/ui/settings-label";
import { Text } from "@/components/ui/text";
import { useOpenLink } from "@/hooks/use-navigation";
import { twMerge } from "@/lib/classes";

import type { Credit } from "./credits";

export function CreditRow({ name, contribution, terms, url }: Credit): ReactNode {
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
