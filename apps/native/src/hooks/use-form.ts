import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import type { z } from "zod";

import { describeError } from "@/lib/api-error";
import { haptics } from "@/lib/haptics";

const TYPING_PAUSE_MS = 300;

interface FieldFormOptions<Result> {
  schema: z.ZodType<string>;
  initialText?: string;
  send(value: string): Promise<Result>;
  /** Not called once the form has gone, so it is safe to navigate from. */
  onSent(result: Result, value: string): void;
}

interface FieldForm {
  text: string;
  error: string | null;
  busy: boolean;
  change(text: string): void;
  /** Gives the tidied value, or null after showing what is wrong with it. */
  validate(text?: string): string | null;
  submit(text?: string): void;
}

/** A form of one field, which shows its own rule's errors and the server's alike. */
export function useFieldForm<Result>({
  schema,
  initialText = "",
  send,
  onSent,
}: FieldFormOptions<Result>): FieldForm {
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string | null>(null);
  const { mutate, isPending: busy } = useMutation({ mutationFn: send });

  function change(typed: string): void {
    setText(typed);
    setError(null);
  }

  function fail(message: string): void {
    haptics.error();
    setError(message);
  }

  function validate(typed: string = text): string | null {
    const parsed = schema.safeParse(typed);
    if (!parsed.success) fail(parsed.error.issues[0]!.message);
    return parsed.data ?? null;
  }

  function submit(typed: string = text): void {
    const value = busy ? null : validate(typed);
    if (value === null) return;
    setError(null);
    mutate(value, { onSuccess: onSent, onError: (cause) => fail(describeError(cause)) });
  }

  return { text, error, busy, change, validate, submit };
}

/** `value`, once it has stopped changing: for a search that calls the server. */
export function useDebounced<Value>(value: Value): Value {
  const [settled, setSettled] = useState(value);

  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);

  return settled;
}
