import type { ReactNode } from "react";
import { View } from "react-native";

import { type Glyph, Icon } from "./icon";
import { Text } from "./text";

export const SETTINGS_ROW = "min-h-13 flex-row items-center gap-3 px-4 py-2.5";

export interface SettingsLabelProps {
  label: string;
  description?: string;
  icon?: Glyph;
  destructive?: boolean;
}

export function SettingsLabel({
  label,
  description,
  icon,
  destructive,
}: SettingsLabelProps): ReactNode {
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
