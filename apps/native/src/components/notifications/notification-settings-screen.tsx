import IconBell from "@tabler/icons-react-native/IconBell";
import IconBellOff from "@tabler/icons-react-native/IconBellOff";
import IconX from "@tabler/icons-react-native/IconX";
import { router, Stack } from "expo-router";
import type { ReactNode } from "react";

import { Banner } from "@/components/ui/banner";
import { IconButton } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { QueryView, SavedCopyBanner } from "@/components/ui/query-view";
import { ScrollScreen } from "@/components/ui/screen";
import { SettingsRow, SettingsSection, SwitchRow } from "@/components/ui/settings";
import { Text } from "@/components/ui/text";
import { useCatalogObject } from "@/hooks/use-catalog";
import { usePushPermission } from "@/hooks/use-notifications";
import {
  findChoice,
  isFollowed,
  listChosenObjects,
  toObjectChanges,
} from "@/lib/notifications/subscriptions";
import { MAX_PUSHES_PER_DAY } from "@skyglint/api/notifications/notifications";
import {
  DEFAULT_SUBSCRIPTIONS as TOPICS,
  type Subscription,
} from "@skyglint/api/notifications/subscriptions";

import { AlertsSignIn, PermissionBanner } from "./prompts";
import { KIND_ICONS, useSubscriptions } from "./subscriptions";

const SECTIONS = {
  "Your favourites": [
    {
      topic: TOPICS.favouriteConjunctions,
      label: "Close approaches",
      description: "Within 1 km of another object.",
    },
    {
      topic: TOPICS.favouriteDecays,
      label: "Re-entries",
      description: "A week ahead, and any changes.",
    },
  ],
  "All of space": [
    { topic: TOPICS.launches, label: "Launches", description: "An hour before, and at liftoff." },
    {
      topic: TOPICS.newObjects,
      label: "New objects",
      description: "As they join the catalog.",
    },
    {
      topic: TOPICS.allDecays,
      label: "All re-entries",
      description: "Debris too. Expect dozens of alerts a day.",
    },
  ],
};

interface ObjectChoiceProps {
  noradId: number;
  enabled: boolean;
  onRemove(): void;
}

function ObjectChoice({ noradId, enabled, onRemove }: ObjectChoiceProps): ReactNode {
  const name = useCatalogObject(noradId)?.displayName ?? `Object ${noradId}`;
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

function ObjectChoices({ subscriptions, onRemove }: ObjectChoicesProps): ReactNode {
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

function Settings(): ReactNode {
  const permission = usePushPermission();
  const { query, change, failure } = useSubscriptions();
  return (
    <ScrollScreen onRefresh={query.refetch}>
      <Text variant="muted">
        Every alert goes to your inbox. At most {MAX_PUSHES_PER_DAY} a day also appear on your
        phone, favourites first.
      </Text>
      <PermissionBanner permission={permission} />
      {failure ? (
        <Banner tone="danger" message={failure} />
      ) : (
        query.data && <SavedCopyBanner query={query} />
      )}
      <QueryView query={query}>
        {(subscriptions) => (
          <>
            {Object.entries(SECTIONS).map(([title, rows]) => (
              <SettingsSection key={title} title={title}>
                {rows.map(({ topic, ...words }) => (
                  <SwitchRow
                    key={words.label}
                    {...words}
                    icon={KIND_ICONS[topic.kind]}
                    value={findChoice(subscriptions, topic) === true}
                    onChange={(enabled) => change([{ ...topic, enabled }])}
                  />
                ))}
              </SettingsSection>
            ))}
            <ObjectChoices
              subscriptions={subscriptions}
              onRemove={(noradId) => change(toObjectChanges(noradId, null))}
            />
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}

export function NotificationSettingsScreen(): ReactNode {
  return (
    <>
      <Stack.Screen options={{ title: "Notifications" }} />
      <AlertsSignIn>
        <Settings />
      </AlertsSignIn>
    </>
  );
}
