import type { ReactNode } from "react";
import { Keyboard, View } from "react-native";

import { Button } from "@/components/ui/button";
import { TextField } from "@/components/ui/field";
import { usePresets } from "@/hooks/use-account";
import { useApp } from "@/hooks/use-app";
import { useFilters } from "@/hooks/use-catalog";
import { useForm } from "@/hooks/use-form";
import { createNewPresetSchema } from "@/lib/account/saved-items";
import { toast } from "@/lib/toast";

export function PresetForm(): ReactNode {
  const { presets, system } = useApp();
  const filters = useFilters();
  const form = useForm({
    initial: { name: "" },
    schema: createNewPresetSchema(usePresets()),
    onSuccess({ name }) {
      presets.save({ ...filters, id: system.randomUuid(), name });
      form.change({ name: "" });
      Keyboard.dismiss();
      toast.success("Preset saved");
    },
  });

  return (
    <View className="gap-3">
      <TextField
        label="Preset name"
        placeholder="Such as Low debris"
        returnKeyType="done"
        {...form.field("name")}
        onSubmitEditing={() => form.submit()}
      />
      <Button label="Save these filters" variant="secondary" onPress={() => form.submit()} />
    </View>
  );
}
