import IconChevronRight from "@tabler/icons-react-native/IconChevronRight";
import { type Href, router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { EmptyState } from "@/components/ui/empty-state";
import { type Glyph, Icon } from "@/components/ui/icon";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";

export interface SegmentOptions {
  /** The control that chooses a segment. */
  header: ReactNode;
  /** Nothing is fetched or searched for a segment that is not shown. */
  isShown: boolean;
}

interface EventRowProps {
  href: Href;
  leading?: ReactNode;
  /** In place of the chevron. */
  trailing?: ReactNode;
  children: ReactNode;
}

interface NoEventsProps {
  icon: Glyph;
  title: string;
  query: { isFetching: boolean; refetch(): unknown };
}

export function EventRow({ href, leading, trailing, children }: EventRowProps): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={() => router.push(href)}
      className="active:bg-raised flex-row items-center gap-3 px-4 py-3"
    >
      {leading}
      <View className="flex-1 gap-0.5">{children}</View>
      {trailing ?? <Icon icon={IconChevronRight} size={16} colour="muted" />}
    </Pressable>
  );
}

export function EventName({ name, leading }: { name: string; leading?: ReactNode }): ReactNode {
  return (
    <View className="flex-row items-center gap-2">
      {leading}
      <Text variant="row" numberOfLines={2} className="shrink font-medium">
        {name}
      </Text>
    </View>
  );
}

export function NoEvents({ query, ...emblem }: NoEventsProps): ReactNode {
  return (
    <EmptyState
      {...emblem}
      message="New ones are looked for several times a day."
      action={{ label: "Check again", onPress: query.refetch, busy: query.isFetching }}
    />
  );
}
