import IconBell from "@tabler/icons-react-native/IconBell";
import IconBellOff from "@tabler/icons-react-native/IconBellOff";
import IconX from "@tabler/icons-react-native/IconX";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { SIGN_IN } from "@/components/account/players-only";
import { Banner } from "@/components/ui/banner";
import { IconButton } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { ListRow, RowGroup } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { SwitchRow } from "@/components/ui/settings";
import { useIsFavourite, useSession } from "@/hooks/use-account";
import { useApp } from "@/hooks/use-app";
import { useCatalogObject, useOrbit } from "@/hooks/use-catalog";
import { usePushPermission } from "@/hooks/use-notifications";
import { isFollowed, toObjectChanges } from "@/lib/notifications/subscriptions";
import { isTooFar } from "@/lib/passes/sightings";
import { hostOrOwnId } from "@skyglint/api/catalog/objects";
import { DEFAULT_SUBSCRIPTIONS } from "@skyglint/api/notifications/subscriptions";

import { PermissionBanner } from "./prompts";
import { DeliveryWarnings } from "./reminder-controls";
import { useIsWatched, WatchSwitch } from "./sighting-alerts";
import { KIND_ICONS, useSubscriptions } from "./subscriptions";

/** One object's sighting alerts, and its conjunction and decay alerts, favourite or not. */
export function ObjectAlerts({ noradId }: { noradId: number }): ReactNode {
  const { dialogs } = useApp();
  const permission = usePushPermission();

  const object = useCatalogObject(noradId);
  const carrierId = object ? hostOrOwnId(object) : noradId;
  const { orbit } = useOrbit(object?.elements ?? null);
  const canBeSeen = orbit !== null && !isTooFar({ orbit });
  const isWatched = useIsWatched(carrierId);

  const signedIn = useSession().status === "signed-in";
  const isFavourite = useIsFavourite(noradId);
  const { query, change, failure } = useSubscriptions();
  const subscriptions = query.data ?? Object.values(DEFAULT_SUBSCRIPTIONS);
  const followed = signedIn && isFollowed(subscriptions, noradId, isFavourite);

  async function offerSignIn(): Promise<void> {
    const agreed = await dialogs.confirm({
      title: "Sign in for alerts",
      message:
        "With a free account, Skyglint tells you when this object has a close approach or is coming down.",
      action: SIGN_IN.label,
    });
    if (agreed) SIGN_IN.onPress();
  }

  function follow(enabled: boolean): void {
    change(toObjectChanges(noradId, enabled));
    if (enabled && permission.state === "askable") void permission.request();
  }

  return (
    <Section title="Alerts">
      <RowGroup>
        {canBeSeen && <WatchSwitch noradId={carrierId} permission={permission} />}
        <SwitchRow
          icon={KIND_ICONS.conjunction}
          label="Close approaches and re-entry"
          value={followed}
          onChange={signedIn ? follow : offerSignIn}
        />
      </RowGroup>
      {failure !== null && <Banner tone="danger" message={failure} />}
      {isWatched ? (
        <DeliveryWarnings permission={permission} />
      ) : (
        followed && <PermissionBanner permission={permission} />
      )}
    </Section>
  );
}

interface ObjectChoiceProps {
  noradId: number;
  enabled: boolean;
  onRemove(): void;
}

/** Such a choice, as the settings list it. */
export function ObjectChoice({ noradId, enabled, onRemove }: ObjectChoiceProps): ReactNode {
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
