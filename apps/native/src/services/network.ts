import { addNetworkStateListener } from "expo-network";

export interface Network {
  /** A cue to try again, and no proof that the server can be reached: see `api.connection`. */
  onConnect(listener: () => void): () => void;
}

export const deviceNetwork: Network = {
  onConnect(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) => {
      if (isConnected) listener();
    });
    return () => subscription.remove();
  },
};
