import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import type { z } from "zod";

import { describeError } from "@/lib/api-error";
import { haptics } from "@/lib/haptics";

const TYPING_PAUSE_MS = 300;

type Texts<Name extends string> = Record<Name, string>;

interface FormOptions<Name extends string, Values, Result> {
  /** Each field's text. The server's errors show under the first. */
  initial: Texts<Name>;
  schema: z.ZodType<Values, Texts<NoInfer<Name>>>;
  /** Left out by a form that needs no server. */
  send?(values: Values): Promise<Result>;
  /** Not called once the form has unmounted, so it is safe to navigate from. */
  onSuccess(values: Values, result?: Result): void;
}

interface Form<Name extends string, Values> {
  texts: Texts<Name>;
  busy: boolean;
  /** The props of a `TextField`. */
  field(name: Name): { value: string; error?: string; onChangeText(text: string): void };
  /** Sets these fields, and clears their errors. */
  change(texts: Partial<Texts<Name>>): void;
  /** Gives the parsed values, or null after showing what is wrong. */
  validate(texts?: Texts<Name>): Values | null;
  submit(texts?: Texts<Name>): void;
}

/** Text fields that are validated on submit, and show the schema's errors and the server's alike. */
export function useForm<Name extends string, Values, Result>({
  initial,
  schema,
  send,
  onSuccess,
}: FormOptions<Name, Values, Result>): Form<Name, Values> {
  const [texts, setTexts] = useState(initial);
  const [errors, setErrors] = useState<{ name: string; message: string }[]>([]);
  const { mutate, isPending: busy } = useMutation({ mutationFn: send });

  function change(changes: Partial<Texts<string>>): void {
    setTexts((previous) => ({ ...previous, ...changes }));
    setErrors((previous) => previous.filter(({ name }) => !(name in changes)));
  }

  function fail(found: typeof errors): void {
    haptics.error();
    setErrors(found);
  }

  function validate(typed = texts): Values | null {
    const { data, error } = schema.safeParse(typed);
    if (error) fail(error.issues.map(({ path, message }) => ({ name: String(path[0]), message })));
    return data ?? null;
  }

  function submit(typed = texts): void {
    const values = busy ? null : validate(typed);
    if (values === null) return;
    setErrors([]);
    if (!send) return onSuccess(values);
    mutate(values, {
      onSuccess: (result) => onSuccess(values, result),
      onError: (error) => fail([{ name: Object.keys(initial)[0]!, message: describeError(error) }]),
    });
  }

  return {
    texts,
    busy,
    field: (name) => ({
      value: texts[name],
      error: errors.find((error) => error.name === name)?.message,
      onChangeText: (text) => change({ [name]: text }),
    }),
    change,
    validate,
    submit,
  };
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
