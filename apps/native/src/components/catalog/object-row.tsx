import { router } from "expo-router";
import type { ReactNode } from "react";

import { ListRow } from "@/components/ui/list-row";
import { toKnownType, TYPE_LABELS } from "@/lib/catalog/describe-object";
import { isOwnObject } from "@/lib/catalog/own-elements";
import { isCatalogued, type ObjectSummary } from "@skyglint/api/catalog/objects";

import { FavouriteButton } from "./favourite-button";
import { TypeDot } from "./object-status";

interface ObjectRowProps {
  object: Omit<ObjectSummary, "name">;
  /** A name that it was found by, shown on a line of its own. */
  otherName?: string | null;
  /** Shown after the type and the catalog number. */
  facts?: string;
  /** In place of opening the object's details. */
  onPress?(): void;
}

export function ObjectRow({ object, otherName, facts, onPress }: ObjectRowProps): ReactNode {
  const { noradId, displayName } = object;
  const type = toKnownType(object.type);
  return (
    <ListRow
      title={displayName}
      subtitle={otherName ? `Also called ${otherName}` : undefined}
      facts={[
        TYPE_LABELS[type],
        isCatalogued(noradId) && noradId,
        isOwnObject(noradId) && "Your elements",
        facts,
      ]
        .filter(Boolean)
        .join(" · ")}
      leading={<TypeDot type={type} />}
      actions={<FavouriteButton noradId={noradId} name={displayName} />}
      onPress={onPress ?? (() => router.push(`/object/${noradId}`))}
    />
  );
}
