import type { ReactNode } from "react";
import { View } from "react-native";

import { useAnnouncement } from "@/hooks/use-announcement";
import { twMerge } from "@/lib/classes";

import { Text } from "./text";

export const FIELD_BOX = "border-continuous min-h-12 rounded-xl border border-line bg-surface";

export interface FieldProps {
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
