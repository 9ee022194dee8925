import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { useStore } from "zustand";

import { SIGN_IN } from "@/components/account/players-only";
import { Banner } from "@/components/ui/banner";
import { RowGroup } from "@/components/ui/list-row";
import { QueryView, SavedCopyBanner } from "@/components/ui/query-view";
import { ScrollScreen } from "@/components/ui/screen";
import { SettingsRow, SettingsSection, SwitchRow } from "@/components/ui/settings";
import { Text } from "@/components/ui/text";
import { useSession } from "@/hooks/use-account";
import { useApp } from "@/hooks/use-app";
import { usePushPermission } from "@/hooks/use-notifications";
import { wantsAlerts } from "@/lib/notifications/sighting-alerts";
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

import { ObjectChoice } from "./object-alerts";
import { ACCOUNT_ALERTS, PermissionBanner } from "./prompts";
import { DeliveryWarnings, RemindersRow } from "./reminder-controls";
import { SightingSettings } from "./sighting-settings";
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

interface ObjectChoicesProps {
  subscriptions: Subscription[];
  onRemove(noradId: number): void;
}

function ObjectChoices({ subscriptions, onRemove }: ObjectChoicesProps): ReactNode {
  const noradIds = listChosenObjects(subscriptions);
  if (noradIds.length === 0) return null;
  return (
    <SettingsSection
      title="Single objects"
      footnote="For close approaches and re-entries, a choice for one object overrides the switches above."
    >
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

function EventSettings(): ReactNode {
  const { query, change, failure } = useSubscriptions();
  return (
    <>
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
      <Text variant="caption" className="px-1">
        Every alert about an event goes to your inbox. At most {MAX_PUSHES_PER_DAY} a day also
        appear on your phone, favourites first.
      </Text>
    </>
  );
}

export function NotificationSettingsScreen(): ReactNode {
  const permission = usePushPermission();
  const isSignedIn = useSession().status === "signed-in";
  const hasSightingAlerts = useStore(useApp().sightingAlerts, wantsAlerts);
  return (
    <ScrollScreen>
      <Stack.Screen options={{ title: "Notifications" }} />
      {hasSightingAlerts ? (
        <DeliveryWarnings permission={permission} />
      ) : (
        isSignedIn && <PermissionBanner permission={permission} />
      )}
      <SightingSettings permission={permission} />
      <RowGroup>
        <RemindersRow />
      </RowGroup>
      {isSignedIn ? (
        <EventSettings />
      ) : (
        <RowGroup>
          <SettingsRow
            icon={KIND_ICONS.launch}
            label="Sign in for more"
            description={ACCOUNT_ALERTS}
            onPress={SIGN_IN.onPress}
          />
        </RowGroup>
      )}
    </ScrollScreen>
  );
}
