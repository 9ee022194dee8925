import { without, xor } from "es-toolkit";
import type { ReactNode } from "react";

import { Chip } from "@/components/ui/chip";
import { useApp } from "@/hooks/use-app";
import { useFilters } from "@/hooks/use-catalog";
import { TYPE_LABELS } from "@/lib/catalog/describe-object";
import { OBJECT_TYPES } from "@skyglint/api/catalog/objects";
import { nameOwner } from "@skyglint/api/catalog/owners";

import { TypeDot } from "./type-dot";

export function TypeChips(): ReactNode {
  const { filters } = useApp();
  const { types } = useFilters();
  return OBJECT_TYPES.map((type) => (
    <Chip
      key={type}
      label={TYPE_LABELS[type]}
      leading={<TypeDot type={type} />}
      selected={types.includes(type)}
      onPress={() => filters.change({ types: xor(types, [type]) })}
    />
  ));
}

export function OwnerChips(): ReactNode {
  const { filters } = useApp();
  const { owners } = useFilters();
  return owners.map((owner) => (
    <Chip
      key={owner}
      label={nameOwner(owner)}
      selected
      removable
      onPress={() => filters.change({ owners: without(owners, owner) })}
    />
  ));
}
