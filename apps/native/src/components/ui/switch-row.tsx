import type { ReactNode } from "react";
import { Switch, View } from "react-native";

import { twMerge } from "@/lib/classes";
import { haptics } from "@/lib/haptics";

import { Pressable } from "./pressable";
import { SETTINGS_ROW, SettingsLabel, type SettingsLabelProps } from "./settings-label";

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
