import { Stack } from "expo-router";
import type { ReactNode } from "react";

import { Banner } from "@/components/ui/banner";
import { SavedCopyBanner } from "@/components/ui/query-failure";
import { QueryView } from "@/components/ui/query-view";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { SettingsSection } from "@/components/ui/settings-section";
import { SwitchRow } from "@/components/ui/switch-row";
import { Text } from "@/components/ui/text";
import { usePushPermission } from "@/hooks/use-notifications";
import { findChoice, toObjectChanges } from "@/lib/notifications/subscriptions";
import { MAX_PUSHES_PER_DAY } from "@skyglint/api/notifications/notifications";
import { DEFAULT_SUBSCRIPTIONS as TOPICS } from "@skyglint/api/notifications/subscriptions";

import { AlertsSignIn } from "./alerts-sign-in";
import { KIND_ICONS } from "./kind-icons";
import { ObjectChoices } from "./object-choices";
import { PermissionBanner } from "./permission-banner";
import { useSubscriptions } from "./use-subscriptions";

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
