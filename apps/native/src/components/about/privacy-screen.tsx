import IconExternalLink from "@tabler/icons-react-native/IconExternalLink";
import { trimEnd } from "es-toolkit";
import { Stack } from "expo-router";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useApp } from "@/hooks/use-app";
import { useOpenLink } from "@/hooks/use-navigation";

import { PRIVACY_STATEMENT } from "./privacy";

export function PrivacyScreen(): ReactNode {
  const { api } = useApp();
  const openLink = useOpenLink();
  const deletionUrl = `${trimEnd(api.baseUrl, "/")}/delete-account`;
  return (
    <ScrollScreen>
      <Stack.Screen options={{ title: "Privacy" }} />
      {PRIVACY_STATEMENT.map(({ title, paragraphs }) => (
        <Section key={title} title={title}>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} variant="muted">
              {paragraph}
            </Text>
          ))}
        </Section>
      ))}
      <Button
        variant="secondary"
        icon={IconExternalLink}
        label="Open the deletion page"
        onPress={() => openLink(deletionUrl)}
      />
    </ScrollScreen>
  );
}
