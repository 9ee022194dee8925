import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useEffect, useRef } from "react";

import { Hairline } from "@/components/ui/list-row";
import { useScrollProps } from "@/hooks/use-insets";
import { useOpenTab } from "@/hooks/use-navigation";
import { type Catalog, factsAt, hasOrbit } from "@/lib/catalog/catalog";

import { ObjectRow } from "./object-row";

interface CatalogListProps {
  catalog: Catalog;
  rows: number[];
  /** When it changes, the list scrolls back to its top. */
  resetKey?: string;
  empty?: ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
}

interface CatalogRowProps {
  catalog: Catalog;
  row: number;
  otherName?: string | null;
}

/** A tap turns the Globe to the object, or opens its details if it has no orbit to show. */
export function CatalogRow({ catalog, row, otherName }: CatalogRowProps): ReactNode {
  const openTab = useOpenTab();
  const object = factsAt(catalog, row);
  if (!hasOrbit(catalog, row)) {
    return <ObjectRow object={object} otherName={otherName} facts="No published orbit" />;
  }
  return (
    <ObjectRow
      object={object}
      otherName={otherName}
      facts={object.intlDesignator}
      onPress={() => openTab(`/?focus=${object.noradId}`)}
    />
  );
}

export function CatalogList({
  catalog,
  rows,
  resetKey,
  empty,
  header,
  footer,
}: CatalogListProps): ReactNode {
  const scrollProps = useScrollProps();
  const list = useRef<FlashListRef<number>>(null);

  useEffect(() => {
    if (resetKey) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [resetKey]);

  return (
    <FlashList
      {...scrollProps}
      ref={list}
      data={rows}
      keyExtractor={String}
      renderItem={({ item }) => <CatalogRow catalog={catalog} row={item} />}
      // Otherwise a better match would be put in above the top of the screen.
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={Hairline}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={empty}
    />
  );
}
