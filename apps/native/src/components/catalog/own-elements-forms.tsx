import IconFile from "@tabler/icons-react-native/IconFile";
import IconX from "@tabler/icons-react-native/IconX";
import { intersectionBy } from "es-toolkit";
import { router, Stack } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";
import { View } from "react-native";
import { z } from "zod";
import { useStore } from "zustand";

import { NotFoundScreen } from "@/components/navigation/error-screens";
import { Button, IconButton, TextButton } from "@/components/ui/button";
import { Field, FIELD_BOX, TextField } from "@/components/ui/field";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { FormScreen } from "@/components/ui/screen";
import { useApp } from "@/hooks/use-app";
import { useForm } from "@/hooks/use-form";
import { useConfirmDiscard } from "@/hooks/use-navigation";
import { MAX_OWN_SETS } from "@/lib/catalog/own-elements";
import { formatCount } from "@/lib/format";
import { formatMegahertz } from "@/lib/radio/format";
import { TypedDownlink } from "@/lib/radio/own-transmitters";
import { toast } from "@/lib/toast";
import { ElementsError } from "@skyglint/astro/elements/element-set";
import { MAX_TEXT_LENGTH, parseElementSets, TOO_LONG } from "@skyglint/astro/elements/parse";

const TypedElements = z.string().transform((text, check) => {
  try {
    return parseElementSets(text);
  } catch (error) {
    if (!(error instanceof ElementsError)) throw error;
    check.addIssue(error.message);
    return z.NEVER;
  }
});

const DOWNLINK_FIELD = {
  label: "Downlink in MHz, if you know it",
  inputMode: "decimal",
  maxLength: 20,
  inputClassName: "font-mono",
} as const;

export function AddElementsScreen(): ReactNode {
  const { ownElements, system } = useApp();
  // It stays out of the field, which is slow with a long text and may hold something typed.
  const [file, setFile] = useState<{ name: string; text: string } | null>(null);
  const [failure, setFailure] = useState<string>();
  const [isSaved, setIsSaved] = useState(false);
  const form = useForm({
    initial: { elements: "", downlink: "" },
    schema: z.object({ elements: TypedElements, downlink: TypedDownlink }),
    onSuccess({ elements, downlink }) {
      const sets = ownElements.add(elements);
      if (!sets)
        return setFailure(`You can keep at most ${MAX_OWN_SETS} objects, so none was added.`);
      if (downlink) for (const { ownId } of sets) ownElements.setDownlink(ownId, downlink);
      const saved = intersectionBy(sets, elements, (set) => set.elements);
      if (saved.length === 0) toast.info("You already have newer elements");
      else toast.success(`${formatCount(saved.length, "object")} saved`);
      setIsSaved(true);
    },
  });
  const field = form.field("elements");
  const error = failure ?? field.error;

  const hasInput = file !== null || Object.values(form.texts).some(Boolean);
  useConfirmDiscard(hasInput && !isSaved, "Discard these elements?");
  // Only after a render, since until then leaving would raise that question.
  useEffect(() => {
    if (isSaved) router.dismissTo("/own-elements");
  }, [isSaved]);

  function change(text: string, chosen: typeof file): void {
    form.change({ elements: text });
    setFile(chosen);
    setFailure(undefined);
  }

  async function chooseFile(): Promise<void> {
    const picked = await system.pickFile();
    if (!picked) return;
    if (picked.size > MAX_TEXT_LENGTH) return setFailure(TOO_LONG);
    const text = await picked.text().catch(() => null);
    if (text === null) setFailure("That file could not be read as text.");
    else change(field.value, { name: picked.name, text });
  }

  return (
    <FormScreen className="gap-4">
      <Stack.Screen options={{ title: "Add elements" }} />
      {file ? (
        <Field label="Elements" error={error}>
          <ListRow
            title={file.name}
            leading={<Icon icon={IconFile} colour="muted" />}
            actions={
              <IconButton
                icon={IconX}
                label="Leave out this file"
                colour="muted"
                onPress={() => change(field.value, null)}
              />
            }
            className={FIELD_BOX}
          />
        </Field>
      ) : (
        <View>
          <TextField
            multiline
            label="Elements"
            placeholder="Paste them here"
            hint="TLEs, or CelesTrak’s CSV or JSON, up to 500 kB. A whole mail or forum post will do."
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            smartInsertDelete={false}
            keyboardType="ascii-capable"
            textAlignVertical="top"
            inputClassName="h-40 py-3 font-mono text-[12px]"
            value={field.value}
            error={error}
            onChangeText={(text) => change(text, null)}
          />
          <TextButton
            label="Choose a file"
            onPress={chooseFile}
            className="absolute -top-3 -right-2"
          />
        </View>
      )}
      <TextField {...DOWNLINK_FIELD} {...form.field("downlink")} />
      <Button
        label="Save"
        onPress={() => form.submit({ ...form.texts, elements: file?.text ?? field.value })}
      />
    </FormScreen>
  );
}

export function OwnFrequencyScreen({ ownId }: { ownId: number }): ReactNode {
  const { ownElements } = useApp();
  const { sets, downlinksHz } = useStore(ownElements);
  const set = sets.find((other) => other.ownId === ownId);
  const downlinkHz = downlinksHz[ownId];
  const form = useForm({
    initial: { downlink: downlinkHz ? formatMegahertz(downlinkHz) : "" },
    schema: z.object({ downlink: TypedDownlink }),
    onSuccess({ downlink }) {
      ownElements.setDownlink(ownId, downlink);
      router.back();
    },
  });
  if (!set) return <NotFoundScreen />;

  return (
    <FormScreen className="gap-4">
      <Stack.Screen options={{ title: set.name }} />
      <TextField
        autoFocus
        hint="Each pass shows it corrected for Doppler."
        {...DOWNLINK_FIELD}
        {...form.field("downlink")}
        onSubmitEditing={() => form.submit()}
      />
      <Button label="Save" onPress={() => form.submit()} />
    </FormScreen>
  );
}
