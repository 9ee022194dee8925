import type { SendRequest } from "@/services/api";
import type { Network } from "@/services/network";

import { createSignal } from "./signal";

export interface StandInNetwork extends Network {
  /** Hand this to the API client: it fails while the phone is offline. */
  send: SendRequest;
  setOnline(online: boolean): void;
}

export function createStandInNetwork(send: SendRequest): StandInNetwork {
  const connections = createSignal();
  let isOnline = true;
  return {
    send: (request, init) =>
      isOnline ? send(request, init) : Promise.reject(new Error("fetch failed: offline")),
    onConnect: connections.listen,
    setOnline(online) {
      isOnline = online;
      if (online) connections.emit();
    },
  };
}
