import type { ReactNode } from "react";
import { View } from "react-native";

import { RowGroup } from "./row-group";
import { Text } from "./text";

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
