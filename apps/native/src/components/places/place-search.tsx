import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useRef, useState } from "react";

import { SearchField } from "@/components/ui/field";
import { Hairline, ListRow } from "@/components/ui/list-row";
import { useScrollProps } from "@/hooks/use-insets";
import type { ChosenPlace } from "@/lib/places/place";

interface PlaceSearchProps {
  label: string;
  search(query: string): ChosenPlace[];
  /** The line under a place's name. */
  describe(place: ChosenPlace): string | undefined;
  renderEmpty(query: string): ReactElement;
  onChoose(place: ChosenPlace): void;
}

/** A search field over the places that match it. */
export function PlaceSearch({
  label,
  search,
  describe,
  renderEmpty,
  onChoose,
}: PlaceSearchProps): ReactNode {
  const scrollProps = useScrollProps();
  const list = useRef<FlashListRef<ChosenPlace>>(null);
  const [query, setQuery] = useState("");

  function changeQuery(text: string): void {
    setQuery(text);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <>
      <SearchField
        autoFocus
        label={label}
        maxLength={60}
        value={query}
        onChangeText={changeQuery}
        className="mx-4 my-2"
      />
      <FlashList
        {...scrollProps}
        ref={list}
        data={search(query)}
        renderItem={({ item }) => (
          <ListRow title={item.label} facts={describe(item)} onPress={() => onChoose(item)} />
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        ItemSeparatorComponent={Hairline}
        ListEmptyComponent={renderEmpty(query)}
      />
    </>
  );
}
