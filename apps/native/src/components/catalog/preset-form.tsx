import { type ReactNode, useState } from "react";
import { Keyboard, View } from "react-native";

import { Button } from "@/components/ui/button";
import { TextField } from "@/components/ui/field";
import { useApp } from "@/hooks/use-app";
import { useFilters } from "@/hooks/use-catalog";
import { toast } from "@/lib/toast";

export function PresetForm(): ReactNode {
  const { presets } = useApp();
  const filters = useFilters();
  const [name, setName] = useState("");
  const [error, setError] = useState<string | null>(null);

  function rename(text: string): void {
    setName(text);
    setError(null);
  }

  function save(): void {
    const refusal = presets.create(name, filters);
    setError(refusal);
    if (refusal) return;
    setName("");
    Keyboard.dismiss();
    toast.success("Preset saved");
  }

  return (
    <View className="gap-3">
      <TextField
        label="Preset name"
        placeholder="Such as Low debris"
        value={name}
        error={error ?? undefined}
        returnKeyType="done"
        onChangeText={rename}
        onSubmitEditing={save}
      />
      <Button label="Save these filters" variant="secondary" onPress={save} />
    </View>
  );
}
