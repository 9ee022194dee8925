import { without } from "es-toolkit";
import type { ReactNode } from "react";

import { TypeDot } from "@/components/objects/type-dot";
import { Chip } from "@/components/ui/chip";
import { useFilters } from "@/hooks/use-filters";
import { useServices } from "@/hooks/use-services";
import { changeFilters, toggleType } from "@/lib/filters";
import { TYPE_LABELS } from "@/lib/object-types";
import { OBJECT_TYPES } from "@skyglint/api/objects";
import { nameOwner } from "@skyglint/api/owners";

export function TypeChips(): ReactNode {
  const services = useServices();
  const { types } = useFilters();
  return OBJECT_TYPES.map((type) => (
    <Chip
      key={type}
      label={TYPE_LABELS[type]}
      leading={<TypeDot type={type} />}
      selected={types.includes(type)}
      onPress={() => toggleType(services, type)}
    />
  ));
}

export function OwnerChips(): ReactNode {
  const services = useServices();
  const { owners } = useFilters();
  return owners.map((owner) => (
    <Chip
      key={owner}
      label={nameOwner(owner)}
      selected
      removable
      onPress={() => changeFilters(services, { owners: without(owners, owner) })}
    />
  ));
}
