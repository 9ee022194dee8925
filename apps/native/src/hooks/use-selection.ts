import { selectionStore } from "@/lib/selection";

import { useAppStore } from "./use-app-store";

export function useSelectedId(): number | null {
  return useAppStore(selectionStore, ({ noradId }) => noradId);
}
