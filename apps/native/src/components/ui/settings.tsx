import IconChevronRight from "@tabler/icons-react-native/IconChevronRight";
import type { ReactNode } from "react";
import { Switch, View } from "react-native";

import { twMerge } from "@/lib/classes";
import { haptics } from "@/lib/haptics";

import { type Glyph, Icon } from "./icon";
import { RowGroup } from "./list-row";
import { Pressable } from "./pressable";
import { Text } from "./text";

export const SETTINGS_ROW = "min-h-13 flex-row items-center gap-3 px-4 py-2.5";

interface SettingsLabelProps {
  label: string;
  description?: string;
  icon?: Glyph;
  destructive?: boolean;
}

function SettingsLabel({ label, description, icon, destructive }: SettingsLabelProps): ReactNode {
  return (
    <>
      {icon && <Icon icon={icon} colour={destructive ? "danger" : "muted"} />}
      <View className="flex-1 gap-0.5">
        <Text variant="row" className={destructive ? "text-danger" : undefined}>
          {label}
        </Text>
        {Boolean(description) && <Text variant="caption">{description}</Text>}
      </View>
    </>
  );
}

interface SettingsSectionProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

export function SettingsSection({ title, footnote, children }: SettingsSectionProps): ReactNode {
  return (
    <View className="gap-2">
      {Boolean(title) && (
        <Text
          variant="caption"
          role="heading"
          className="px-1 font-medium tracking-wider uppercase"
        >
          {title}
        </Text>
      )}
      <RowGroup>{children}</RowGroup>
      {Boolean(footnote) && (
        <Text variant="caption" className="px-1">
          {footnote}
        </Text>
      )}
    </View>
  );
}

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

interface SwitchRowProps extends Omit<SettingsLabelProps, "destructive"> {
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

/** The whole row is the switch, for thumbs and for screen readers. */
export function SwitchRow({ value, onChange, disabled, ...label }: SwitchRowProps): ReactNode {
  return (
    <Pressable
      role="switch"
      aria-label={label.label}
      accessibilityHint={label.description}
      aria-checked={value}
      disabled={disabled}
      onPress={() => {
        haptics.tap();
        onChange(!value);
      }}
      className={twMerge(SETTINGS_ROW, "active:bg-raised", disabled && "opacity-40")}
    >
      <SettingsLabel {...label} />
      <View aria-hidden className="pointer-events-none">
        <Switch
          value={value}
          trackColorOffClassName="accent-line"
          trackColorOnClassName="accent-glint/40"
          thumbColorClassName={value ? "accent-glint" : "accent-muted"}
        />
      </View>
    </Pressable>
  );
}
