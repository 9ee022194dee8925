import IconSearch from "@tabler/icons-react-native/IconSearch";
import IconSelector from "@tabler/icons-react-native/IconSelector";
import IconX from "@tabler/icons-react-native/IconX";
import type { ReactNode, Ref } from "react";
import { TextInput, type TextInputProps, View } from "react-native";

import { useAnnouncement } from "@/hooks/use-announcement";
import { useColours } from "@/hooks/use-colours";
import { twMerge } from "@/lib/classes";
import { MAX_FONT_SCALE } from "@/lib/fonts";

import { IconButton } from "./button";
import { Icon } from "./icon";
import { Text } from "./text";

export const FIELD_BOX = "border-continuous min-h-12 rounded-xl border border-line bg-surface";

interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

function Input({ className, ...props }: InputProps): ReactNode {
  const { muted, glint } = useColours();
  return (
    <TextInput
      keyboardAppearance="dark"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={muted}
      cursorColor={glint}
      selectionHandleColor={glint}
      selectionColorClassName="accent-glint android:accent-glint/40"
      // A size without a line height, which would push the text off centre on iOS.
      className={twMerge("text-ink min-h-12 min-w-0 font-sans text-[16px]", className)}
      {...props}
    />
  );
}

interface FieldProps {
  label: string;
  hint?: string;
  error?: string | null;
  className?: string;
}

/** A control under its label, with a hint or an error below. The control repeats the label to screen readers. */
export function Field({
  label,
  hint,
  error,
  className,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  useAnnouncement(error);
  return (
    <View className={twMerge("gap-1.5", className)}>
      <Text variant="muted" className="font-medium" aria-hidden>
        {label}
      </Text>
      {children}
      {error ? (
        <Text role="alert" className="text-danger">
          {error}
        </Text>
      ) : (
        Boolean(hint) && <Text variant="caption">{hint}</Text>
      )}
    </View>
  );
}

interface TextFieldProps extends FieldProps, InputProps {
  inputClassName?: string;
}

export function TextField({
  label,
  hint,
  error,
  className,
  inputClassName,
  ...props
}: TextFieldProps): ReactNode {
  return (
    <Field label={label} hint={hint} error={error} className={className}>
      <Input
        aria-label={label}
        className={twMerge(
          FIELD_BOX,
          "px-4",
          error ? "border-danger" : "focus:border-glint",
          inputClassName,
        )}
        {...props}
      />
    </Field>
  );
}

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
