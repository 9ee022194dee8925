import type { Network } from "@/services/network";

import { createSignal } from "./signal";

export interface StandInNetwork extends Network {
  setOnline(online: boolean): void;
}

export function createStandInNetwork(send: Network["fetch"]): StandInNetwork {
  const connections = createSignal();
  let isOnline = true;
  return {
    fetch: (request, init) =>
      isOnline ? send(request, init) : Promise.reject(new Error("fetch failed: offline")),
    onConnect: connections.listen,
    setOnline(online) {
      isOnline = online;
      if (online) connections.emit();
    },
  };
}
