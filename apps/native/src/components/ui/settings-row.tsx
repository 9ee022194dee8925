import IconChevronRight from "@tabler/icons-react-native/IconChevronRight";
import type { ReactNode } from "react";
import { View } from "react-native";

import { twMerge } from "@/lib/classes";

import { Icon } from "./icon";
import { Pressable } from "./pressable";
import { SETTINGS_ROW, SettingsLabel, type SettingsLabelProps } from "./settings-label";
import { Text } from "./text";

interface SettingsRowProps extends SettingsLabelProps {
  value?: string;
  onPress?(): void;
}

export function SettingsRow({ value, onPress, ...label }: SettingsRowProps): ReactNode {
  const content = (
    <>
      <SettingsLabel {...label} />
      {Boolean(value) && (
        <Text variant="muted" numberOfLines={1} className="max-w-[45%]">
          {value}
        </Text>
      )}
    </>
  );
  if (!onPress) {
    return (
      <View accessible className={SETTINGS_ROW}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={twMerge(SETTINGS_ROW, "active:bg-raised")}
    >
      {content}
      {!label.destructive && <Icon icon={IconChevronRight} size={16} colour="muted" />}
    </Pressable>
  );
}
