import { FlashList } from "@shopify/flash-list";
import IconAntenna from "@tabler/icons-react-native/IconAntenna";
import IconClipboardText from "@tabler/icons-react-native/IconClipboardText";
import IconPlus from "@tabler/icons-react-native/IconPlus";
import IconTrash from "@tabler/icons-react-native/IconTrash";
import { router, Stack } from "expo-router";
import type { ReactNode } from "react";
import { useStore } from "zustand";

import { Button, IconButton } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Hairline, ListRow } from "@/components/ui/list-row";
import { SettingsRow } from "@/components/ui/settings";
import { Text } from "@/components/ui/text";
import { useApp } from "@/hooks/use-app";
import { useCatalog } from "@/hooks/use-catalog";
import { useNow } from "@/hooks/use-clock";
import { useScrollProps } from "@/hooks/use-insets";
import { describeOwnSet } from "@/lib/catalog/describe-object";
import { findIdOfSet } from "@/lib/catalog/own-catalog";
import type { OwnSet } from "@/lib/catalog/own-elements";
import { formatNumber } from "@/lib/format";
import { formatMegahertz } from "@/lib/radio/format";
import { toast } from "@/lib/toast";
import { MINUTE_MS } from "@skyglint/astro/time";

const TITLE = "Your own elements";
const ADD = { label: "Add elements", onPress: () => router.push("/own-elements/add") };

const EMPTY = (
  <EmptyState
    icon={IconClipboardText}
    title="Track a new satellite"
    message="Paste its elements, the figures of its orbit, to follow it days before the catalog does."
    action={ADD}
  />
);

const FOOTNOTE = (
  <Text variant="caption" className="p-4">
    They stay on this phone and score no points. Those with a frequency are in the planner.
  </Text>
);

function useFrequency(ownId: number): string | undefined {
  const downlinkHz = useStore(useApp().ownElements, ({ downlinksHz }) => downlinksHz[ownId]);
  return downlinkHz ? `${formatMegahertz(downlinkHz)} MHz` : undefined;
}

function OwnSetRow({ set, nowMs }: { set: OwnSet; nowMs: number }): ReactNode {
  const { ownElements } = useApp();
  const catalog = useCatalog();
  const { name, ownId } = set;

  function remove(): void {
    toast.info("Elements removed", { label: "Undo", onPress: ownElements.remove(set) });
  }

  return (
    <ListRow
      title={name}
      subtitle={useFrequency(ownId)}
      facts={describeOwnSet(catalog, set, nowMs)}
      onPress={catalog ? () => router.push(`/object/${findIdOfSet(catalog, set)}`) : undefined}
      actions={
        <>
          <IconButton
            icon={IconAntenna}
            label={`Set the frequency of ${name}`}
            colour="muted"
            onPress={() => router.push(`/own-elements/${ownId}`)}
          />
          <IconButton icon={IconTrash} label={`Remove ${name}`} colour="muted" onPress={remove} />
        </>
      }
    />
  );
}

export function OwnElementsScreen(): ReactNode {
  const sets = useStore(useApp().ownElements, (state) => state.sets);
  const nowMs = useNow(MINUTE_MS);
  const scrollProps = useScrollProps();
  return (
    <>
      <Stack.Screen options={{ title: TITLE }} />
      {sets.length === 0 ? (
        EMPTY
      ) : (
        <FlashList
          {...scrollProps}
          data={sets}
          keyExtractor={({ ownId }) => String(ownId)}
          renderItem={({ item }) => <OwnSetRow set={item} nowMs={nowMs} />}
          ItemSeparatorComponent={Hairline}
          ListHeaderComponent={<Button {...ADD} icon={IconPlus} className="mx-4 my-2" />}
          ListFooterComponent={FOOTNOTE}
        />
      )}
    </>
  );
}

/** The way to that screen, among other rows. */
export function OwnElementsRow(): ReactNode {
  const count = useStore(useApp().ownElements, ({ sets }) => sets.length);
  return (
    <SettingsRow
      icon={IconClipboardText}
      label={TITLE}
      description="For satellites only just launched"
      value={count > 0 ? formatNumber(count) : undefined}
      onPress={() => router.push("/own-elements")}
    />
  );
}

export function OwnFrequencyRow({ ownId }: { ownId: number }): ReactNode {
  return (
    <SettingsRow
      icon={IconAntenna}
      label="Frequency"
      value={useFrequency(ownId) ?? "Not set"}
      onPress={() => router.push(`/own-elements/${ownId}`)}
    />
  );
}
