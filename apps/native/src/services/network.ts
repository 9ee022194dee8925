import { isEqual } from "es-toolkit";
import { addNetworkStateListener, type NetworkState } from "expo-network";

export interface Network {
  fetch(request: Request, init: { signal: AbortSignal }): Promise<Response>;
  /** A cue to try again, and no proof that the server can be reached: see `api.connection`. */
  onConnect(listener: () => void): () => void;
}

export const deviceNetwork: Network = {
  fetch: (request, init) => fetch(request, init),
  onConnect(listener) {
    let previous: NetworkState | undefined;
    const subscription = addNetworkStateListener((state) => {
      // Android sends the same state again at every change of signal strength or bandwidth.
      if (state.isConnected && !isEqual(state, previous)) listener();
      previous = state;
    });
    return () => subscription.remove();
  },
};
