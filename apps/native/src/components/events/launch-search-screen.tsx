import IconRocketOff from "@tabler/icons-react-native/IconRocketOff";
import { useInfiniteQuery } from "@tanstack/react-query";
import { isEqual } from "es-toolkit";
import { Stack } from "expo-router";
import { type ComponentProps, type ReactElement, type ReactNode, useState } from "react";
import { View } from "react-native";

import { EmptyState } from "@/components/ui/empty-state";
import { TextField } from "@/components/ui/field";
import { PagedList } from "@/components/ui/paged-list";
import { SectionHeader } from "@/components/ui/section";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useApp } from "@/hooks/use-app";
import { useDebounced } from "@/hooks/use-form";
import type { DayRange } from "@/lib/events/day-range";
import { launchSearchQuery } from "@/lib/events/queries";
import { formatCount } from "@/lib/format";
import { UTC_FORMAT } from "@/lib/time-format";
import { type Launch, type LaunchResults, LaunchSearch } from "@skyglint/api/events/launches";

import { DatesField } from "./dates-field";
import { LaunchRow } from "./launch-list";

type TypedField = "vehicle" | "site" | "designator";
type Form = Record<TypedField, string> & { range: DayRange | null };

const EMPTY_FORM: Form = { vehicle: "", site: "", designator: "", range: null };

function listLaunches({ launches }: LaunchResults): Launch[] {
  return launches;
}

function keyOf({ id }: Launch): string {
  return id;
}

// In the phone's zone, a launch could show a day outside the range that found it.
function renderLaunch({ item }: { item: Launch }): ReactElement {
  return <LaunchRow launch={item} format={UTC_FORMAT} />;
}

export function LaunchSearchScreen(): ReactNode {
  const [form, setForm] = useState(EMPTY_FORM);
  const { range, ...typed } = useDebounced(form);
  const search = LaunchSearch.safeParse({ ...typed, ...range });
  const query = useInfiniteQuery(launchSearchQuery(useApp().api, search.data ?? null));

  const total =
    search.success && !query.isPlaceholderData ? query.data?.pages[0]?.total : undefined;
  const found = total === undefined ? null : formatCount(total, "launch", "launches");
  useAnnouncement(found);

  const change = (changes: Partial<Form>): void => setForm((last) => ({ ...last, ...changes }));
  const clear = isEqual(form, EMPTY_FORM)
    ? undefined
    : { label: "Clear search", onPress: () => setForm(EMPTY_FORM) };

  function bind(field: TypedField): Omit<ComponentProps<typeof TextField>, "label"> {
    return {
      value: form[field],
      onChangeText: (text) => change({ [field]: text }),
      error: search.error?.issues.find(({ path }) => path[0] === field)?.message,
      autoCorrect: false,
      returnKeyType: "search",
    };
  }

  // The typed fields come first, where the keyboard cannot cover them.
  const header = (
    <View className="gap-3 px-4 pt-4 pb-1">
      <View className="flex-row gap-3">
        <TextField
          label="Vehicle"
          placeholder="e.g. Falcon 9"
          className="flex-1"
          {...bind("vehicle")}
        />
        <TextField label="Site" placeholder="e.g. Baikonur" className="flex-1" {...bind("site")} />
      </View>
      <TextField
        label="Designator"
        placeholder="e.g. 1998-067A, or just a year"
        autoCapitalize="characters"
        {...bind("designator")}
      />
      <DatesField range={form.range} onChange={(chosen) => change({ range: chosen })} />
      {search.success && query.data && total !== 0 && (
        <SectionHeader title={found ?? "Searching…"} action={clear} className="mt-3" />
      )}
    </View>
  );

  return (
    <>
      <Stack.Screen options={{ title: "Launch search" }} />
      <PagedList
        query={query}
        rowsOf={listLaunches}
        keyOf={keyOf}
        renderItem={renderLaunch}
        header={header}
        empty={
          total === 0 && (
            <EmptyState
              icon={IconRocketOff}
              title="No launches found"
              message="Try a wider range of dates, or fewer words."
              action={clear}
            />
          )
        }
      />
    </>
  );
}
