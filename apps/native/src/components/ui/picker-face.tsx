import IconSelector from "@tabler/icons-react-native/IconSelector";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { FieldProps } from "./field";
import { Icon } from "./icon";
import { Text } from "./text";

export interface PickerFieldProps<Value> extends FieldProps {
  options: readonly { label: string; value: Value }[];
  value: Value;
  onChange(value: Value): void;
}

/** What a closed picker shows, on both platforms. */
export function PickerFace({ text }: { text: string | undefined }): ReactNode {
  return (
    <View aria-hidden className="min-h-12 flex-row items-center gap-2 pr-3 pl-4">
      <Text variant="row" numberOfLines={1} className="flex-1">
        {text}
      </Text>
      <Icon icon={IconSelector} size={18} colour="muted" />
    </View>
  );
}
