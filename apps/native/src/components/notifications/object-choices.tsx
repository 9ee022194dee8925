import IconBell from "@tabler/icons-react-native/IconBell";
import IconBellOff from "@tabler/icons-react-native/IconBellOff";
import IconX from "@tabler/icons-react-native/IconX";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { ListRow } from "@/components/ui/list-row";
import { SettingsRow } from "@/components/ui/settings-row";
import { SettingsSection } from "@/components/ui/settings-section";
import { useCatalogObject } from "@/hooks/use-catalog";
import { isFollowed, listChosenObjects } from "@/lib/notifications/subscriptions";
import type { Subscription } from "@skyglint/api/notifications/subscriptions";

interface ObjectChoiceProps {
  noradId: number;
  enabled: boolean;
  onRemove(): void;
}

function ObjectChoice({ noradId, enabled, onRemove }: ObjectChoiceProps): ReactNode {
  const name = useCatalogObject(noradId)?.name ?? `Object ${noradId}`;
  return (
    <ListRow
      title={name}
      facts={enabled ? "Alerts on" : "Muted"}
      leading={<Icon icon={enabled ? IconBell : IconBellOff} colour="muted" />}
      actions={
        <IconButton icon={IconX} label={`Remove ${name}`} colour="muted" onPress={onRemove} />
      }
      onPress={() => router.push(`/object/${noradId}`)}
    />
  );
}

interface ObjectChoicesProps {
  subscriptions: Subscription[];
  onRemove(noradId: number): void;
}

export function ObjectChoices({ subscriptions, onRemove }: ObjectChoicesProps): ReactNode {
  const noradIds = listChosenObjects(subscriptions);
  return (
    <SettingsSection
      title="Single objects"
      footnote="A choice for one object overrides the switches above."
    >
      {noradIds.length === 0 && (
        <SettingsRow
          icon={IconBell}
          label="None yet"
          description="Open any object’s details to turn its alerts on or off."
        />
      )}
      {noradIds.map((noradId) => (
        <ObjectChoice
          key={noradId}
          noradId={noradId}
          enabled={isFollowed(subscriptions, noradId, false)}
          onRemove={() => onRemove(noradId)}
        />
      ))}
    </SettingsSection>
  );
}
