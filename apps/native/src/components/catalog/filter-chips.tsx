import { without } from "es-toolkit";
import type { ReactNode } from "react";

import { Chip } from "@/components/ui/chip";
import { useFilters } from "@/hooks/use-filters";
import { useServices } from "@/hooks/use-services";
import { TYPE_LABELS } from "@/lib/catalog/describe-object";
import { changeFilters, toggleType } from "@/lib/catalog/filters";
import { OBJECT_TYPES } from "@skyglint/api/catalog/objects";
import { nameOwner } from "@skyglint/api/catalog/owners";

import { TypeDot } from "./type-dot";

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
