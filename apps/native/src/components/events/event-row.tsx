import IconChevronRight from "@tabler/icons-react-native/IconChevronRight";
import { type Href, router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";

interface EventRowProps {
  href: Href;
  when: string;
  badge?: ReactNode;
  /** One or two lines that name the event. */
  children: ReactNode;
  facts: string;
}

export function EventRow({ href, when, badge, children, facts }: EventRowProps): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={() => router.push(href)}
      className="active:bg-raised flex-row items-center gap-3 px-4 py-3"
    >
      <View className="flex-1 gap-0.5">
        <View className="min-h-5 flex-row flex-wrap items-center gap-x-2">
          <Text variant="caption" className="font-medium">
            {when}
          </Text>
          {badge}
        </View>
        {children}
        <Text variant="muted" numberOfLines={2}>
          {facts}
        </Text>
      </View>
      <Icon icon={IconChevronRight} size={16} colour="muted" />
    </Pressable>
  );
}

export function EventName({ name, leading }: { name: string; leading?: ReactNode }): ReactNode {
  return (
    <View className="flex-row items-center gap-2">
      {leading}
      <Text variant="row" numberOfLines={1} className="shrink font-medium">
        {name}
      </Text>
    </View>
  );
}
