import { Stack } from "expo-router";
import type { ReactNode } from "react";

import { ScrollScreen } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";

import licences from "./licences.generated.json";

export function LicencesScreen(): ReactNode {
  return (
    <ScrollScreen>
      <Stack.Screen options={{ title: "Licence texts" }} />
      {licences.map(({ name, text }) => (
        <Section key={name} title={name}>
          <Text variant="caption">{text}</Text>
        </Section>
      ))}
    </ScrollScreen>
  );
}
