import type { ReactNode, Ref } from "react";
import { TextInput, type TextInputProps } from "react-native";

import { useColours } from "@/hooks/use-colours";
import { twMerge } from "@/lib/classes";
import { MAX_FONT_SCALE } from "@/lib/fonts";

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

export function Input({ className, ...props }: InputProps): ReactNode {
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
