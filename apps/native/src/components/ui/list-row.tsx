import IconChevronRight from "@tabler/icons-react-native/IconChevronRight";
import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { twMerge } from "@/lib/classes";

import { Card } from "./card";
import { Icon } from "./icon";
import { Pressable } from "./pressable";
import { Text } from "./text";

const ROW = "min-h-14 flex-1 flex-row items-center gap-3 px-4 py-2.5";

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** The muted line under the title. */
  facts?: string;
  leading?: ReactNode;
  /** A figure or badge, read as part of the row. */
  trailing?: ReactNode;
  /** Buttons beside the row, which a screen reader reaches on their own. */
  actions?: ReactNode;
  onPress?(): void;
  /** Replaces the row's own text for screen readers. */
  accessibilityLabel?: string;
  className?: string;
}

export function ListRow({
  title,
  subtitle,
  facts,
  leading,
  trailing,
  actions,
  onPress,
  accessibilityLabel,
  className,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading}
      <View className="flex-1 gap-0.5">
        <Text variant="row" numberOfLines={1} className="font-medium">
          {title}
        </Text>
        {Boolean(subtitle) && <Text numberOfLines={1}>{subtitle}</Text>}
        {Boolean(facts) && (
          <Text variant="muted" numberOfLines={2}>
            {facts}
          </Text>
        )}
      </View>
      {trailing}
      {onPress && !actions && <Icon icon={IconChevronRight} size={16} colour="muted" />}
    </>
  );
  return (
    <View className={twMerge("flex-row items-center", className)}>
      {onPress ? (
        <Pressable
          role="button"
          aria-label={accessibilityLabel}
          onPress={onPress}
          className={twMerge(ROW, "active:bg-raised")}
        >
          {content}
        </Pressable>
      ) : (
        <View accessible aria-label={accessibilityLabel} className={ROW}>
          {content}
        </View>
      )}
      {actions && <View className="flex-row items-center gap-1 pr-2">{actions}</View>}
    </View>
  );
}

/** The line between two rows. */
export function Hairline(): ReactNode {
  return <View className="bg-line ml-4" style={{ height: StyleSheet.hairlineWidth }} />;
}

/** A card of rows with hairlines between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card className="p-0">
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Hairline />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
