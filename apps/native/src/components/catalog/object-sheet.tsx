import type { ReactNode } from "react";

import { Sheet } from "@/components/ui/sheet";
import { useCatalogObject } from "@/hooks/use-catalog";

import { ObjectOverview } from "./object-overview";

interface ObjectSheetProps {
  noradId: number | null;
  onClose(): void;
}

/** Put it last in a view that fills the screen. What lies above it can still be touched. */
export function ObjectSheet({ noradId, onClose }: ObjectSheetProps): ReactNode {
  const object = useCatalogObject(noradId);
  if (!object) return null;
  return (
    <Sheet name={object.name} onClose={onClose}>
      <ObjectOverview object={object} onClose={onClose} />
    </Sheet>
  );
}
