import type { ReactNode } from "react";

import { twMerge } from "@/lib/classes";

import { Field, FIELD_BOX, type FieldProps } from "./field";
import { Input, type InputProps } from "./input";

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
