import IconSearch from "@tabler/icons-react-native/IconSearch";
import IconX from "@tabler/icons-react-native/IconX";
import type { ReactNode } from "react";
import { View } from "react-native";

import { twMerge } from "@/lib/classes";

import { FIELD_BOX } from "./field";
import { Icon } from "./icon";
import { IconButton } from "./icon-button";
import { Input, type InputProps } from "./input";

interface SearchFieldProps extends InputProps {
  /** What a screen reader says, and the placeholder unless another is given. */
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ label, className, ...props }: SearchFieldProps): ReactNode {
  return (
    <View className={twMerge(FIELD_BOX, "flex-row items-center pl-3.5", className)}>
      <Icon icon={IconSearch} size={18} colour="muted" />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        className="flex-1 px-2.5"
        {...props}
      />
      {props.value !== "" && (
        <IconButton
          icon={IconX}
          label="Clear the search"
          colour="muted"
          onPress={() => props.onChangeText("")}
        />
      )}
    </View>
  );
}
