import { useEffect } from "react";

/** Frees a geometry or texture when it is replaced, or its component goes. */
export function useDisposal(resource: { dispose(): void }): void {
  useEffect(() => () => resource.dispose(), [resource]);
}
